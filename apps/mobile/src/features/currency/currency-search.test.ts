import { searchCurrencies } from './currency-search';

function searchCodes(query, preferredCodes = []) {
  return searchCurrencies(query, preferredCodes).map((currency) => currency.code);
}

describe('searchCurrencies', () => {
  it.each([
    ['swiss franc', 'CHF'],
    ['japan', 'JPY'],
    ['colón costa', 'CRC'],
    [' try ', 'TRY'],
  ])('ranks the best match for "%s" first', (query, expected) => {
    expect(searchCodes(query, ['EUR'])[0]).toBe(expected);
  });

  it('lists the preferred codes before the rest', () => {
    expect(searchCodes('', ['SEK', 'EUR']).slice(0, 3)).toEqual(['SEK', 'EUR', 'AED']);
  });

  it('omits reserved codes', () => {
    expect(searchCodes('XTS')).toEqual([]);
  });
});
