import { expect, type Page } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getButton, launchApp, relaunchApp, seedCards } from '../support/app';
import { chooseImportFile, downloadExport, openSettingsRow } from '../support/archive';
import { loadSampleJournal, seedPhotoCard } from '../support/sample-journal';
import { captureScreen, test } from '../support/screenshots';

const DAYLIO_HEADER = 'full_date,time,mood,activities,note_title,note';
const DAYLIO_CSV = `${DAYLIO_HEADER}
2026-11-21,21:10,cosy,reading | tea,,Rain all evening and nowhere to be.
2026-11-20,19:45,frazzled,work,,
2026-11-19,20:30,cosy,family,,
2026-11-18,08:05,good,swim,,`;

function buildDayOneArchive(): Uint8Array {
  const entries = [
    { uuid: 'A', creationDate: '2023-02-11T09:00:00Z' },
    { uuid: 'B', creationDate: '2023-06-02T18:00:00Z', text: 'First swim.', videos: [{}, {}] },
    {
      uuid: 'C',
      creationDate: '2024-05-04T10:00:00Z',
      text: '# The long way round\n\nWe followed the coast until the path gave out\\.\n- [x] Ferry tickets\n- [ ] Postcards',
      photos: [{ md5: 'ab12' }, { md5: 'cd34' }],
      weather: { temperatureCelsius: 21, weatherCode: 'partly-cloudy' },
      location: { localityName: 'Porto' },
    },
  ];
  return zipSync({
    'Journal.json': strToU8(JSON.stringify({ metadata: { version: '1.0' }, entries })),
    'photos/ab12.jpeg': readFileSync(
      path.join(__dirname, '../../dev/sample-journal/pictures/coast.jpg'),
    ),
  });
}

const RESUME_KEY = 'Control';
const FAILURE_KEY = 'Shift';

/** Blocks a task at its sixth checksum until `RESUME_KEY` or `FAILURE_KEY` is pressed. */
async function blockChecksums(page: Page): Promise<void> {
  await page.evaluate((failureKey) => {
    let callCount = 0;
    const computeDigest = crypto.subtle.digest.bind(crypto.subtle);
    const pressedKey = new Promise((resolve) =>
      addEventListener('keydown', ({ key }) => resolve(key)),
    );
    crypto.subtle.digest = async (algorithm, data) => {
      // A task shows its percentage only after it has run for a time slice.
      await new Promise((resolve) => setTimeout(resolve, 100));
      if (++callCount > 5 && (await pressedKey) === failureKey) throw new Error('ENOSPC');
      return computeDigest(algorithm, data);
    };
  }, FAILURE_KEY);
}

/** An archive whose directory declares a journal of 2 GB. */
function buildOversizedArchive(): Uint8Array {
  const bytes = Buffer.from(zipSync({ 'Journal.json': strToU8('{}') }));
  const sizeFieldOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(2 ** 31, sizeFieldOffset);
  return bytes;
}

test('export', async ({ page }) => {
  await launchApp(page);
  await loadSampleJournal(page);
  await openSettingsRow(page, 'Export everything');
  await captureScreen(page, 'export');

  await seedCards(page, [
    { content: { type: 'photo', payload: { mediaIds: [randomUUID(), randomUUID()] } } },
  ]);
  await downloadExport(page);
  await captureScreen(page, 'export-ready-missing-photos');

  await relaunchApp(page, '/settings/export');
  await blockChecksums(page);
  await getButton(page, 'Export').click();
  await expect(page.getByText(/^[5-9]\d%$/)).toBeVisible();
  await captureScreen(page, 'export-progress');

  await page.keyboard.press(FAILURE_KEY);
  await captureScreen(page, 'export-failed');
});

