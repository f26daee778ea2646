import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await file!.arrayBuffer());
}

export async function handOver(name: string, mimeType: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after the user has answered its prompt.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser downloads an export, so the app holds no copy to delete. */
export function deleteExportedFiles(): void {}
