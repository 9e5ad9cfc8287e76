import { toHundredths } from './amount';
import { formatMoney } from './money-format';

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
