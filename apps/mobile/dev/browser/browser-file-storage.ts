import { del, entries, set } from 'idb-keyval';

import type { FileStorage } from '../../src/infrastructure/files/file-storage';
import { createBlobFileStorage } from '../../test/fakes/blob-file-storage';

const objectUrls = new WeakMap<Blob, string>();

function getObjectUrl(blob: Blob): string {
  const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
  objectUrls.set(blob, url);
  return url;
}

/** A document directory in IndexedDB. */
export async function openBrowserFileStorage(): Promise<FileStorage> {
  const emptyBlob = new Blob();
  return createBlobFileStorage({
    blobsByPath: new Map(await entries<string, Blob>()),
    createUri: (_path, blob) => getObjectUrl(blob ?? emptyBlob),
    readUri: async (uri) => (await fetch(uri)).blob(),
    persistChange: (path, blob) => (blob ? set(path, blob) : del(path)),
  });
}
