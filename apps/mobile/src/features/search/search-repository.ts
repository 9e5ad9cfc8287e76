import type { Card, CardType } from '@dayleaf/types';
import { and, desc, isNotNull, sql } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { cards } from '../../infrastructure/database/schema/journal';
import { isLiveJournalCard, selectCards } from '../../infrastructure/journal/row-selection';
import { parseSearchTerms } from './search-terms';

export interface SearchRequest {
  query: string;
  /** Null matches every type. */
  type: CardType | null;
  limit: number;
}

export interface SearchResults {
  terms: string[];
  cards: Card[];
  hasMore: boolean;
}

export const EMPTY_SEARCH_RESULTS: SearchResults = { terms: [], cards: [], hasMore: false };

/** Returns the cards that contain every word of `query`, newest day first. */
export async function searchCards(
  connection: Connection,
  { query, type, limit }: SearchRequest,
): Promise<SearchResults> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return EMPTY_SEARCH_RESULTS;

  // The null check and the order match `cards_by_search_text`, so the scan stays in that index.
  const matches = await selectCards(connection, {
    where: and(
      isLiveJournalCard,
      isNotNull(cards.searchText),
      // The unary plus stops the query planner from choosing `cards_by_date` for this condition.
      type === null ? undefined : sql`+${cards.type} = ${type}`,
      // Unlike LIKE, instr() has no wildcard characters.
      ...terms.map((term) => sql`instr(${cards.searchText}, ${term}) > 0`),
    ),
    orderBy: [desc(cards.date), desc(cards.type), desc(cards.searchText)],
    limit: limit + 1,
  });
  return { terms, cards: matches.slice(0, limit), hasMore: matches.length > limit };
}
