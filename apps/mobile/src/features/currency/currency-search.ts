import { data as currencyRecords } from 'currency-codes';

import { normalizeForSearch } from '../../shared/text/normalize-for-search';

export interface Currency {
  code: string;
  name: string;
}

/** ISO 4217 reserves these for tests and for "no currency". */
const RESERVED_CODES = ['XTS', 'XXX'];

/**
 * Matches every word of `query` against the code, the name and the countries. An exact code comes
 * first, then `preferredCodes`, then the rest by code.
 */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const terms = normalizeForSearch(query).split(/\s+/);
  const rankedCodes = [query.trim().toUpperCase(), ...preferredCodes];
  function getRank({ code }: Currency): number {
    return rankedCodes.includes(code) ? rankedCodes.indexOf(code) : rankedCodes.length;
  }

  return currencyRecords
    .filter(({ code, currency, countries }) => {
      const searchText = normalizeForSearch([code, currency, ...countries].join(' '));
      return !RESERVED_CODES.includes(code) && terms.every((term) => searchText.includes(term));
    })
    .map(({ code, currency }) => ({ code, name: currency }))
    .sort(
      (first, second) => getRank(first) - getRank(second) || (first.code < second.code ? -1 : 1),
    );
}
