import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8010);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8011);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const DATABASE_SUFFIX = '_e2e';
export const REPOSITORY_ROOT = path.join(__dirname, '../../../..');

export function findChromiumPath(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  }
  return chromiumPath;
}
