import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { searchCards, type SearchRequest, type SearchResults } from './search-repository';

export function useSearchResults(request: SearchRequest): UseQueryResult<SearchResults> {
  return useJournalQuery<SearchResults>({
    queryKey: ['search', request],
    read: (connection) => searchCards(connection, request),
    placeholderData: keepPreviousData,
    // Every keystroke makes a new key, whose results are not needed again.
    gcTime: 0,
    enabled: useIsFocused(),
  });
}
