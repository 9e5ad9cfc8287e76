import { radii, sizes } from '@dayleaf/tokens';
import { useWindowDimensions, View } from 'react-native';

import { formatDate } from '../dates/date-format';
import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  type LocalDate,
} from '../dates/local-date';
import { useToday } from '../dates/today-store';
import { getDayOfMonth } from '../dates/year-month';
import { useDeviceLocale } from '../locale/device-locale';
import { createStyleHook } from '../theme/theme';
import { Pager } from './pager';
import { MaxFontScaleContext, Text } from './text';
import { Touchable } from './touchable';

export const WEEK_STRIP_HEIGHT = 58;
const WEEK_ACTIONS = [
  { name: 'previousWeek', label: 'Previous week' },
  { name: 'nextWeek', label: 'Next week' },
];

interface DayButtonProps {
  date: LocalDate;
  dotColor: string | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onShiftWeeks: (weekCount: number) => void;
}

function DayButton({
  date,
  dotColor,
  isSelected,
  isDisabled,
  onPress,
  onShiftWeeks,
}: DayButtonProps) {
  const styles = useStyles();
  const locale = useDeviceLocale();
  const isToday = useToday() === date;
  return (
    <Touchable
      aria-label={`Go to ${formatDate(date, 'weekday', locale)} ${formatDate(date, 'dayMonth', locale)}`}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={WEEK_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onShiftWeeks(nativeEvent.actionName === 'nextWeek' ? 1 : -1)
      }
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Text variant="overline" color={isSelected ? 'onAccent' : 'textSecondary'}>
        {formatDate(date, 'weekdayInitial', locale)}
      </Text>
      <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'textPrimary'}>
        {getDayOfMonth(date)}
      </Text>
      <View
        style={[
          styles.dot,
          { backgroundColor: dotColor },
          isSelected && dotColor !== undefined && styles.selectedDot,
        ]}
      />
    </Touchable>
  );
}

interface WeekStripProps {
  /** Today, an earlier date or one of `futureDates`. */
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  /** The dates after today that can be selected, in ascending order. */
  futureDates?: readonly LocalDate[];
  getDotColor?: (date: LocalDate) => string | undefined;
}

/** The week of `selectedDate`, as wide as the window. A swipe selects a day in the adjacent week. */
export function WeekStrip({
  selectedDate,
  onSelectDate,
  futureDates = [],
  getDotColor,
}: WeekStripProps) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekday } = useDeviceLocale();
  const currentWeekStart = getWeekRange(today, firstWeekday).startDate;
  const freeWidth = useWindowDimensions().width - DAYS_PER_WEEK * sizes.touchTarget;
  const paddingHorizontal = Math.min(freeWidth / 2, sizes.screenMargin);

  function getWeekIndex(date: LocalDate): number {
    return Math.floor(countDaysBetween(currentWeekStart, date) / DAYS_PER_WEEK);
  }

  function listWeekDates(weekIndex: number): LocalDate[] {
    return listDates(getWeekRange(addCalendarDays(today, weekIndex * DAYS_PER_WEEK), firstWeekday));
  }

  function isSelectable(date: LocalDate): boolean {
    return date <= today || futureDates.includes(date);
  }

  const selectedWeekIndex = getWeekIndex(selectedDate);

  function shiftWeeks(weekCount: number): void {
    const date = addCalendarDays(selectedDate, weekCount * DAYS_PER_WEEK);
    const fallbackDate = futureDates.find(
      (futureDate) => weekCount > 0 && getWeekIndex(futureDate) > selectedWeekIndex,
    );
    onSelectDate(isSelectable(date) ? date : (fallbackDate ?? today));
  }

  return (
    <MaxFontScaleContext value={1.25}>
      <View style={styles.strip}>
        <Pager
          index={selectedWeekIndex}
          maxIndex={getWeekIndex(futureDates.at(-1) ?? today)}
          onIndexChange={(weekIndex) => shiftWeeks(weekIndex - selectedWeekIndex)}
          renderPage={(weekIndex) => (
            <View style={[styles.week, { paddingHorizontal }]}>
              {listWeekDates(weekIndex).map((date) => (
                <DayButton
                  key={date}
                  date={date}
                  dotColor={getDotColor?.(date)}
                  isSelected={date === selectedDate}
                  isDisabled={!isSelectable(date)}
                  onPress={() => onSelectDate(date)}
                  onShiftWeeks={shiftWeeks}
                />
              ))}
            </View>
          )}
        />
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: { height: WEEK_STRIP_HEIGHT },
  week: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.accentSubtle },
  selectedDay: { backgroundColor: colors.accent },
  dot: { width: 6, height: 6, marginTop: 1, borderRadius: radii.full },
  selectedDot: { boxShadow: `0 0 0 1px ${colors.onAccent}` },
}));