test('restore that is stopped', async ({ page }) => {
  await launchApp(page);
  await loadSampleJournal(page);
  await openSettingsRow(page, 'Export everything');
  const archive = await downloadExport(page);
  await relaunchApp(page, '/settings');
  await getButton(page, 'Erase journal').click();
  await getButton(page, 'Erase everything').click();
  await expect(page.getByText('Your journal was erased.')).toBeVisible();

  await relaunchApp(page, '/');
  await openSettingsRow(page, 'Import');
  await chooseImportFile(page, 'Dayleaf.zip', archive);
  await expect(getButton(page, 'Add to my journal')).toBeVisible();
  await blockChecksums(page);
  await getButton(page, 'Add to my journal').click();
  await expect(page.getByText(/^[1-9]\d?%$/)).toBeVisible();
  await captureScreen(page, 'import-progress');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'import-stop-dialog');

  await getButton(page.getByRole('alertdialog'), 'Stop').click();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await page.keyboard.press(RESUME_KEY);
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'import-stopped');
});

test('import refusals', async ({ page }) => {
  await launchApp(page);
  await openSettingsRow(page, 'Import');
  const refusals = [
    ['dates', `${DAYLIO_HEADER}\n01/02/2024,09:00,good,,,`, 'These dates are unclear'],
    ['damaged', '{"format":"dayleaf-jou', 'This file is damaged'],
    ['newer', '{"format":"dayleaf-journal","version":99}', 'This file is too new'],
    ['too-large', buildOversizedArchive(), 'This file is too large'],
    ['foreign', 'date,amount', 'This file won’t open'],
  ] as const;
  for (const [name, content, title] of refusals) {
    await chooseImportFile(page, 'My journal', content);
    await expect(page.getByText(title, { exact: true })).toBeVisible();
    await captureScreen(page, `import-refused-${name}`);
  }
});

test('import from Daylio', async ({ page }) => {
  await launchApp(page);
  await openSettingsRow(page, 'Import');
  await captureScreen(page, 'import');

  await chooseImportFile(page, 'daylio.csv', DAYLIO_CSV);
  await getButton(page.getByRole('group', { name: 'cosy' }), 'Good').click();
  await captureScreen(page, 'import-moods');

  await getButton(page.getByRole('group', { name: 'frazzled' }), 'Low').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Ready to add')).toBeVisible();
  await captureScreen(page, 'import-preview');
});

test('import from Day One', async ({ page }) => {
  await launchApp(page);
  await openSettingsRow(page, 'Import');
  await chooseImportFile(page, 'Day One.zip', buildDayOneArchive());
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('ENOSPC');
    };
  });
  await getButton(page, 'Add to my journal').click();
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'import-failed');

  await relaunchApp(page, '/settings/import');
  await chooseImportFile(page, 'Day One.zip', buildDayOneArchive());
  await getButton(page, 'Add to my journal').click();
  await expect(page.getByText('Your days are here')).toBeVisible();
  await getButton(page, /^2 attachments/).click();
  await captureScreen(page, 'import-summary');

  await getButton(page, 'Open the latest day').click();
  await captureScreen(page, 'import-day');

  await relaunchApp(page, '/settings/import');
  await chooseImportFile(page, 'Day One.zip', buildDayOneArchive());
  await expect(page.getByText('Nothing new here')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});

test('recently deleted', async ({ page }) => {
  await launchApp(page);
  await seedPhotoCard(page, { pictures: ['lake', 'forest'] });
  await seedCards(page, [
    {
      content: {
        type: 'note',
        payload: {
          text: 'Swam in the river until our lips went blue, then chips on the wall by the old lock.',
        },
      },
    },
    { content: { type: 'mood', payload: { level: 4, tag: null } } },
  ]);
  for (const name of [/^Mood: /, /^Photo: /, /^Note: /]) {
    await getButton(page, name).click();
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('alertdialog'), 'Delete').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await relaunchApp(page, '/settings/recently-deleted');
  await expect(getButton(page, 'Delete all now')).toBeVisible();
  await captureScreen(page, 'recently-deleted');

  await getButton(page, 'Delete all now').click();
  await captureScreen(page, 'recently-deleted-dialog');

  await getButton(page, 'Delete now').click();
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');
});
