import { sizes, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../shared/components/bottom-bar';
import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconBadge } from '../../shared/components/icon-badge';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Toggle } from '../../shared/components/toggle';
import { useDateParam } from '../../shared/navigation/use-date-param';
import { openCardPicker } from '../cards/picker/open-card-picker';
import { useBoard, useBoardCards } from '../cards/storage/card-queries';
import { FutureDateGuard } from '../future-dates/future-date-guard';
import { PostcardActions } from './postcard-actions';
import type { Postcard } from './postcard-page';
import { isExpenseCard, paginateCards } from './postcard-pagination';
import { PostcardPreview } from './postcard-preview';
import { useConsecutiveDayCount } from './postcard-queries';
import { usePageCapture } from './use-page-capture';

function PostcardComposer({ cards, ...day }: Omit<Postcard, 'pages'> & { cards: Card[] }) {
  const insets = useSafeAreaInsets();
  const [includesExpenses, setIncludesExpenses] = useState(false);
  const [scrolledPageIndex, setScrolledPageIndex] = useState(0);
  const pages = paginateCards(cards.filter((card) => includesExpenses || !isExpenseCard(card)));
  const pageIndex = Math.min(scrolledPageIndex, pages.length - 1);
  const postcard = { ...day, pages };
  const { captureRequest, capturePage } = usePageCapture(postcard);

  return (
    <>
      {pages.length > 0 ? (
        <PostcardPreview
          postcard={postcard}
          pageIndex={pageIndex}
          onPageIndexChange={setScrolledPageIndex}
          captureRequest={captureRequest}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            artwork={<IconBadge icon="lock" size={72} />}
            title="Only expenses here"
            message="They stay off your postcard unless you include them."
          />
        </ScreenScrollView>
      )}
      <BottomBar style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
        {cards.some(isExpenseCard) && (
          <ListGroup>
            <ListRow
              icon="money"
              title="Include expenses"
              trailing={
                <Toggle
                  label="Include expenses"
                  value={includesExpenses}
                  onChange={setIncludesExpenses}
                />
              }
            />
          </ListGroup>
        )}
        <PostcardActions pageIndex={pageIndex} pageCount={pages.length} capturePage={capturePage} />
      </BottomBar>
    </>
  );
}

export default function PostcardScreen() {
  const date = useDateParam();
  const { data: board } = useBoard(date);
  const { data: cards } = useBoardCards(date);
  const { data: consecutiveDayCount = 0 } = useConsecutiveDayCount(date);
  return (
    <FutureDateGuard date={date}>
      <Screen>
        <NavigationHeader title="Postcard" exitButton="close" />
        {cards?.length === 0 && (
          <ScreenScrollView>
            <EmptyState
              artwork={<IconBadge icon="image" size={72} />}
              title="Nothing to send yet"
              message="One card is enough for a postcard."
            >
              <Button label="Add a card" icon="add" onPress={() => openCardPicker(date)} />
            </EmptyState>
          </ScreenScrollView>
        )}
        {board && cards && cards.length > 0 && (
          <PostcardComposer board={board} cards={cards} consecutiveDayCount={consecutiveDayCount} />
        )}
      </Screen>
    </FutureDateGuard>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
