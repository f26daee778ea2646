import { unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { decompressWorkbook } from '@/utils/import/decompress-workbook';

it('keeps only the XML entries', () => {
  const contents = new Uint8Array(10);
  const archive = zipSync({ 'workbook.xml': contents, 'workbook.xml.rels': contents, 'logo.png': contents });

  expect(Object.keys(unzipSync(decompressWorkbook(archive)))).toEqual(['workbook.xml', 'workbook.xml.rels']);
});

it('rejects an archive that expands to more than 64 MiB', () => {
  const archive = zipSync({ 'sheet1.xml': new Uint8Array(65 * 1024 * 1024) }, { level: 1 });

  expect(() => decompressWorkbook(archive)).toThrow(RangeError);
});
