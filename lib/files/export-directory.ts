import { Directory, Paths } from 'expo-file-system';

/** Holds the files passed to the share sheet. The receiving app may read one after the sheet has closed. */
const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

export function createExportDirectory(): Directory {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return directory;
}

export function deleteExportedFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
