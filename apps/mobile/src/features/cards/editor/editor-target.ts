import { cardTypeSchema, localDateSchema, type Card, type CardType } from '@dayleaf/types';
import { router, type Href } from 'expo-router';
import { z } from 'zod/v3';

import { useServices } from '../../../infrastructure/services';
import type { LocalDate } from '../../../shared/dates/local-date';

/** The editor's route parameters. A new card gets its id before the editor opens. */
export const editorTargetSchema = z.object({
  cardId: z.string().uuid(),
  type: cardTypeSchema,
  date: localDateSchema,
  /** Null for a card of the journal. */
  boxId: z.string().uuid().nullable().default(null),
});
export type EditorTarget = z.infer<typeof editorTargetSchema>;

export const EDITOR_PATHNAME = '/card-editor';

export function buildEditorHref({ cardId, type, date, boxId }: EditorTarget): Href {
  return { pathname: EDITOR_PATHNAME, params: { cardId, type, date, ...(boxId && { boxId }) } };
}

/** A card with several versions asks for a choice between them first. */
export function openCardEditor({ id, type, date, boxId, conflictTexts }: Card): void {
  if (conflictTexts.length > 0) {
    router.navigate({ pathname: '/card-versions', params: { cardId: id } });
  } else router.navigate(buildEditorHref({ cardId: id, type, date, boxId }));
}

export function useBuildNewCardHref(
  date: LocalDate,
  boxId: string | null = null,
): (type: CardType) => Href {
  const { createUuid } = useServices();
  return (type) => buildEditorHref({ cardId: createUuid(), type, date, boxId });
}
