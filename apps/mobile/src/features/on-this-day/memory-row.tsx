import { spacing } from '@dayleaf/tokens';
import type { CardType } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../shared/components/icon-button';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatDate } from '../../shared/dates/date-format';
import type { LocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { getYear } from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { openDay } from '../../shared/navigation/open-day';
import { describeCard } from '../cards/card-definitions';
import { CardThumbnail } from '../cards/renderer/card-thumbnail';
import { useBoardCards } from '../cards/storage/card-queries';
import { showMemoryMenu } from './memory-menu';

/** The card types that best summarize a day, in order of preference. */
const SUMMARY_TYPES: CardType[] = ['note', 'photo', 'mood', 'weather', 'link', 'checklist'];

export function MemoryRow({ date }: { date: LocalDate }) {
  const locale = useDeviceLocale();
  const yearCount = getYear(useToday()) - getYear(date);
  const { data: cards = [] } = useBoardCards(date);
  const [summaryCard = cards[0]] = SUMMARY_TYPES.flatMap((type) =>
    cards.filter((card) => card.type === type),
  );
  if (!summaryCard) return null;

  const ageLabel = yearCount === 1 ? 'One year ago' : `${yearCount} years ago`;
  const summary = describeCard(summaryCard, locale);
  const dateLabel = formatDate(date, 'dayMonthYear', locale);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${ageLabel}: ${summary}`}
        onPress={() => openDay(date)}
        style={styles.link}
      >
        <CardThumbnail card={cards.find((card) => card.type === 'photo') ?? summaryCard} />
        <View style={styles.texts}>
          <Text variant="overline" color="textSecondary">
            {ageLabel}
          </Text>
          <Text variant="prose" numberOfLines={2}>
            {summary}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="more"
        label={`Options for ${dateLabel}`}
        iconSize={20}
        color="textSecondary"
        onPress={() => showMemoryMenu(date, dateLabel)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 3 },
});
