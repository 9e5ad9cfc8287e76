import type { Page } from '@playwright/test';

import { downloadSharedFile, getButton } from './app';

/** From Today. */
export async function openSettingsRow(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'More').click();
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}

/** On the export screen. */
export function downloadExport(page: Page): Promise<Buffer> {
  return downloadSharedFile(page, 'Export');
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
