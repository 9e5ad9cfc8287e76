import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton } from './app';

/** From Today. */
export async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}

/** On the export screen. Resolves with the file that a phone would pass to its share sheet. */
export async function downloadExport(page: Page): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);
  return readFile(await download.path());
}

/** On the import screen. */
export async function chooseImportFile(
  page: Page,
  name: string,
  data: string | Uint8Array,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /^Choose (a|another) file$/).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(data) });
}
