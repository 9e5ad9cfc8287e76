import { createDamagedFileError, FileRefusalError } from '../../archive/file-refusal';

export const SUPPORTED_FILES_HINT =
  'Choose an export from Dayleaf, Daylio (CSV) or Day One (JSON).';

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusalError(
      'unsupported_format',
      `It isn’t a ZIP or UTF-8 text. ${SUPPORTED_FILES_HINT} From a spreadsheet, save as “CSV UTF-8”.`,
    );
  }
}

export function parseJson(text: string, fileName: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamagedFileError(`“${fileName}” is incomplete or has been altered.`);
  }
}
