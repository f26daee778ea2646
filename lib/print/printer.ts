import { File } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createExportDirectory } from '@/lib/files/export-directory';
import { foldWords } from '@/utils/import/words';
import { PAGE_MARGIN, PAPER_SIZES, type Printout } from '@/utils/print/paper';

export interface Printer {
  print(page: Printout): Promise<void>;
  /** A browser has none: its print dialog saves PDFs. */
  savePdf?(page: Printout): Promise<void>;
}

/** iOS takes the margins from here, and Android from the page's own style. */
function optionsFor({ html, paper }: Printout): FilePrintOptions {
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  return { html, margins, ...PAPER_SIZES[paper] };
}

export const printer: Printer = {
  print: (page) =>
    printAsync(optionsFor(page)).catch((error: Error & { code?: string }) => {
      // This is how iOS says that the coach closed the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),

  async savePdf(page) {
    const name = `${foldWords(page.title).replaceAll(' ', '-').slice(0, 60) || 'practice'}.pdf`;
    const file = new File((await printToFileAsync(optionsFor(page))).uri);
    await file.move(new File(createExportDirectory(), name), { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
  },
};
