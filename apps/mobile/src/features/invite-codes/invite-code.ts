const CODE_LENGTH = 8;
const GROUP_LENGTH = 4;
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;
const CODE_PATTERN = new RegExp(`^[A-Z\\d]{${CODE_LENGTH}}$`);
const FORMATTED_CODE_PATTERN = /\b[A-Z\d]{4}-[A-Z\d]{4}\b/;

export const CODE_RATE_LIMIT_MESSAGE = 'Too many tries for now. Wait a while, then try again.';

/** `input` is a code in any letter case and with any separators, or a pasted invite message. */
export function normalizeInviteCode(input: string): string {
  const code = FORMATTED_CODE_PATTERN.exec(input)?.[0] ?? input;
  return code.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Returns the message for an `input` that cannot be a code, which saves a rate-limited attempt. */
export function getInviteCodeError(input: string): string | undefined {
  if (CODE_PATTERN.test(normalizeInviteCode(input))) return undefined;
  return `A code has ${CODE_LENGTH} letters and numbers.`;
}
