import { describeApiError } from '../../infrastructure/api/api-error';
import { formatCount } from '../../shared/text/format-count';
import { CODE_RATE_LIMIT_MESSAGE, formatInviteCode } from '../invite-codes/invite-code';
import { listOtherMembers, MAX_MEMBER_COUNT } from './box-members';
import type { Box } from './box-repository';

export const BOX_FULL_MESSAGE = `This box is full. It holds up to ${MAX_MEMBER_COUNT} people.`;

const BOX_ERROR_MESSAGES = {
  box_code_not_found: 'We can’t find that code. Check it, or ask for a new one.',
  box_full: BOX_FULL_MESSAGE,
  box_limit_reached: 'You’re in as many boxes as your plan holds.',
  box_not_found: 'You’re no longer in this box.',
  box_owner_required: 'Only the owner of this box can do that.',
  rate_limited: CODE_RATE_LIMIT_MESSAGE,
};

export function describeBoxError(error: unknown): string {
  return describeApiError(error, BOX_ERROR_MESSAGES);
}

export function buildBoxInviteMessage({ name, joinCode }: Box): string {
  // The code precedes `name`, because pasting this message extracts the first text shaped like a code.
  return [
    `Join my box on Dayleaf: dayleaf://join-box?code=${joinCode}`,
    `Or enter the code ${formatInviteCode(joinCode)} under Circle, Boxes.`,
    `You’ll see everything in “${name}”, earlier days too.`,
  ].join('\n\n');
}

export function describeMembers(box: Box): string {
  const [firstMember, ...remainingMembers] = listOtherMembers(box);
  if (!firstMember) return 'Just you so far';
  if (remainingMembers.length === 0) return `You and ${firstMember.displayName}`;
  return `You, ${firstMember.displayName} and ${formatCount(remainingMembers.length, 'other')}`;
}

export function describeLeaveEffect(box: Box): string {
  const [nextOwner] = listOtherMembers(box);
  if (!nextOwner) return 'You’re its only member, so the box and its cards will be deleted.';
  const message = 'Your shared cards stay in the box, and you’ll need its code to come back.';
  return box.ownerId === box.accountId
    ? `${nextOwner.displayName} becomes the owner. ${message}`
    : message;
}
