import type { Bytes, Documents } from '../../infrastructure/documents/documents';

export function encodeText(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function concatenateBytes(parts: readonly Uint8Array[]): Bytes {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** Returns the SHA-256 of `bytes` in hexadecimal. It is computed natively, off the JS thread. */
export async function computeChecksum(documents: Documents, bytes: Bytes): Promise<string> {
  const digest = new Uint8Array(await documents.computeSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
