import { sizes, spacing } from '@dayleaf/tokens';
import type { CardType } from '@dayleaf/types';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { formatDate } from '../../../shared/dates/date-format';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { useDateParam } from '../../../shared/navigation/use-date-param';
import { Sheet } from '../../../shared/sheet/sheet';
import { useSheetController } from '../../../shared/sheet/use-sheet-controller';
import { useBuildNewCardHref } from '../editor/editor-target';
import { getSpanLength } from '../grid/grid-metrics';
import { BOARD_FULL_MESSAGE, MAX_CARDS_PER_BOARD } from '../storage/board-capacity';
import { useBoardCards } from '../storage/card-queries';
import { CardTypeTile } from './card-type-tile';

const JOURNAL_CARD_TYPES: CardType[] = [
  'note',
  'photo',
  'mood',
  'checklist',
  'expense',
  'link',
  'weather',
];

export default function CardPickerScreen() {
  const date = useDateParam();
  const today = useToday();
  const locale = useDeviceLocale();
  const controller = useSheetController();
  const buildNewCardHref = useBuildNewCardHref(date);
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const isBoardFull = (useBoardCards(date).data?.length ?? 0) >= MAX_CARDS_PER_BOARD;

  return (
    <Sheet
      controller={controller}
      title={`Add to ${date === today ? 'today' : formatDate(date, 'dayMonth', locale)}`}
    >
      {isBoardFull && <Banner severity="warning" icon="info" message={BOARD_FULL_MESSAGE} />}
      <View style={styles.grid}>
        {JOURNAL_CARD_TYPES.map((type) => (
          <CardTypeTile
            key={type}
            type={type}
            width={Math.floor(getSpanLength(type === 'note' ? 2 : 1, gridWidth))}
            disabled={isBoardFull}
            onPress={() => router.replace(buildNewCardHref(type))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: sizes.gridGap,
  },
});
