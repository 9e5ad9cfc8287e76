import { localDateSchema } from '@dayleaf/types';

import type { LocalDate } from '../../../shared/dates/local-date';
import { createDamagedFileError, FileRefusalError } from '../../archive/file-refusal';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** Three fields, and the time of day that a spreadsheet may append. */
const DATE_PATTERN = /^(\d+|[a-z]+)[-/., ]+(\d+|[a-z]+)[-/., ]+(\d+)\.?(?:[ t]\d\d?:\d\d.*)?$/;
const TIME_PATTERN = /^(\d\d?)[:.]([0-5]\d)(?::\d\d)?\s*(?:([ap])\.?\s*m\.?)?$/i;

/** The indexes of the year, the month and the day among a date's fields. */
const FIELD_ORDERS = [
  [0, 1, 2],
  [2, 1, 0],
  [2, 0, 1],
];

function buildDate([year = '', month = '', day = '']: (string | undefined)[]): LocalDate | null {
  const monthIndex = MONTH_NAMES.indexOf(month.slice(0, 3));
  const date = [
    year.length === 2 ? `20${year}` : year,
    (monthIndex === -1 ? month : String(monthIndex + 1)).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return localDateSchema.safeParse(date).success ? date : null;
}

/** Returns the date that `text` denotes in each of `FIELD_ORDERS`, or null where it is invalid. */
function listInterpretations(text: string): (LocalDate | null)[] {
  const fields = DATE_PATTERN.exec(text.toLowerCase())?.slice(1) ?? [];
  // A date that starts with a four-digit year says nothing about the order of the other rows.
  const yearFirstDate = fields[0]?.length === 4 ? buildDate(fields) : null;
  return FIELD_ORDERS.map(
    (order) => yearFirstDate ?? buildDate(order.map((index) => fields[index])),
  );
}

/**
 * Daylio writes `YYYY-MM-DD`, but a spreadsheet saves dates in its own locale. A field order
 * applies only if it fits every row, and a row that still has several meanings refuses the file.
 * The result is null for text that is a date in no order.
 */
export function parseDateColumn(
  cells: readonly { rowNumber: number; text: string }[],
): (LocalDate | null)[] {
  const rows = cells.map((cell) => ({ ...cell, dates: listInterpretations(cell.text) }));
  const datedRows = rows.filter(({ dates }) => dates.some(Boolean));
  if (rows[0] && datedRows.length === 0) {
    throw createDamagedFileError(
      `“${rows[0].text}” in row ${rows[0].rowNumber} isn’t a date like 2024-12-31.`,
    );
  }
  const isOrderPossible = FIELD_ORDERS.map((_, index) =>
    datedRows.every(({ dates }) => dates[index]),
  );
  return rows.map(({ rowNumber, text, dates }) => {
    const candidates = isOrderPossible.includes(true)
      ? dates.filter((_, index) => isOrderPossible[index])
      : dates;
    const [date = null, ...otherDates] = new Set(candidates.filter(Boolean));
    if (otherDates.length === 0) return date;
    throw new FileRefusalError(
      'ambiguous_date',
      `The date “${text}” in row ${rowNumber} can be read in more than one way. Export from Daylio again, or write the dates year first, like 2024-12-31.`,
    );
  });
}

/** Converts `18:52`, `6:50 pm` or `10:04:00 AM` to `HH:mm`. Returns null for anything else. */
export function parseTime(text: string): string | null {
  const [, hourText, minute, meridiem] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  if (minute === undefined || hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}
