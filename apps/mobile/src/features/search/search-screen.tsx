import type { Card } from '@dayleaf/types';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { Screen } from '../../shared/components/screen';
import { SearchHeader, type SearchCriteria } from './search-header';
import { useSearchResults } from './search-queries';
import { EMPTY_SEARCH_RESULTS, type SearchRequest } from './search-repository';
import { SearchResultList } from './search-result-list';

const FIRST_PAGE_SIZE = 40;
const PROMPT_TEXTS = {
  title: 'Find a moment',
  message: 'Search your notes, tasks, links, places and expenses.',
};
const NO_MATCH_TEXTS = {
  title: 'Nothing found',
  message: 'Check the spelling, or try fewer words.',
};

export default function SearchScreen() {
  const listRef = useRef<FlashListRef<Card>>(null);
  const [request, setRequest] = useState<SearchRequest>({
    query: '',
    type: null,
    limit: FIRST_PAGE_SIZE,
  });
  const { data: results = EMPTY_SEARCH_RESULTS, isPlaceholderData } = useSearchResults(request);
  const hasTerms = results.terms.length > 0;

  function changeCriteria({ query, type }: SearchCriteria): void {
    setRequest({ query, type, limit: FIRST_PAGE_SIZE });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function loadMoreResults(): void {
    // Each read starts at the first result; doubling `limit` keeps their total cost linear.
    if (results.hasMore && !isPlaceholderData) {
      setRequest({ ...request, limit: 2 * request.limit });
    }
  }

  return (
    <Screen>
      <SearchHeader criteria={request} onChange={changeCriteria} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SearchResultList
          ref={listRef}
          results={results}
          onEndReached={loadMoreResults}
          emptyState={
            <EmptyState
              artwork={<IconBadge icon="search" size={72} />}
              {...(hasTerms ? NO_MATCH_TEXTS : PROMPT_TEXTS)}
            >
              {hasTerms && request.type !== null && (
                <Button
                  label="Search all cards"
                  variant="secondary"
                  onPress={() => changeCriteria({ query: request.query, type: null })}
                />
              )}
            </EmptyState>
          }
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}
