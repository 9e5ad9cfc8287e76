import { sizes, spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { LocalDate } from '../../shared/dates/local-date';
import { useDeferredWhileHidden } from '../../shared/react/use-deferred-while-hidden';
import { BoardBackupNotices } from '../backup/board-backup-notices';
import { SyncRefreshControl } from '../backup/sync-refresh-control';
import { useBoard, useBoardCards } from '../cards/storage/card-queries';
import { EditableGrid } from './arrange/editable-grid';
import { BoardFooter } from './board-footer';
import { EmptyDay } from './empty-day';
import { useBoardScroll } from './use-board-scroll';

interface BoardPageProps {
  date: LocalDate;
  isCurrent: boolean;
  /** Null outside arrange mode. */
  selectedCardId: string | null;
  onSelectCard: (cardId: string) => void;
  bottomInset: number;
}

/** One day's scrolling content. */
export function BoardPage({
  date,
  isCurrent,
  selectedCardId,
  onSelectCard,
  bottomInset,
}: BoardPageProps) {
  const gridWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const { data: board } = useBoard(date);
  const cards = useDeferredWhileHidden(useBoardCards(date).data, isCurrent);
  const { scroll, scrollViewProps, measureGrid } = useBoardScroll();
  const [isDragging, setIsDragging] = useState(false);
  if (!board || !cards) return null;
  const isArranging = selectedCardId !== null;

  return (
    <Animated.ScrollView
      {...scrollViewProps}
      scrollEnabled={!isDragging}
      refreshControl={<SyncRefreshControl enabled={!isArranging} />}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
    >
      <BoardBackupNotices />
      <View onLayout={measureGrid}>
        <EditableGrid
          board={board}
          cards={cards}
          width={gridWidth}
          scroll={scroll}
          selectedCardId={selectedCardId}
          onSelectCard={onSelectCard}
          onDraggingChange={setIsDragging}
        />
      </View>
      {cards.length === 0 && <EmptyDay date={date} />}
      {/* The footer keeps its height while hidden: shorter content would move the scroll offset. */}
      <View aria-hidden={isArranging} style={[styles.footer, isArranging && styles.hidden]}>
        <BoardFooter date={date} cards={cards} />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs, paddingHorizontal: sizes.screenMargin },
  footer: { gap: spacing.sm, paddingTop: 14 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
