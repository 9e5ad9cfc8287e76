import { sizes } from '@dayleaf/tokens';
import { useWindowDimensions } from 'react-native';

import { EmptyState } from '../../shared/components/empty-state';
import { LargeHeader } from '../../shared/components/large-header';
import { Logo } from '../../shared/components/logo';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { formatDate } from '../../shared/dates/date-format';
import { useToday } from '../../shared/dates/today-store';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { openCardEditor } from '../cards/editor/editor-target';
import { BoardGrid } from '../cards/renderer/board-grid';
import { useBoard, useBoardCards } from '../cards/storage/card-queries';
import { StreakBadge } from '../streak/streak-badge';

export default function TodayScreen() {
  const date = useToday();
  const locale = useDeviceLocale();
  const width = useWindowDimensions().width - 2 * sizes.screenMargin;
  const { data: board } = useBoard(date);
  const { data: cards } = useBoardCards(date);
  return (
    <Screen>
      <LargeHeader
        overline={`${formatDate(date, 'weekday', locale)} · ${formatDate(date, 'dayMonth', locale)}`}
        title="Today"
      >
        <StreakBadge />
      </LargeHeader>
      <ScreenScrollView>
        {cards?.length === 0 && (
          <EmptyState artwork={<Logo size={96} />} title="Add your first card" />
        )}
        {board && cards && (
          <BoardGrid
            cards={cards}
            cardStyle={board.cardStyle}
            width={width}
            mode="interactive"
            onPressCard={openCardEditor}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
