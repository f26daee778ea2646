import { LIMITS } from '@/constants/limits';
import type { ImportSource } from '@/utils/import/types';

/** Its message names the cause, in words for the coach. */
export class ImportError extends Error {
  override name = 'ImportError';
}

const NOT_UTF8 =
  'This file is not UTF-8 text; it may be Windows-1252 (Latin-1) or UTF-16. Save it again as “CSV UTF-8” or .xlsx in your spreadsheet, or with the encoding UTF-8 in a text editor.';

const WORKBOOKS = ['xlsx', 'xlsm'];
const OTHER_FORMATS = /^(xlsb?|ods|numbers|pages|pdf|docx?|rtf|html?|json|zip|png|jpe?g|heic)$/;

export function assertFileSize(size: number): void {
  if (size <= LIMITS.fileBytes) return;
  throw new ImportError(
    `A file can be at most ${LIMITS.fileBytes / 1024 / 1024} MB. Remove what you don't need, or split it.`,
  );
}

/** UTF-8 only, since that is all that Expo's TextDecoder reads on phones. */
function decode(source: ImportSource): string {
  assertFileSize('text' in source ? source.text.length : source.bytes.length);
  if ('text' in source) return source.text;
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(source.bytes);
  } catch {
    throw new ImportError(NOT_UTF8);
  }
}

/** The text with every kind of line end as LF, the doubled CR of a twice-converted file included. */
export function textOf(source: ImportSource): string {
  const text = decode(source);
  if (text.includes('\0')) throw new ImportError(NOT_UTF8);
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}

export function extensionOf(source: ImportSource): string {
  return 'fileName' in source ? (/\.(\w+)$/.exec(source.fileName)?.[1]?.toLowerCase() ?? '') : '';
}

/** False for a workbook. A format that can't be imported is refused by name. */
export function isText(source: ImportSource): boolean {
  const extension = extensionOf(source);
  if (OTHER_FORMATS.test(extension)) {
    throw new ImportError(`A .${extension} file can't be imported. Save the table as .xlsx or “CSV UTF-8”.`);
  }
  return !WORKBOOKS.includes(extension);
}
