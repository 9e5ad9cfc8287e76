import { TEST_LOCALE } from '../../../../test/factories';
import { applyKey, describeMoney, parseAmount } from './amount-input';

describe('applyKey', () => {
  it.each([
    ['', 'separator', '0.'],
    ['0', '0', '0'],
    ['0', '4', '4'],
    ['4.7', 'separator', '4.7'],
    ['4.', 'backspace', '4'],
    ['999999.', '9', '999999.9'],
  ])('turns "%s" and the key %s into "%s"', (amount, key, expected) => {
    expect(applyKey(amount, key)).toEqual({ amount: expected });
  });

  it.each([
    ['4.70', 'An amount has at most two decimals.'],
    ['999999', 'An amount must be under a million.'],
  ])('explains why it refuses a digit after %s', (amount, error) => {
    expect(applyKey(amount, '1')).toEqual({ amount, error });
  });
});

describe('parseAmount', () => {
  it.each([
    ['4.7', 'EUR', '4.70'],
    ['4.', 'EUR', '4.00'],
    ['999999.99', 'EUR', '999999.99'],
    ['680.00', 'JPY', '680'],
  ])('stores %s %s as %s', (amount, currency, expected) => {
    expect(parseAmount({ amount, currency })).toEqual({ amount: expected });
  });

  it.each([
    ['', 'EUR', /above zero/],
    ['0.00', 'EUR', /above zero/],
    ['4.70', 'JPY', /has no decimals/],
  ])('refuses "%s" %s', (amount, currency, expectedError) => {
    expect(parseAmount({ amount, currency }).error).toMatch(expectedError);
  });
});

describe('describeMoney', () => {
  it('distinguishes JPY from CNY', () => {
    expect(describeMoney({ amount: '680', currency: 'JPY' }, TEST_LOCALE)).toBe('JP¥680');
    expect(describeMoney({ amount: '20', currency: 'CNY' }, TEST_LOCALE)).toBe('CN¥20.00');
  });
});
