import { z } from 'zod/v3';

import {
  currencyCodeSchema,
  localTimeSchema,
  payloadSchemas,
  timestampSchema,
  type CardPayload,
  type CardType,
} from './payloads';
import { createTextSchema, TEXT_LIMITS } from './text';

export const localDateSchema = z.string().date();

const cardBaseSchema = z.object({
  id: z.string().uuid(),
  boardId: z.string().uuid().nullable(),
  boxId: z.string().uuid().nullable(),
  /** Null in the user's own journal. */
  authorId: z.string().uuid().nullable(),
  date: localDateSchema,
  x: z.number().int().min(0).max(3),
  y: z.number().int().min(0).max(100_000),
  w: z.number().int().min(1).max(4),
  h: z.number().int().min(1).max(2),
  conflictTexts: z.array(createTextSchema(TEXT_LIMITS.note)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

function createCardSchema<Type extends CardType>(type: Type) {
  return z.object({
    ...cardBaseSchema.shape,
    type: z.literal(type),
    payload: payloadSchemas[type],
  });
}

export const cardSchema = z.discriminatedUnion('type', [
  createCardSchema('note'),
  createCardSchema('checklist'),
  createCardSchema('photo'),
  createCardSchema('mood'),
  createCardSchema('expense'),
  createCardSchema('link'),
  createCardSchema('weather'),
  createCardSchema('wakeup'),
  createCardSchema('bedtime'),
  createCardSchema('spending'),
]);

export type Card<Type extends CardType = CardType> = {
  [Key in Type]: z.infer<typeof cardBaseSchema> & { type: Key; payload: CardPayload<Key> };
}[Type];

const styleIdSchema = z.string().regex(/^[a-z][a-z0-9-]{0,39}$/);

export const boardSchema = z.object({
  id: z.string().uuid(),
  date: localDateSchema,
  background: styleIdSchema,
  cardStyle: styleIdSchema,
  sharedWithCircle: z.boolean(),
  sharedWith: z.array(z.string().uuid()),
  sharingChangeId: z.string().uuid().nullable(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Board = z.infer<typeof boardSchema>;

export const routineSchema = z.object({
  id: z.string().uuid(),
  text: createTextSchema(TEXT_LIMITS.checklistItem),
  active: z.boolean(),
  /** The first date on which the routine generates an item. */
  startDate: localDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});
export type Routine = z.infer<typeof routineSchema>;

export const profileSettingsSchema = z.object({
  id: z.string().uuid(),
  /** Null follows the device's region. */
  defaultCurrency: currencyCodeSchema.nullable(),
  reminderTime: localTimeSchema.nullable(),
  updatedAt: timestampSchema,
});
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;
