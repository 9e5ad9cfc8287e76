import type { Card, CardType } from '@dayleaf/types';

import type { Connection } from '../../../infrastructure/database/database';
import type { LocalDate } from '../../../shared/dates/local-date';
import { findBoard } from '../storage/board-repository';
import { findCard } from '../storage/card-repository';
import { findDraft } from './draft-repository';
import type { EditorTarget } from './editor-target';

/** The state at the time an editor opened. It does not change while the editor is open. */
export interface EditorSession<Type extends CardType = CardType> {
  target: EditorTarget & { type: Type };
  /** Null for a new card. */
  card: (Card & Card<Type>) | null;
  /** Input from before the process was killed, or undefined. */
  storedDraft: unknown;
}

/** Returns null if `target` has another type than its card, or is a future day without a board. */
export async function loadEditorSession(
  connection: Connection,
  target: EditorTarget,
  today: LocalDate,
): Promise<EditorSession | null> {
  const draft = await findDraft(connection, target.cardId);
  // A draft keeps the card that it was based on, so that saving it merges with later edits.
  if (draft?.type === target.type) return { target, card: draft.card, storedDraft: draft.value };

  const card = await findCard(connection, target.cardId);
  if (card && card.type !== target.type) return null;
  if (!card && target.date > today && !(await findBoard(connection, target.date))) return null;
  return { target, card: card?.deletedAt === null ? card : null, storedDraft: undefined };
}
