import { normalizeForSearch } from '../../shared/text/normalize-for-search';

/** Each term is one SQL condition, and SQLite limits an expression's depth to 1,000. */
const MAX_TERM_COUNT = 100;

/** Returns the distinct normalized words of `query`. */
export function parseSearchTerms(query: string): string[] {
  const words = normalizeForSearch(query)
    .split(/\s+/)
    .filter((word) => word !== '');
  return [...new Set(words)].slice(0, MAX_TERM_COUNT);
}
