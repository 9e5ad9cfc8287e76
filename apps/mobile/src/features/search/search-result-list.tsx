import { sizes, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getYearMonth } from '../../shared/dates/year-month';
import type { SearchResults } from './search-repository';
import { SearchResultRow } from './search-result-row';

/** In points. Each keystroke renders every mounted row again, so few are kept off screen. */
const DRAW_DISTANCE = 120;

interface SearchResultListProps {
  ref: Ref<FlashListRef<Card>>;
  results: SearchResults;
  /** Rendered inside the list, because mounting a FlashList takes several layout passes. */
  emptyState: ReactElement;
  onEndReached: () => void;
}

function isSameMonth(card: Card, otherCard: Card | undefined): boolean {
  return otherCard !== undefined && getYearMonth(card.date) === getYearMonth(otherCard.date);
}

export function SearchResultList({
  ref,
  results: { cards, terms },
  emptyState,
  onEndReached,
}: SearchResultListProps) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      ref={ref}
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item, index }) => (
        <SearchResultRow
          card={item}
          terms={terms}
          isFirstOfMonth={!isSameMonth(item, cards[index - 1])}
          isLastOfMonth={!isSameMonth(item, cards[index + 1])}
        />
      )}
      ListEmptyComponent={emptyState}
      drawDistance={DRAW_DISTANCE}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: sizes.screenMargin,
        paddingBottom: insets.bottom + spacing.md,
      }}
    />
  );
}
