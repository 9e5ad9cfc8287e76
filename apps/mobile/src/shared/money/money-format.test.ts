import { toHundredths } from './amount';
import { formatMoney, formatPartialAmount } from './money-format';

describe('formatMoney', () => {
  it('shows 0.10 plus 0.20 as 0.30', () => {
    expect(formatMoney(toHundredths('0.10') + toHundredths('0.2'), 'EUR', 'en-US')).toBe('€0.30');
  });

  it('shows no decimals for JPY', () => {
    expect(formatMoney(toHundredths('680'), 'JPY', 'en-US')).toBe('¥680');
  });

  it('gives CNY a different symbol than JPY', () => {
    expect(formatMoney(toHundredths('20'), 'CNY', 'en-US')).toBe('CN¥20.00');
  });

  it('uses the decimal separator of the language', () => {
    expect(formatMoney(470, 'EUR', 'de-DE')).toMatch(/^4,70\s€$/);
  });
});

describe('formatPartialAmount', () => {
  it.each([
    ['', 'en-GB', '€0'],
    ['1234.5', 'en-GB', '€1,234.5'],
    ['4.', 'de-DE', '4,\u00a0€'],
    ['4.70', 'de-DE', '4,70\u00a0€'],
  ])('shows the partly typed "%s" in %s as %s', (amount, languageTag, expected) => {
    expect(formatPartialAmount(amount, 'EUR', languageTag)).toBe(expected);
  });
});
