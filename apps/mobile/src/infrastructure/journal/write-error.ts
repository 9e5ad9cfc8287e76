import { RuleViolationError } from '../../shared/errors/rule-violation-error';

/** Returns the text that the user sees when a local write fails. */
export function describeWriteError(error: unknown): string {
  if (error instanceof RuleViolationError) return error.userMessage;
  return 'That couldn’t be saved. Check that your phone has free space, then try again.';
}
