import type { Board } from '@dayleaf/types';

export interface SharingDraft {
  isShared: boolean;
  audience: 'all' | 'selected';
  selectedIds: readonly string[];
}

export function getRecipientIds(board: Pick<Board, 'sharedWithCircle' | 'sharedWith'>): string[] {
  return board.sharedWithCircle ? board.sharedWith : [];
}

/** A day that omits a friend, such as one who joined later, opens as a selection. */
export function buildSharingDraft(
  recipientIds: readonly string[],
  friendIds: readonly string[],
): SharingDraft {
  const isShared = recipientIds.length > 0;
  const omitsFriend = friendIds.some((id) => !recipientIds.includes(id));
  return {
    isShared,
    audience: isShared && omitsFriend ? 'selected' : 'all',
    selectedIds: recipientIds,
  };
}

/** Returns only members of `friendIds`, so nobody receives a day whom the sheet did not list. */
export function resolveRecipientIds(draft: SharingDraft, friendIds: readonly string[]): string[] {
  if (!draft.isShared) return [];
  return friendIds.filter((id) => draft.audience === 'all' || draft.selectedIds.includes(id));
}

export function haveSameIds(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

export function describeAudience(recipientCount: number): string {
  return recipientCount === 0 ? 'Not shared' : `Shared with ${recipientCount}`;
}
