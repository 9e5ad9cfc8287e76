import { Directory, File, Paths } from 'expo-file-system';

import { deleteTemporaryFiles } from './expo-temporary-files';
import type { FileStorage } from './file-storage';

/** The subdirectory in which expo-sqlite stores the open database. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function deleteIfExists(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

/** A full disk or a killed process never leaves a truncated file at `path`. */
async function writeAtomically(path: string, write: (file: File) => Promise<void>): Promise<void> {
  const partialFile = prepareFile(`${path}.partial`);
  try {
    await write(partialFile);
  } catch (error) {
    await deleteIfExists(partialFile);
    throw error;
  }
  await partialFile.move(getFile(path), { overwrite: true });
}

export const expoFileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  getBlob: getFile,
  readFile: (path) => getFile(path).bytes(),
  writeFile: (path, bytes) => writeAtomically(path, (file) => file.write(bytes)),
  copyFromUri: (sourceUri, path) =>
    writeAtomically(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  deleteFile: (path) => deleteIfExists(getFile(path)),
  deleteDirectory: (directoryPath) => deleteIfExists(new Directory(Paths.document, directoryPath)),
  async deleteAllFiles() {
    for (const entry of Paths.document.list()) {
      if (entry.name !== DATABASE_DIRECTORY_NAME) entry.delete();
    }
    await deleteTemporaryFiles();
  },
};
