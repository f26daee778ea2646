import { getLocales } from 'expo-localization';
import { showError } from '@/hooks/notices';
import { printer } from '@/lib/print/printer';
import type { DrillFields } from '@/types/drill';
import { drillPrintout } from '@/utils/print/drill-printout';
import { type Paper, type Printout, usualPaper } from '@/utils/print/paper';

export const CAN_SAVE_PDF = printer.savePdf !== undefined;

export const localPaper = (): Paper => usualPaper(getLocales()[0].regionCode);

export async function printPage(page: Printout): Promise<void> {
  await printer.print(page).catch((error: Error) => showError(`Couldn't print: ${error.message}`));
}

export async function savePdf(page: Printout): Promise<void> {
  await printer.savePdf?.(page).catch((error: Error) => showError(`Couldn't make the PDF: ${error.message}`));
}

export function printDrill(drill: DrillFields): void {
  void printPage(drillPrintout(drill, localPaper()));
}
