import { v5 as createUuidV5 } from 'uuid';

import type { LocalDate } from '../../shared/dates/local-date';

// Rows that two devices can create independently derive their id, so that both create the same
// row. The namespace and the name formats are stored data: the server derives the same ids.
const NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-d2e7a1b94f60';

function deriveId(...nameParts: (string | number)[]): string {
  return createUuidV5(nameParts.join(':'), NAMESPACE);
}

export const PROFILE_SETTINGS_ID = deriveId('profile-settings');

export function deriveBoardId(date: LocalDate): string {
  return deriveId('board', date);
}

export function deriveRoutineCardId(date: LocalDate): string {
  return deriveId('routine-card', date);
}

export function deriveRoutineItemId(routineId: string, date: LocalDate): string {
  return deriveId('routine-item', routineId, date);
}

export function derivePersonalCardId(card: {
  boxId: string;
  authorId: string;
  date: LocalDate;
  type: string;
}): string {
  return deriveId('box-card', card.boxId, card.authorId, card.date, card.type);
}

export function deriveImportedId(
  sourceApp: string,
  entryIdentity: string,
  partIndex: string | number,
): string {
  return deriveId('import', sourceApp, entryIdentity, partIndex);
}
