import type { Sharing } from '../../src/infrastructure/sharing/sharing';

export function downloadFile(uri: string, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = fileName;
  anchor.click();
}

/** Downloads whatever a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareFile: async (uri, mimeType) => downloadFile(uri, `dayleaf.${mimeType.split('/')[1]}`),
  shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), 'dayleaf.txt'),
};
