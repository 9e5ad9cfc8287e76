/** Converts a decimal string such as "4.7" to integer hundredths, so that sums are exact. */
export function toHundredths(amount: string): number {
  const [integerPart = '', fractionPart = ''] = amount.split('.');
  return Number(integerPart) * 100 + Number(fractionPart.padEnd(2, '0'));
}
