import type { Documents, ReadableFile } from '../../src/infrastructure/documents/documents';

export function createReadableFile(blob: Blob, name = 'export'): ReadableFile {
  return {
    name,
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

interface BlobDocumentsOptions {
  pickFile?: () => Promise<ReadableFile | null>;
  createUri?: (name: string, blob: Blob) => string;
}

/** Temporary files held in `partsByName`. */
export function createBlobDocuments({
  pickFile = async () => null,
  createUri = (name) => `file:///cache/${name}`,
}: BlobDocumentsOptions = {}): Documents & { partsByName: Map<string, Blob[]> } {
  const partsByName = new Map<string, Blob[]>();
  return {
    partsByName,
    pickFile,
    createTemporaryFile(name) {
      const parts: Blob[] = [];
      partsByName.set(name, parts);
      return {
        appendBytes: async (bytes) => void parts.push(new Blob([bytes])),
        getUri: () => createUri(name, new Blob(parts)),
        deleteFile: () => void partsByName.delete(name),
      };
    },
    deleteTemporaryFiles: async () => partsByName.clear(),
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
}
