import { formatInviteCode, getInviteCodeError, normalizeInviteCode } from './invite-code';

describe('normalizeInviteCode', () => {
  it.each(['K7PM4XQD', 'k7pm-4xqd', ' k7pm 4XQD\n', 'K7PM–4XQD'])('normalizes %j', (input) => {
    expect(normalizeInviteCode(input)).toBe('K7PM4XQD');
  });

  it('extracts the code from a pasted invite message', () => {
    const message = `Join me with the code ${formatInviteCode('K7PM4XQD')}. It works once.`;

    expect(normalizeInviteCode(message)).toBe('K7PM4XQD');
  });
});

describe('getInviteCodeError', () => {
  it('accepts a code with separators', () => {
    expect(getInviteCodeError('k7pm 4xqd')).toBeUndefined();
  });

  it.each(['', 'K7PM-4XQ', 'K7PM-4XQDD', 'K7PM-4XQ!'])('refuses %j', (input) => {
    expect(getInviteCodeError(input)).toBe('A code has 8 letters and numbers.');
  });
});
