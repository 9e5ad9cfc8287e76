import { sizes, spacing } from '@dayleaf/tokens';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/dates/date-format';
import { DAYS_PER_WEEK, getWeekRange, listDates } from '../../shared/dates/local-date';
import { getMonthStart, type YearMonth } from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { CalendarCell } from './calendar-cell';
import { buildCalendarWeeks } from './calendar-grid';
import type { HistoryDay } from './history-repository';

const CELL_GAP = 4;

export function MonthCalendar({ month, days }: { month: YearMonth; days: readonly HistoryDay[] }) {
  const locale = useDeviceLocale();
  const availableWidth = useWindowDimensions().width - 2 * sizes.screenMargin + CELL_GAP;
  // On a narrow phone the calendar extends into the margins, so that a day stays easy to touch.
  const columnWidth = Math.max(availableWidth / DAYS_PER_WEEK, sizes.touchTarget);
  const firstWeek = listDates(getWeekRange(getMonthStart(month), locale.firstWeekday));

  return (
    <View style={[styles.calendar, { width: columnWidth * DAYS_PER_WEEK }]}>
      <View aria-hidden style={styles.week}>
        {firstWeek.map((date) => (
          <Text
            key={date}
            variant="overline"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayInitial', locale)}
          </Text>
        ))}
      </View>
      {buildCalendarWeeks(month, locale.firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.blank} />
            ) : (
              <CalendarCell
                key={date}
                date={date}
                day={days.find((day) => day.date === date)}
                width={columnWidth - CELL_GAP}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.xxs },
  blank: { flex: 1 },
});
