let pendingOperationCount = 0;

/**
 * Wraps an `operation` that opens a system prompt, picker or share sheet. Android reports the app
 * as in the background meanwhile, although the user has not left it.
 */
export function withSystemUi<Arguments extends unknown[], Result>(
  operation: (...operationArguments: Arguments) => Promise<Result>,
): (...operationArguments: Arguments) => Promise<Result> {
  return async (...operationArguments) => {
    pendingOperationCount++;
    try {
      return await operation(...operationArguments);
    } finally {
      pendingOperationCount--;
    }
  };
}

export function isSystemUiOpen(): boolean {
  return pendingOperationCount > 0;
}
