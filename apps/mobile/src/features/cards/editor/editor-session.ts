import type { Card, CardType } from '@dayleaf/types';

import type { Connection } from '../../../infrastructure/database/database';
import { derivePersonalCardId } from '../../../infrastructure/journal/derived-ids';
import { findAccountLink } from '../../../infrastructure/sync/account-link';
import type { LocalDate } from '../../../shared/dates/local-date';
import { findBox } from '../../boxes/box-repository';
import { isDateAvailable } from '../../future-dates/date-availability';
import { isPersonalCardType, JOURNAL_CARD_TYPES, SHARED_CARD_TYPES } from '../card-types';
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

async function isValidBoxTarget(
  connection: Connection,
  { cardId, type, date }: EditorTarget,
  boxId: string,
): Promise<boolean> {
  const box = await findBox(connection, boxId);
  if (!box?.isMember) return false;
  if (!isPersonalCardType(type)) return SHARED_CARD_TYPES.includes(type);
  return cardId === derivePersonalCardId({ boxId, authorId: box.accountId, date, type });
}

async function canCreateCard(
  connection: Connection,
  target: EditorTarget,
  today: LocalDate,
): Promise<boolean> {
  if (!(await isDateAvailable(connection, target, today))) return false;
  return target.boxId === null
    ? JOURNAL_CARD_TYPES.includes(target.type)
    : isValidBoxTarget(connection, target, target.boxId);
}

async function canEditCard(
  connection: Connection,
  target: EditorTarget,
  card: Card,
): Promise<boolean> {
  if (card.type !== target.type || card.boxId !== target.boxId) return false;
  if (card.boxId === null) return true;
  return card.date === target.date && card.authorId === (await findAccountLink(connection))?.userId;
}

/** Returns null if the user cannot edit or create the card of `target`, which a link can supply. */
export async function loadEditorSession(
  connection: Connection,
  target: EditorTarget,
  today: LocalDate,
): Promise<EditorSession | null> {
  const draft = await findDraft(connection, target.cardId);
  // A draft keeps the card that it was based on, so that saving it merges with later edits.
  if (draft?.type === target.type) return { target, card: draft.card, storedDraft: draft.value };

  const card = await findCard(connection, target.cardId);
  const isAllowed = card
    ? await canEditCard(connection, target, card)
    : await canCreateCard(connection, target, today);
  if (!isAllowed) return null;
  return { target, card: card?.deletedAt === null ? card : null, storedDraft: undefined };
}
