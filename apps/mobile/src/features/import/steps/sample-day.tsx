import { sizes, spacing } from '@dayleaf/tokens';
import { useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '../../../shared/components/section-title';
import { formatDate } from '../../../shared/dates/date-format';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { packItems } from '../../cards/grid/grid-layout';
import { BoardGrid } from '../../cards/renderer/board-grid';
import type { PlannedDay } from '../import-plan';

const MAX_CARD_COUNT = 4;

/** A few cards of the latest day. Photos are omitted, because they are not stored yet. */
export function SampleDay({ days }: { days: readonly PlannedDay[] }) {
  const locale = useDeviceLocale();
  const { width } = useWindowDimensions();
  const day = days.findLast(({ cards }) => cards.some((card) => card.type !== 'photo'));
  if (!day) return null;
  const cards = day.cards.filter((card) => card.type !== 'photo').slice(0, MAX_CARD_COUNT);
  return (
    <View style={{ gap: spacing.xs }}>
      <SectionTitle>{`A glimpse · ${formatDate(day.date, 'dayMonthYear', locale)}`}</SectionTitle>
      <BoardGrid
        cards={packItems(cards)}
        cardStyle="leaf"
        mode="print"
        width={width - 2 * sizes.screenMargin}
      />
    </View>
  );
}
