import { TEST_DATE, TEST_LOCALE } from '../../../../test/factories';
import { ApiError } from '../../../infrastructure/api/api-error';
import { normalizeInviteCode } from '../../invite-codes/invite-code';
import { buildInviteMessage, describeInviteError, describeInviteExpiry } from './invite-messages';

describe('invite messages', () => {
  it.each([
    ['invite_not_found', 'can’t find that code'],
    ['invite_expired', 'has expired'],
    ['invite_used', 'already been used'],
    ['own_invite', 'your own code'],
    ['already_friends', 'already friends'],
    ['inviter_blocked', 'someone you blocked'],
    ['circle_full', 'Your circle is full'],
    ['inviter_circle_full', 'friend’s circle is full'],
    ['too_many_invites', 'invites waiting'],
    ['rate_limited', 'Too many tries'],
  ])('explains %s', (code, expectedText) => {
    expect(describeInviteError(new ApiError('refused', code, { code }))).toContain(expectedText);
  });

  it('yields the code when the whole message is pasted', () => {
    expect(normalizeInviteCode(buildInviteMessage('K7PM4XQD'))).toBe('K7PM4XQD');
  });

  it.each([
    ['2027-01-15T12:00:00Z', '7 days left'],
    ['2027-01-08T12:00:00Z', 'ends today'],
    ['2027-01-07T12:00:00Z', 'expired'],
  ])('describes the expiry %s as "%s"', (expiresAt, expectedText) => {
    expect(describeInviteExpiry(expiresAt, TEST_DATE, TEST_LOCALE)).toBe(expectedText);
  });
});
