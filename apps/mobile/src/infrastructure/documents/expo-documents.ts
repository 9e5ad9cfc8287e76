import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteTemporaryFiles, prepareTemporaryFile } from '../files/expo-temporary-files';
import { withSystemUi } from '../system-ui/system-ui-tracker';
import type { Documents, ReadableFile } from './documents';

async function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = file.open(mode);
  try {
    return await operation(handle);
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<ReadableFile | null> {
  // No `type` filter: providers disagree on the MIME types of CSV, JSON and ZIP files.
  // Android would copy gigabytes on its main thread, so its content URI is read in place.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    readBytes: (offset, length) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
  };
}

export const expoDocuments: Documents = {
  pickFile: withSystemUi(pickFile),
  createTemporaryFile(name) {
    const file = prepareTemporaryFile(name);
    file.create({ overwrite: true });
    return {
      appendBytes: (bytes) =>
        runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      getUri: () => file.uri,
      deleteFile: () => file.delete(),
    };
  },
  deleteTemporaryFiles,
  computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
