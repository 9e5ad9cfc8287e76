import type { FileStorage } from '../../src/infrastructure/files/file-storage';

interface BlobFileStorage extends FileStorage {
  /** Returns the paths of the files directly inside `directoryPath`. */
  listFiles(directoryPath: string): string[];
}

interface BlobFileStorageOptions {
  blobsByPath?: Map<string, Blob>;
  createUri?: (path: string, blob: Blob | undefined) => string;
  /** By default, a source's content is its own URI. */
  readUri?: (uri: string) => Promise<Blob>;
  /** `blob` is undefined for a deletion. */
  persistChange?: (path: string, blob: Blob | undefined) => Promise<void>;
}

/** A document directory held in a map. */
export function createBlobFileStorage({
  blobsByPath = new Map(),
  createUri = (path) => `file:///documents/${path}`,
  readUri = async (uri) => new Blob([uri]),
  persistChange,
}: BlobFileStorageOptions = {}): BlobFileStorage {
  function getBlob(path: string): Blob {
    const blob = blobsByPath.get(path);
    if (!blob) throw new Error(`no file at path=${path}`);
    return blob;
  }

  async function setBlob(path: string, blob: Blob): Promise<void> {
    await persistChange?.(path, blob);
    blobsByPath.set(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    await persistChange?.(path, undefined);
    blobsByPath.delete(path);
  }

  function listDescendants(directoryPath: string): string[] {
    return [...blobsByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    getUri: (path) => createUri(path, blobsByPath.get(path)),
    hasFile: (path) => blobsByPath.has(path),
    getBlob,
    readFile: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeFile: (path, bytes) => setBlob(path, new Blob([bytes])),
    copyFromUri: async (sourceUri, path) => setBlob(path, await readUri(sourceUri)),
    listFiles: (directoryPath) =>
      listDescendants(directoryPath).filter(
        (path) => !path.includes('/', directoryPath.length + 1),
      ),
    deleteFile,
    async deleteAllFiles() {
      await Promise.all([...blobsByPath.keys()].map(deleteFile));
    },
    async deleteDirectory(directoryPath) {
      await Promise.all(listDescendants(directoryPath).map(deleteFile));
    },
  };
}
