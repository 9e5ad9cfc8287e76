import { sizes, spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { IconButton } from '../../shared/components/icon-button';
import { LargeHeader } from '../../shared/components/large-header';
import { Pager } from '../../shared/components/pager';
import { Screen } from '../../shared/components/screen';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatDate } from '../../shared/dates/date-format';
import {
  fromMonthIndex,
  getMonthStart,
  getYear,
  toMonthIndex,
  type YearMonth,
} from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatCount } from '../../shared/text/format-count';
import { useHistoryDays, useJournalMonths } from './history-queries';
import { MonthPage } from './month-page';
import { selectMonth, useSelectedMonth } from './selected-month-store';

/** Below this window width, "September" in the large title does not fit beside the buttons. */
const LARGE_TITLE_MIN_WIDTH = 360;

function selectMonthIndex(monthIndex: number): void {
  selectMonth(fromMonthIndex(monthIndex));
}

export default function HistoryScreen() {
  const month = useSelectedMonth();
  const monthIndex = toMonthIndex(month);
  const maxIndex = toMonthIndex(useJournalMonths().lastMonth);
  const { data: days } = useHistoryDays(month);
  const summary = days?.length ? ` · ${formatCount(days.length, 'day')} kept` : '';

  return (
    <Screen>
      <LargeHeader overline={`${getYear(month)}${summary}`} title={<MonthTitle month={month} />}>
        <IconButton icon="search" label="Search" onPress={() => router.navigate('/search')} />
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          onPress={() => selectMonthIndex(monthIndex - 1)}
        />
        <IconButton
          icon="chevronRight"
          label="Next month"
          disabled={monthIndex >= maxIndex}
          onPress={() => selectMonthIndex(monthIndex + 1)}
        />
      </LargeHeader>
      <Pager
        index={monthIndex}
        maxIndex={Math.max(maxIndex, monthIndex)}
        shouldPreload={days !== undefined}
        onIndexChange={selectMonthIndex}
        renderPage={(index) => (
          <MonthPage month={fromMonthIndex(index)} isCurrent={index === monthIndex} />
        )}
      />
    </Screen>
  );
}

function MonthTitle({ month }: { month: YearMonth }) {
  const locale = useDeviceLocale();
  const { width } = useWindowDimensions();
  const date = getMonthStart(month);
  return (
    <Touchable
      aria-label={`${formatDate(date, 'monthYear', locale)}, choose a month`}
      onPress={() => router.navigate('/month-picker')}
      style={styles.title}
    >
      <Text
        variant={width < LARGE_TITLE_MIN_WIDTH ? 'title' : 'screenTitle'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.titleText}
      >
        {formatDate(date, 'month', locale)}
      </Text>
      <Icon name="chevronDown" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginVertical: -2,
  },
  titleText: { flexShrink: 1 },
});
