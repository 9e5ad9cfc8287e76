/** Settles like `operation`, or rejects after `timeoutMs`. It does not cancel `operation`. */
export function rejectAfterTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`operation exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    operation.finally(() => clearTimeout(timeout)).then(resolve, reject);
  });
}
