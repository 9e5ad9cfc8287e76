import { spacing } from '@dayleaf/tokens';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pager } from '../../shared/components/pager';
import { Text } from '../../shared/components/text';
import { WEEK_STRIP_HEIGHT } from '../../shared/components/week-strip';
import { useBackButton } from '../../shared/react/use-back-button';
import { DecoratedScreenLayout } from '../cards/backgrounds/decorated-screen-layout';
import { SizeBar } from './arrange/size-bar';
import { BoardHeader } from './board-header';
import { BoardPage } from './board-page';
import { useBackgroundId } from './board-queries';
import { BoardWeekStrip } from './board-week-strip';
import { getLastPageIndex, getPageDate, getPageIndex } from './day-pages';
import type { BoardController } from './use-board-controller';

/** Has the height of the week strip that it replaces, so that the pressed card does not move. */
function ArrangeHint() {
  return (
    <View style={styles.hint}>
      <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        Hold a card to move it.{'\n'}Pull its corner to resize.
      </Text>
    </View>
  );
}

interface BoardViewProps {
  controller: BoardController;
  hasBackButton?: boolean;
  /** The height in points of whatever covers the bottom of the screen. */
  bottomInset?: number;
}

/** The content of the Today tab and of a pushed day. */
export function BoardView({ controller, hasBackButton = false, bottomInset = 0 }: BoardViewProps) {
  const { date, pages, selectDate, isArranging, selectedCardId, selectCard } = controller;
  const currentIndex = getPageIndex(date, pages);
  const [initialIndex] = useState(currentIndex);
  const backgroundId = useBackgroundId(date);
  const isFocused = useIsFocused();
  useBackButton(isArranging && isFocused, () => selectCard(null));

  return (
    <DecoratedScreenLayout backgroundId={backgroundId}>
      <BoardHeader controller={controller} hasBackButton={hasBackButton} />
      {isArranging ? <ArrangeHint /> : <BoardWeekStrip controller={controller} />}
      <View style={styles.pages}>
        <Pager
          index={currentIndex}
          maxIndex={getLastPageIndex(pages)}
          isEnabled={!isArranging}
          shouldPreload={currentIndex !== initialIndex}
          onIndexChange={(index) => selectDate(getPageDate(index, pages))}
          renderPage={(index) => (
            <BoardPage
              key={getPageDate(index, pages)}
              date={getPageDate(index, pages)}
              isCurrent={index === currentIndex}
              selectedCardId={index === currentIndex ? selectedCardId : null}
              onSelectCard={selectCard}
              bottomInset={bottomInset}
            />
          )}
        />
      </View>
      {selectedCardId !== null && <SizeBar date={date} cardId={selectedCardId} />}
    </DecoratedScreenLayout>
  );
}

const styles = StyleSheet.create({
  hint: { height: WEEK_STRIP_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.lg },
  pages: { flex: 1, marginTop: spacing.xxs },
});
