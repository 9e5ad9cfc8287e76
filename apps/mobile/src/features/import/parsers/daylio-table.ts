import Papa from 'papaparse';

import { createDamagedFileError } from '../../archive/file-refusal';

const HEADER_LINE_PATTERN = /^(?=.*\bfull[_ ]date\b)(?=.*\bmood\b).*$/im;
const REQUIRED_COLUMNS = ['full_date', 'time', 'mood', 'activities', 'note'] as const;
/** Older exports lack these. */
const OPTIONAL_COLUMNS = ['note_title', 'scales'] as const;

type ColumnName = (typeof REQUIRED_COLUMNS | typeof OPTIONAL_COLUMNS)[number];

export interface DaylioRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  getCell: (columnName: ColumnName) => string;
}

function assertColumns(columnNames: readonly string[]): void {
  const missingName = REQUIRED_COLUMNS.find((name) => !columnNames.includes(name));
  if (missingName) throw createDamagedFileError(`The “${missingName}” column is missing.`);
  const repeatedName = [...REQUIRED_COLUMNS, ...OPTIONAL_COLUMNS].find(
    (name) => columnNames.indexOf(name) !== columnNames.lastIndexOf(name),
  );
  if (repeatedName) throw createDamagedFileError(`There are two “${repeatedName}” columns.`);
}

/** Returns the non-empty rows below Daylio's header, or null if `text` has no such header. */
export function parseDaylioTable(text: string): DaylioRow[] | null {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const headerMatch = HEADER_LINE_PATTERN.exec(normalizedText);
  if (!headerMatch) return null;
  const headerRowNumber = normalizedText.slice(0, headerMatch.index).split('\n').length;
  const { data, errors } = Papa.parse<string[]>(normalizedText.slice(headerMatch.index), {
    // Only the header shows the delimiter: in other rows, "|" separates activities.
    delimiter: Papa.parse(headerMatch[0]).meta.delimiter,
    newline: '\n',
    transform: (cell) => cell.trim(),
  });
  if (errors[0]) {
    const rowNumber = headerRowNumber + (errors[0].row ?? 0);
    throw createDamagedFileError(`A quotation mark in row ${rowNumber} is out of place.`);
  }

  const columnNames = (data[0] ?? []).map((name) => name.toLowerCase().replaceAll(' ', '_'));
  assertColumns(columnNames);
  return data.slice(1).flatMap((cells, index) => {
    const rowNumber = headerRowNumber + index + 1;
    if (cells.slice(columnNames.length).some(Boolean)) {
      throw createDamagedFileError(`Row ${rowNumber} has more cells than there are columns.`);
    }
    if (!cells.some(Boolean)) return [];
    return { rowNumber, getCell: (columnName) => cells[columnNames.indexOf(columnName)] ?? '' };
  });
}
