import { countCodePoints, moodLevelSchema, sanitizeText, TEXT_LIMITS } from '@dayleaf/types';
import { z } from 'zod/v3';

import type { ParsedDraft } from '../editor/use-card-editor';

/** A pictograph with its optional variation selector, skin tone or subdivision tags. */
const PICTOGRAPH = '\\p{Extended_Pictographic}[\\uFE0F\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]*';
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const KEYCAP = '[#*0-9]\\uFE0F?\\u20E3';
const SINGLE_EMOJI = new RegExp(`^(${PICTOGRAPH}(\\u200D${PICTOGRAPH})*|${FLAG}|${KEYCAP})$`, 'u');

export const moodDraftSchema = z.object({
  level: moodLevelSchema.nullable(),
  tag: z.string(),
});
type MoodDraft = z.infer<typeof moodDraftSchema>;

export function parseMoodDraft(draft: MoodDraft): ParsedDraft<'mood', MoodDraft> {
  const { level } = draft;
  if (level === null) return { errors: { level: 'Pick a face first.' } };
  const tag = sanitizeText(draft.tag);
  if (tag === '') return { payload: { level, tag: null } };
  const isValidTag = countCodePoints(tag) <= TEXT_LIMITS.moodTag && SINGLE_EMOJI.test(tag);
  return isValidTag ? { payload: { level, tag } } : { errors: { tag: 'Use a single emoji.' } };
}
