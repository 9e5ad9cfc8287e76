import { getDocumentAsync } from 'expo-document-picker';

import { createBlobDocuments, createReadableFile } from '../../test/fakes/blob-documents';

export const browserDocuments = createBlobDocuments({
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? createReadableFile(file, file.name) : null;
  },
  createUri: (_name, blob) => URL.createObjectURL(blob),
});
