/** An operation that a product rule refuses. `userMessage` explains the rule to the user. */
export class RuleViolationError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}
