/** The system share sheet. */
export interface Sharing {
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
