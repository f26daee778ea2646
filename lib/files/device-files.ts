import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function readPicked({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** A phone has no downloads folder of the app's own, so the share sheet asks where the file goes. */
export async function handOver(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
