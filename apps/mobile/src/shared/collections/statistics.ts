export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** `values` must not be empty. */
export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}
