import type { Card, CardType } from '@dayleaf/types';

import type { BoxDay } from '../cards/storage/box-card-repository';
import type { Box, BoxMember } from './box-repository';

export const MAX_MEMBER_COUNT = 8;

/** Longest-standing first. */
export function listOtherMembers({ members, accountId }: Box): BoxMember[] {
  return members.filter(({ userId }) => userId !== accountId);
}

/** The user first, then the other members. */
export function sortMembers(box: Box): BoxMember[] {
  return [
    ...box.members.filter(({ userId }) => userId === box.accountId),
    ...listOtherMembers(box),
  ];
}

export function getMemberLabel({ members, accountId }: Box, userId: string | null): string {
  if (userId === accountId) return 'You';
  return members.find((member) => member.userId === userId)?.displayName ?? 'Former member';
}

export function findPersonalCard(
  day: BoxDay | undefined,
  userId: string,
  type: CardType,
): Card | undefined {
  return day?.personalCards.find((card) => card.authorId === userId && card.type === type);
}
