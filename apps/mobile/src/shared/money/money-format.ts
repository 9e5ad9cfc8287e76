type CurrencyDisplay = 'symbol' | 'code';

const formatsByKey = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(
  languageTag: string,
  currency: string,
  fractionDigitCount?: number,
  currencyDisplay: CurrencyDisplay = 'symbol',
): Intl.NumberFormat {
  const key = [languageTag, currency, fractionDigitCount, currencyDisplay].join();
  const format =
    formatsByKey.get(key) ??
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  formatsByKey.set(key, format);
  return format;
}

/** False for currencies such as JPY, whose amounts are whole numbers. */
export function hasMinorUnit(currency: string): boolean {
  return getCurrencyFormat('en-US', currency).resolvedOptions().maximumFractionDigits !== 0;
}

export function formatMoney(
  hundredths: number,
  currency: string,
  languageTag: string,
  currencyDisplay?: CurrencyDisplay,
): string {
  const fractionDigitCount = hasMinorUnit(currency) || hundredths % 100 !== 0 ? 2 : 0;
  return getCurrencyFormat(languageTag, currency, fractionDigitCount, currencyDisplay).format(
    hundredths / 100,
  );
}

/** Rounds to whole units, for labels with little room. */
export function formatRoundedMoney(
  hundredths: number,
  currency: string,
  languageTag: string,
): string {
  return getCurrencyFormat(languageTag, currency, 0).format(hundredths / 100);
}

/** Formats a decimal string that is being typed, such as "4.", with only its typed decimals. */
export function formatPartialAmount(amount: string, currency: string, languageTag: string): string {
  const fractionPart = amount.split('.')[1];
  if (fractionPart !== '') {
    return getCurrencyFormat(languageTag, currency, fractionPart?.length ?? 0).format(
      Number(amount),
    );
  }
  // `Intl` prints no separator without a digit after it, so one is printed and then removed.
  return getCurrencyFormat(languageTag, currency, 1)
    .format(Number(amount))
    .replace(/\p{Nd}(?=\P{Nd}*$)/u, '');
}
