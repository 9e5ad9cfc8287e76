import { RuleViolationError } from '../../shared/errors/rule-violation-error';

export type RefusalReason =
  'ambiguous_date' | 'damaged' | 'newer_version' | 'too_large' | 'unsupported_format';

/** A file that is refused as a whole, before anything is written to the journal. */
export class FileRefusalError extends RuleViolationError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, userMessage: string) {
    super(`file refused: reason=${reason}`, userMessage);
    this.reason = reason;
  }
}

/** `finding` is a sentence for the user that says what is wrong, and where. */
export function createDamagedFileError(finding: string): FileRefusalError {
  return new FileRefusalError('damaged', `${finding} Try a fresh export.`);
}
