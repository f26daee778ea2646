import { getDocumentAsync } from 'expo-document-picker';
import { handOver, readPicked } from '@/lib/files/device-files';
import { assertFileSize } from '@/utils/import/source';

/** Reserved by file systems, or illegal in the `java.net.URI` through which Android opens the file. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\s\\/:*?"<>|#%.[\]{}^`]+/g;

/** Null if the coach cancels. Any type can be picked, since phones label CSV and calendar files in many ways. */
export async function pickFile(): Promise<{ fileName: string; bytes: Uint8Array } | null> {
  const picked = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  assertFileSize(picked.size ?? 0);
  return { fileName: picked.name, bytes: await readPicked(picked) };
}

/** Downloads the text, or on a phone offers it through the share sheet. The title may be anything a coach typed. */
export function saveFile(title: string, extension: string, mimeType: string, text: string): Promise<void> {
  return handOver(
    `${title.replace(UNSAFE_FILE_NAME_CHARACTERS, '-').slice(0, 60)}.${extension}`,
    mimeType,
    text,
  );
}
