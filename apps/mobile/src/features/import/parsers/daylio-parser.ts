import type { MoodLevel } from '@dayleaf/types';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '../../../shared/dates/local-date';
import { mapWithProgress, type ReportProgress } from '../../archive/progress';
import type { ImportContent, ParsedEntries, ParseOptions, SkippedItem } from '../import-content';
import { parseDateColumn, parseTime } from './daylio-dates';
import type { DaylioRow } from './daylio-table';
import {
  buildEntryCard,
  buildNoteCards,
  combineEntries,
  getAdjacentSize,
  isFutureDate,
  skipEntry,
  type SourceEntry,
} from './entry-cards';

const STANDARD_MOOD_LEVELS = new Map<string, MoodLevel>([
  ['awful', 1],
  ['bad', 2],
  ['meh', 3],
  ['good', 4],
  ['rad', 5],
]);
const DEFAULT_TIME = '12:00';
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

/** Removes only the tags that Daylio's editor writes, so that typed text such as "<3" stays. */
function convertHtmlToText(html: string): string {
  return html
    .replace(/<li>/gi, '\n• ')
    .replace(/<br ?\/?>|<\/(p|div|ul|ol)>/gi, '\n')
    .replace(/<\/?(b|i|u|s|strong|em|strike|p|div|ul|ol|li)>/gi, '')
    .replace(/&#?\w+;/g, (entity) => HTML_ENTITIES[entity] ?? entity)
    .trim();
}

function convertRow(
  { rowNumber, getCell }: DaylioRow,
  entry: SourceEntry,
  { moodLevels }: ParseOptions,
): ParsedEntries {
  const { date } = entry;
  const activities = getCell('activities')
    .split('|')
    .map((activity) => activity.trim());
  const cards = buildNoteCards(entry, [
    convertHtmlToText(getCell('note_title')),
    convertHtmlToText(getCell('note')),
    activities.filter(Boolean).join(' · '),
  ]);

  const skipped: SkippedItem[] = [];
  const moodName = getCell('mood');
  const level = moodLevels?.get(moodName) ?? STANDARD_MOOD_LEVELS.get(moodName.toLowerCase());
  if (level) {
    const size = getAdjacentSize(cards);
    cards.push(buildEntryCard(entry, { type: 'mood', payload: { level, tag: null } }, size));
  } else if (moodName !== '') {
    skipped.push({ reason: 'unknown_mood', date, detail: moodName });
  } else if (cards.length === 0) {
    skipped.push({ reason: 'empty_entry', date, detail: `Row ${rowNumber}` });
  }

  if (getCell('time') !== '' && parseTime(getCell('time')) === null) {
    skipped.push({ reason: 'invalid_time', date, detail: getCell('time') });
  }
  if (getCell('scales') !== '') {
    skipped.push({ reason: 'unsupported_scale', date, detail: getCell('scales') });
  }
  return { cards, skipped };
}

export async function parseDaylioRows(
  rows: readonly DaylioRow[],
  options: ParseOptions,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  const dates = parseDateColumn(
    rows.map(({ rowNumber, getCell }) => ({ rowNumber, text: getCell('full_date') })),
  );

  // Daylio exports no ids. A row is identified by its minute and its index within that minute.
  const rowCountsByMinute = new Map<string, number>();
  function identifyRow(row: DaylioRow, date: LocalDate): SourceEntry {
    const minute = `${date}T${parseTime(row.getCell('time')) ?? DEFAULT_TIME}`;
    const index = rowCountsByMinute.get(minute) ?? 0;
    rowCountsByMinute.set(minute, index + 1);
    const createdAt = parseISO(minute).toISOString();
    return { sourceApp: 'daylio', identity: `${minute}#${index}`, date, createdAt };
  }

  // The newest row is first. Counting from the oldest keeps indexes stable in a later export.
  const datedRows = rows.map((row, index) => ({ row, date: dates[index] })).reverse();
  const entries = await mapWithProgress(datedRows, reportProgress, ({ row, date }) => {
    if (!date) {
      const detail = `Row ${row.rowNumber}: “${row.getCell('full_date')}” isn’t a date`;
      return skipEntry({ reason: 'invalid_entry', date: null, detail });
    }
    if (isFutureDate(date, options.today)) return skipEntry({ reason: 'future_date', date });
    return convertRow(row, identifyRow(row, date), options);
  });
  return combineEntries('daylio', entries);
}
