import { expect, test } from '@playwright/test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { getButton, launchApp, relaunchApp } from '../support/app';
import { chooseImportFile, downloadExport, openSettingsRow } from '../support/archive';
import { EXIF_PHOTO_PATH } from '../support/photos';
import { loadSampleJournal } from '../support/sample-journal';

/** The journal and the checksums of its photos, without the time of the export. */
function readArchiveText(archive: Uint8Array): string[] {
  const entries = unzipSync(archive, { filter: ({ name }) => name.endsWith('.json') });
  return Object.values(entries).map((bytes) =>
    strFromU8(bytes).replace(/"(exportedAt|journal\.json)": ?"[^"]*"/, ''),
  );
}

test('export, erase and restore gives back the same journal and photos', async ({ page }) => {
  await launchApp(page);
  await loadSampleJournal(page, { dayCount: 10 });
  await openSettingsRow(page, 'Export everything');
  const archive = await downloadExport(page);

  await getButton(page, 'Done').click();
  await getButton(page, 'Erase journal').click();
  await getButton(page, 'Erase everything').click();
  await expect(page.getByLabel('0 day streak', { exact: true })).toBeVisible();

  await openSettingsRow(page, 'Import');
  await chooseImportFile(page, 'Dayleaf.zip', archive);
  await getButton(page, 'Add to my journal').click();
  await expect(page.getByText('Nothing was left out.')).toBeVisible();

  await relaunchApp(page, '/settings/export');
  expect(readArchiveText(archive).join()).toContain('.jpg');
  expect(readArchiveText(await downloadExport(page))).toEqual(readArchiveText(archive));
});

test('a Day One archive becomes a board with its photo, text and weather', async ({ page }) => {
  const entry = {
    uuid: 'A1',
    creationDate: '2024-05-04T10:00:00Z',
    timeZone: 'Europe/Lisbon',
    text: '# Figs by the river',
    photos: [{ md5: 'ab12' }],
    weather: { temperatureCelsius: 21, weatherCode: 'clear' },
    location: { localityName: 'Porto' },
  };
  const archive = zipSync({
    'Journal.json': strToU8(JSON.stringify({ metadata: { version: '1.0' }, entries: [entry] })),
    'photos/ab12.jpeg': readFileSync(EXIF_PHOTO_PATH),
  });
  await launchApp(page);
  await openSettingsRow(page, 'Import');

  await chooseImportFile(page, 'Day One.zip', archive);
  await getButton(page, 'Add to my journal').click();
  await getButton(page, 'Open the latest day').click();

  await expect(getButton(page, 'Note: Figs by the river')).toBeVisible();
  await expect(getButton(page, /^Weather: .*Porto/)).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('naturalHeight', 400);
});
