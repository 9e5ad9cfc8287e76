import { localDateSchema, TEXT_LIMITS, type Card } from '@dayleaf/types';
import { millisecondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import { splitIntoChunks } from '../../../shared/collections/chunk';
import { toLocalDate, type LocalDate } from '../../../shared/dates/local-date';
import { FileRefusalError } from '../../archive/file-refusal';
import { mapWithProgress, type ReportProgress } from '../../archive/progress';
import { getChecklistSize, MAX_ITEM_COUNT } from '../../cards/checklist/checklist-draft';
import { getCardSize, type CardSize } from '../../cards/grid/card-size';
import { PLAN_LIMITS } from '../../pro/plan-limits';
import type {
  ImportContent,
  ImportPhoto,
  ParsedEntries,
  ParseOptions,
  SkippedItem,
} from '../import-content';
import { parseMarkdown, type MarkdownTask } from './dayone-markdown';
import { buildWeatherPayload, weatherFieldsSchema } from './dayone-weather';
import {
  buildEntryCard,
  buildNoteCards,
  combineEntries,
  derivePartId,
  getAdjacentSize,
  isFutureDate,
  skipEntry,
  type SourceEntry,
} from './entry-cards';
import { splitText } from './split-text';

const SUPPORTED_MAJOR_VERSION = 1;
const ATTACHMENT_LABELS = [
  ['videos', 'Video'],
  ['audios', 'Recording'],
  ['pdfAttachments', 'PDF'],
] as const;
/** Apple's name for a zone with a fixed offset, which `Intl` does not accept. */
const OFFSET_ZONE_PATTERN = /^(?:GMT|UTC)([+-])(\d\d?):?(\d\d)?$/;

export const dayOneJournalSchema = z.object({
  metadata: z.object({ version: z.union([z.string(), z.number()]).transform(String) }),
  entries: z.array(z.unknown()),
});
type DayOneJournal = z.infer<typeof dayOneJournalSchema>;

const attachmentsSchema = z.array(z.unknown()).nullish();
const entrySchema = weatherFieldsSchema.extend({
  uuid: z.string().min(1),
  // Without a UTC offset, the instant would depend on the device.
  creationDate: z
    .string()
    .regex(/(Z|[+-]\d\d:?\d\d)$/)
    .transform((text) => parseISO(text))
    .pipe(z.date()),
  timeZone: z.string().nullish(),
  text: z.string().nullish(),
  tags: z.array(z.string()).nullish(),
  photos: z
    .array(z.object({ md5: z.string().nullish(), orderInEntry: z.number().finite().catch(0) }))
    .nullish(),
  videos: attachmentsSchema,
  audios: attachmentsSchema,
  pdfAttachments: attachmentsSchema,
});
type DayOneEntry = z.infer<typeof entrySchema>;

interface ConversionContext extends ParseOptions {
  photosByMd5: ReadonlyMap<string, ImportPhoto>;
  /** Collects the photos that cards refer to. */
  photosById: Map<string, ImportPhoto>;
}

/** Returns null if `timeZone` is unknown. */
function getEntryDate(instant: Date, timeZone: string | undefined): LocalDate | null {
  const [, sign, hours, minutes = '0'] = OFFSET_ZONE_PATTERN.exec(timeZone ?? '') ?? [];
  if (sign) {
    const offsetMinutes = Number(hours) * 60 + Number(minutes);
    const offsetMs = (sign === '-' ? -offsetMinutes : offsetMinutes) * millisecondsInMinute;
    return getEntryDate(new Date(instant.getTime() + offsetMs), 'UTC');
  }
  try {
    return localDateSchema.parse(toLocalDate(instant, timeZone));
  } catch {
    return null;
  }
}

function buildChecklistCards(entry: SourceEntry, tasks: readonly MarkdownTask[]): Card[] {
  const items = tasks
    .flatMap(({ text, done }) =>
      splitText(text, TEXT_LIMITS.checklistItem).map((part) => ({ text: part, done })),
    )
    .map((task, index) => ({ id: derivePartId(entry, `item-${index}`), ...task, routineId: null }));
  return splitIntoChunks(items, MAX_ITEM_COUNT).map((chunk, index) => {
    const payload = { items: chunk, appliedRoutineIds: [] };
    return buildEntryCard(entry, { type: 'checklist', payload }, getChecklistSize(payload), index);
  });
}

function convertPhotos(
  entry: SourceEntry,
  { photos }: DayOneEntry,
  size: CardSize,
  { photosByMd5, photosById }: ConversionContext,
): ParsedEntries {
  const orderedPhotos = [...(photos ?? [])].sort(
    (first, second) => first.orderInEntry - second.orderInEntry,
  );
  const mediaIds = new Set<string>();
  const skipped: SkippedItem[] = [];
  for (const { md5 } of orderedPhotos) {
    const photo = md5 && photosByMd5.get(md5.toLowerCase());
    if (photo) {
      const mediaId = derivePartId(entry, `media-${md5}`);
      photosById.set(mediaId, photo);
      mediaIds.add(mediaId);
    } else {
      skipped.push({ reason: 'missing_photo', date: entry.date });
    }
  }
  const cards = splitIntoChunks([...mediaIds], PLAN_LIMITS.free.maxPhotosPerCard).map(
    (chunk, index) =>
      buildEntryCard(entry, { type: 'photo', payload: { mediaIds: chunk } }, size, index),
  );
  return { cards, skipped };
}

function convertEntry(
  entry: SourceEntry,
  fields: DayOneEntry,
  context: ConversionContext,
): ParsedEntries {
  const { date } = entry;
  const { text, tasks } = parseMarkdown(fields.text ?? '');
  const tagLine = (fields.tags ?? []).map((tag) => `#${tag}`).join(' ');
  const textCards = [
    ...buildNoteCards(entry, [text, tagLine]),
    ...buildChecklistCards(entry, tasks),
  ];
  // A photo shares its rows with a half-width card, and otherwise takes the full width.
  const photoSize = textCards[0] && getCardSize(textCards[0]) !== 'full' ? 'square' : 'full';
  const { cards, skipped } = convertPhotos(entry, fields, photoSize, context);
  cards.push(...textCards);

  const payload = buildWeatherPayload(fields, entry.createdAt);
  const weatherSize = getAdjacentSize(cards);
  if (payload) cards.push(buildEntryCard(entry, { type: 'weather', payload }, weatherSize));

  for (const [field, detail] of ATTACHMENT_LABELS) {
    fields[field]?.forEach(() => skipped.push({ reason: 'unsupported_attachment', date, detail }));
  }
  const isEmpty = cards.length === 0 && skipped.length === 0;
  return isEmpty ? skipEntry({ reason: 'empty_entry', date }) : { cards, skipped };
}

function parseEntry(value: unknown, index: number, context: ConversionContext): ParsedEntries {
  function skipInvalidEntry(field: PropertyKey = 'entry'): ParsedEntries {
    const detail = `Entry ${index + 1}: its “${String(field)}” is unreadable`;
    return skipEntry({ reason: 'invalid_entry', date: null, detail });
  }

  const { data: fields, error } = entrySchema.safeParse(value);
  if (error) return skipInvalidEntry(error.issues[0]?.path[0]);
  const instant = fields.creationDate;
  const date = getEntryDate(instant, fields.timeZone || context.timeZone);
  if (!date) return skipInvalidEntry('timeZone');
  if (isFutureDate(date, context.today)) return skipEntry({ reason: 'future_date', date });
  return convertEntry(
    { sourceApp: 'dayone', identity: fields.uuid, date, createdAt: instant.toISOString() },
    fields,
    context,
  );
}

export async function parseDayOneJournals(
  journals: readonly DayOneJournal[],
  photosByMd5: ReadonlyMap<string, ImportPhoto>,
  options: ParseOptions,
  reportProgress: ReportProgress,
): Promise<ImportContent> {
  if (journals.some(({ metadata }) => parseInt(metadata.version, 10) > SUPPORTED_MAJOR_VERSION)) {
    throw new FileRefusalError(
      'newer_version',
      'This is a newer kind of Day One export. Update Dayleaf, then try again.',
    );
  }
  const context: ConversionContext = { ...options, photosByMd5, photosById: new Map() };
  const entries = await mapWithProgress(
    journals.flatMap((journal) => journal.entries),
    reportProgress,
    (value, index) => parseEntry(value, index, context),
  );
  return combineEntries('dayone', entries, context.photosById);
}
