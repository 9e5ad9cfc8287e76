import { z } from 'zod/v3';

import type { ParsedDraft } from '../editor/use-card-editor';

export const photoDraftSchema = z.object({ mediaIds: z.array(z.string().uuid()) });
type PhotoDraft = z.infer<typeof photoDraftSchema>;

export function parsePhotoDraft(
  { mediaIds }: PhotoDraft,
  isAddingPhotos: boolean,
): ParsedDraft<'photo', PhotoDraft> {
  if (isAddingPhotos) return { errors: { mediaIds: 'Your photos are still being added.' } };
  return mediaIds.length > 0
    ? { payload: { mediaIds } }
    : { errors: { mediaIds: 'Add a photo first.' } };
}
