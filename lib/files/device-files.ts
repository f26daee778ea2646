import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createExportDirectory } from '@/lib/files/export-directory';

export { deleteExportedFiles } from '@/lib/files/export-directory';

/** `uri` is the picker's copy in the app's cache. It is deleted, since a roster file can hold contact details. */
export async function readPicked({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const cachedCopy = new File(uri);
  const bytes = await cachedCopy.bytes();
  cachedCopy.delete();
  return bytes;
}

/** A phone has no downloads folder of the app's own, so the share sheet asks where the file goes. */
export async function handOver(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(createExportDirectory(), name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
