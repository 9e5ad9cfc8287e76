import { sizes, spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../../shared/components/banner';
import { formatDate } from '../../../shared/dates/date-format';
import type { LocalDate } from '../../../shared/dates/local-date';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { useDateParam } from '../../../shared/navigation/use-date-param';
import { useStringParam } from '../../../shared/navigation/use-string-param';
import { Sheet } from '../../../shared/sheet/sheet';
import { useSheetController } from '../../../shared/sheet/use-sheet-controller';
import { FutureDateGuard } from '../../future-dates/future-date-guard';
import { JOURNAL_CARD_TYPES, SHARED_CARD_TYPES } from '../card-types';
import { useBuildNewCardHref } from '../editor/editor-target';
import { getSpanLength } from '../grid/grid-metrics';
import { BOARD_FULL_MESSAGE, MAX_CARDS_PER_BOARD } from '../storage/board-capacity';
import { useBoardCards, useBoxDay } from '../storage/card-queries';
import { CardTypeTile } from './card-type-tile';

interface CardPickerSheetProps {
  title: string;
  date: LocalDate;
  boxId: string | null;
  cardCount: number | undefined;
}

function CardPickerSheet({ title, date, boxId, cardCount = 0 }: CardPickerSheetProps) {
  const controller = useSheetController();
  const buildNewCardHref = useBuildNewCardHref(date, boxId);
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const isBoardFull = cardCount >= MAX_CARDS_PER_BOARD;
  const types = boxId === null ? JOURNAL_CARD_TYPES : SHARED_CARD_TYPES;
  // A double-width first tile makes an odd number of tiles fill the last row.
  const firstTileSpan = 1 + (types.length % 2);

  return (
    <Sheet controller={controller} title={title}>
      {isBoardFull && <Banner severity="warning" icon="info" message={BOARD_FULL_MESSAGE} />}
      <View style={styles.grid}>
        {types.map((type, index) => (
          <CardTypeTile
            key={type}
            type={type}
            width={Math.floor(getSpanLength(index === 0 ? firstTileSpan : 1, gridWidth))}
            disabled={isBoardFull}
            onPress={() => router.replace(buildNewCardHref(type))}
          />
        ))}
      </View>
    </Sheet>
  );
}

function JournalCardPicker({ date }: { date: LocalDate }) {
  const today = useToday();
  const locale = useDeviceLocale();
  const cardCount = useBoardCards(date).data?.length;
  const title = `Add to ${date === today ? 'today' : formatDate(date, 'dayMonth', locale)}`;
  return <CardPickerSheet title={title} date={date} boxId={null} cardCount={cardCount} />;
}

function BoxCardPicker({ date, boxId }: { date: LocalDate; boxId: string }) {
  const cardCount = useBoxDay(boxId, date).data?.sharedCards.length;
  return (
    <CardPickerSheet title="Add a shared card" date={date} boxId={boxId} cardCount={cardCount} />
  );
}

export default function CardPickerScreen() {
  const date = useDateParam();
  const boxId = useStringParam('boxId') || null;
  return (
    <FutureDateGuard date={date} boxId={boxId}>
      {boxId === null ? (
        <JournalCardPicker date={date} />
      ) : (
        <BoxCardPicker date={date} boxId={boxId} />
      )}
    </FutureDateGuard>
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
