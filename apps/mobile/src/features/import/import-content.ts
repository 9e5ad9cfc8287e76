import type { Card, MoodLevel, Routine } from '@dayleaf/types';

import type { Bytes } from '../../infrastructure/documents/documents';
import type { LocalDate } from '../../shared/dates/local-date';
import type { ExportedBoard, ExportedPhoto, ExportedSettings } from '../archive/export-format';
import type { ReportProgress } from '../archive/progress';

/** Part of the derived ids of imported rows, so a value never changes. */
export type SourceApp = 'dayleaf' | 'daylio' | 'dayone';

export type SkipReason =
  | 'box_card'
  | 'deleted_card'
  | 'empty_entry'
  | 'future_date'
  | 'invalid_entry'
  | 'invalid_photo'
  | 'invalid_time'
  | 'missing_photo'
  | 'unknown_mood'
  | 'unsupported_attachment'
  | 'unsupported_scale';

export interface SkippedItem {
  reason: SkipReason;
  date: LocalDate | null;
  /** Identifies the item in the user's file. For `unknown_mood`, the mood's name. */
  detail?: string;
}

export interface ImportPhoto {
  /** Resolves with null if the photo's data is damaged. */
  readBytes: (reportProgress: ReportProgress) => Promise<Bytes | null>;
  /** Present for a photo that Dayleaf encoded, which is stored without another lossy encoding. */
  exportedPhoto?: ExportedPhoto;
}

export interface ParsedEntries {
  cards: Card[];
  skipped: SkippedItem[];
}

/** The validated content of a file. Only the cards of a `dayleaf` file have positions. */
export interface ImportContent extends ParsedEntries {
  sourceApp: SourceApp;
  photosById: Map<string, ImportPhoto>;
  boards: ExportedBoard[];
  routines: Routine[];
  settings: ExportedSettings | null;
}

export interface ParseOptions {
  today: LocalDate;
  /** Applies to a Day One entry that names no zone. */
  timeZone: string | undefined;
  /** The levels that the user assigned to Daylio mood names. */
  moodLevels?: ReadonlyMap<string, MoodLevel>;
}
