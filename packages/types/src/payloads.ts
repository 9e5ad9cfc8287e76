import { z } from 'zod/v3';

import { createTextSchema, TEXT_LIMITS } from './text';

export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];
export const moodLevelSchema = z.custom<MoodLevel>((value) =>
  MOOD_LEVELS.some((level) => level === value),
);

export const EXPENSE_CATEGORIES = [
  'food',
  'groceries',
  'transport',
  'home',
  'shopping',
  'fun',
  'health',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const amountSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,5})(\.\d{1,2})?$/)
  .refine((amount) => Number(amount) > 0, 'amount must be greater than 0');
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
// `.datetime()` would compile its pattern on every parse, and accepts a time without seconds.
export const timestampSchema = z
  .string()
  .regex(z.datetimeRegex({}))
  .regex(/T\d\d:\d\d:\d\d/);
const webUrlSchema = createTextSchema(TEXT_LIMITS.url).regex(/^https?:\/\/[^\0- ]+$/);

const checklistItemSchema = z.object({
  id: z.string().uuid(),
  text: createTextSchema(TEXT_LIMITS.checklistItem),
  done: z.boolean(),
  routineId: z.string().uuid().nullable(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const timePayloadSchema = z.object({ time: localTimeSchema });

export const payloadSchemas = {
  note: z.object({ text: createTextSchema(TEXT_LIMITS.note) }),
  checklist: z.object({
    items: z.array(checklistItemSchema),
    appliedRoutineIds: z.array(z.string().uuid()),
  }),
  photo: z.object({ mediaIds: z.array(z.string().uuid()).max(30) }),
  mood: z.object({
    level: moodLevelSchema,
    tag: createTextSchema(TEXT_LIMITS.moodTag).nullable(),
  }),
  expense: z.object({
    amount: amountSchema,
    currency: currencyCodeSchema,
    category: z.enum(EXPENSE_CATEGORIES),
    note: createTextSchema(TEXT_LIMITS.expenseNote),
  }),
  link: z.object({
    url: webUrlSchema,
    title: createTextSchema(TEXT_LIMITS.linkTitle).nullable(),
    imageUrl: webUrlSchema.nullable(),
  }),
  weather: z.object({
    place: createTextSchema(TEXT_LIMITS.place),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    tempC: z.number().min(-100).max(100).nullable(),
    code: z.number().int().min(0).max(99).nullable(),
    fetchedAt: timestampSchema.nullable(),
  }),
  wakeup: timePayloadSchema,
  bedtime: timePayloadSchema,
  spending: z.object({ amount: amountSchema, currency: currencyCodeSchema }),
};

export const cardTypeSchema = z.object(payloadSchemas).keyof();
export type CardType = keyof typeof payloadSchemas;

type PayloadsByType = { [Type in CardType]: z.infer<(typeof payloadSchemas)[Type]> };
export type CardPayload<Type extends CardType = CardType> = PayloadsByType[Type];

/** A card type together with its matching payload. */
export type CardContent<Type extends CardType = CardType> = {
  [Key in Type]: { type: Key; payload: CardPayload<Key> };
}[Type];
