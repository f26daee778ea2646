import { unzipSync, zipSync } from 'fflate';

/** Deflate can expand a file a thousandfold, which would exhaust a phone's memory. */
const MAX_DECOMPRESSED_BYTES = 64 * 1024 * 1024;

/**
 * Repacks the XML entries of an .xlsx archive without compression. read-excel-file would inflate an entry of
 * 512 KiB or more in a `Worker`, which React Native doesn't have.
 */
export function decompressWorkbook(archive: Uint8Array): Uint8Array {
  let totalBytes = 0;
  const entries = unzipSync(archive, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      totalBytes += originalSize;
      if (totalBytes > MAX_DECOMPRESSED_BYTES) {
        throw new RangeError(`The archive's XML entries exceed ${MAX_DECOMPRESSED_BYTES} bytes.`);
      }
      return true;
    },
  });
  return zipSync(entries, { level: 0 });
}
