import { z } from 'zod';

import type { ParsedDraft } from '../editor/use-card-editor';

export const photoDraftSchema = z.object({ mediaIds: z.array(z.uuid()) });
export type PhotoDraft = z.infer<typeof photoDraftSchema>;

export function parsePhotoDraft({ mediaIds }: PhotoDraft): ParsedDraft<'photo', PhotoDraft> {
  return mediaIds.length > 0
    ? { payload: { mediaIds } }
    : { errors: { mediaIds: 'Add a photo first.' } };
}
