import { boardSchema, profileSettingsSchema, routineSchema, timestampSchema } from '@dayleaf/types';
import { z } from 'zod/v3';

// These values are stored in users' files. docs/export-format.md describes them.
export const EXPORT_VERSION = 1;
export const JOURNAL_FORMAT = 'dayleaf-journal';
export const MANIFEST_FORMAT = 'dayleaf-archive';
export const JOURNAL_ENTRY_NAME = 'journal.json';
export const MANIFEST_ENTRY_NAME = 'manifest.json';

export function getPhotoEntryName(mediaId: string): string {
  return `photos/${mediaId}.jpg`;
}

const exportedBoardSchema = boardSchema.pick({
  date: true,
  background: true,
  cardStyle: true,
  updatedAt: true,
});
export type ExportedBoard = z.infer<typeof exportedBoardSchema>;

const exportedSettingsSchema = profileSettingsSchema.omit({ id: true });
export type ExportedSettings = z.infer<typeof exportedSettingsSchema>;

const exportedPhotoSchema = z.object({
  id: z.string().uuid(),
  width: z.number().int().safe().positive().nullable(),
  height: z.number().int().safe().positive().nullable(),
});
export type ExportedPhoto = z.infer<typeof exportedPhotoSchema>;

export const exportedJournalSchema = z.object({
  format: z.literal(JOURNAL_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  settings: exportedSettingsSchema,
  routines: z.array(routineSchema),
  boards: z.array(exportedBoardSchema),
  photos: z.array(exportedPhotoSchema),
  /** Validated one at a time with `cardSchema`, so that a long journal does not block the UI. */
  cards: z.array(z.unknown()),
});
export type ExportedJournal = z.infer<typeof exportedJournalSchema>;

export const manifestSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  version: z.literal(EXPORT_VERSION),
  /** The checksum of every other entry, by entry name. */
  sha256: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;
