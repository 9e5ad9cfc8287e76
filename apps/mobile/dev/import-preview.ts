import { MOOD_LEVELS, type MoodLevel } from '@dayleaf/types';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { FileRefusalError } from '../src/features/archive/file-refusal';
import { ignoreProgress } from '../test/fakes/ignore-progress';
import { parseImportFile } from '../src/features/import/parsers/parse-import-file';
import type { ReadableFile } from '../src/infrastructure/documents/documents';
import { toLocalDate } from '../src/shared/dates/local-date';
import { createBlobDocuments } from '../test/fakes/blob-documents';

const USAGE = 'usage: npm run --silent import:preview -- FILE [--mood NAME=LEVEL]...';

function parseMoodOption(option: string): [string, MoodLevel] {
  const [, name, levelText] = /^(.+)=(\d)$/.exec(option) ?? [];
  const level = MOOD_LEVELS.find((candidate) => candidate === Number(levelText));
  if (!name || !level) throw new Error(`--mood ${option}: expected NAME=LEVEL, with LEVEL 1 to 5`);
  return [name.trim(), level];
}

async function printPreview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { mood: { type: 'string', multiple: true, default: [] } },
  });
  const [filePath, ...otherPaths] = positionals;
  if (filePath === undefined || otherPaths.length > 0) throw new Error(USAGE);
  const options = {
    today: toLocalDate(new Date(), undefined),
    timeZone: undefined,
    moodLevels: new Map(values.mood.map(parseMoodOption)),
  };

  // npm runs a script in its package's directory, and passes the caller's as INIT_CWD.
  const handle = await open(path.resolve(process.env.INIT_CWD ?? '', filePath));
  try {
    const file: ReadableFile = {
      name: path.basename(filePath),
      size: (await handle.stat()).size,
      async readBytes(position, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), { position });
        return buffer.subarray(0, bytesRead);
      },
    };
    const content = await parseImportFile(createBlobDocuments(), file, options, ignoreProgress);
    const cards = content.cards
      .map(({ date, type, payload }) => ({ date, type, payload }))
      .sort((first, second) => first.date.localeCompare(second.date));
    console.log(JSON.stringify({ cards, skipped: content.skipped }, null, 2));
  } finally {
    await handle.close();
  }
}

printPreview().catch((error: Error) => {
  const isRefusal = error instanceof FileRefusalError;
  console.error(isRefusal ? `${error.reason}: ${error.userMessage}` : error.message);
  process.exitCode = 1;
});
