import { describeApiError } from '../../../infrastructure/api/api-error';
import { countDaysBetween, toLocalDate, type LocalDate } from '../../../shared/dates/local-date';
import type { DeviceLocale } from '../../../shared/locale/device-locale';
import { formatCount } from '../../../shared/text/format-count';
import { CODE_RATE_LIMIT_MESSAGE, formatInviteCode } from '../../invite-codes/invite-code';

export const INVITE_ERROR_MESSAGES = {
  invite_not_found: 'We can’t find that code. Check it, or ask your friend for a new one.',
  invite_expired: 'That code has expired. Ask your friend for a new one.',
  invite_used: 'That code has already been used. Ask your friend for a new one.',
  own_invite: 'That’s your own code. Send it to a friend instead.',
  already_friends: 'You two are already friends.',
  inviter_blocked: 'That code is from someone you blocked. Unblock them first, under Friends.',
  circle_full: 'Your circle is full. Remove a friend to make room.',
  inviter_circle_full: 'Your friend’s circle is full. They need to make room first.',
  too_many_invites: 'You have a lot of invites waiting. Send or revoke one of those.',
  rate_limited: CODE_RATE_LIMIT_MESSAGE,
};

export function describeInviteError(error: unknown): string {
  return describeApiError(error, INVITE_ERROR_MESSAGES);
}

export function buildInviteMessage(code: string): string {
  return [
    `Join my circle on Dayleaf: dayleaf://invite?code=${code}`,
    `Or enter the code ${formatInviteCode(code)} under Circle, Friends.`,
  ].join('\n\n');
}

export function describeInviteExpiry(
  expiresAt: string,
  today: LocalDate,
  locale: DeviceLocale,
): string {
  const dayCount = countDaysBetween(today, toLocalDate(new Date(expiresAt), locale.timeZone));
  if (dayCount < 0) return 'expired';
  return dayCount === 0 ? 'ends today' : `${formatCount(dayCount, 'day')} left`;
}
