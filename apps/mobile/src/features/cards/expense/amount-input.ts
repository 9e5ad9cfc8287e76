import { amountSchema } from '@dayleaf/types';

import type { DeviceLocale } from '../../../shared/locale/device-locale';
import { toHundredths } from '../../../shared/money/amount';
import { formatMoney, hasMinorUnit } from '../../../shared/money/money-format';

/** `amount` is a decimal string with "." as its separator, whatever the region displays. */
export interface Money {
  amount: string;
  currency: string;
}

export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['separator', '0', 'backspace'],
] as const;
export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

const MAX_INTEGER_DIGIT_COUNT = 6;
const MAX_FRACTION_DIGIT_COUNT = 2;

interface AmountResult {
  amount: string;
  error?: string;
}

/** Returns the partly typed `amount` after `key`. A refused digit leaves it unchanged. */
export function applyKey(amount: string, key: KeypadKey): AmountResult {
  if (key === 'backspace') return { amount: amount.slice(0, -1) };
  const [integerPart = '', fractionPart] = amount.split('.');
  if (key === 'separator') return { amount: `${integerPart || '0'}.${fractionPart ?? ''}` };
  if (fractionPart?.length === MAX_FRACTION_DIGIT_COUNT) {
    return { amount, error: 'An amount has at most two decimals.' };
  }
  if (fractionPart === undefined && integerPart.length === MAX_INTEGER_DIGIT_COUNT) {
    return { amount, error: 'An amount must be under a million.' };
  }
  return { amount: amount === '0' ? key : amount + key };
}

/** Completes a partly typed amount such as "4." or "4.7", and validates it. */
export function parseAmount({ amount: input, currency }: Money): AmountResult {
  const [integerPart = '', fractionPart = ''] = input.split('.');
  if (!hasMinorUnit(currency) && Number(fractionPart) > 0) {
    return { amount: input, error: `${currency} has no decimals. Enter a whole amount.` };
  }
  const amount = hasMinorUnit(currency)
    ? `${integerPart}.${fractionPart.padEnd(MAX_FRACTION_DIGIT_COUNT, '0')}`
    : integerPart;
  if (amountSchema.safeParse(amount).success) return { amount };
  return { amount: input, error: 'Enter an amount above zero.' };
}

export function describeMoney({ amount, currency }: Money, locale: DeviceLocale): string {
  return formatMoney(toHundredths(amount), currency, locale.languageTag);
}
