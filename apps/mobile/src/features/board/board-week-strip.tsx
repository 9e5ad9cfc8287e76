import { moodColors } from '@dayleaf/tokens';

import { WeekStrip } from '../../shared/components/week-strip';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekRange,
  type LocalDate,
} from '../../shared/dates/local-date';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useTheme } from '../../shared/theme/theme';
import { useActiveDays } from './board-queries';
import type { BoardController } from './use-board-controller';

/** Marks each day that has a card with a dot, in the color of its mood if it has one. */
export function BoardWeekStrip({ controller }: { controller: BoardController }) {
  const { colors } = useTheme();
  const week = getWeekRange(controller.date, useDeviceLocale().firstWeekday);
  // A swipe shows the adjacent weeks before the selection changes.
  const { data: activeDays } = useActiveDays({
    startDate: addCalendarDays(week.startDate, -DAYS_PER_WEEK),
    endDate: addCalendarDays(week.endDate, DAYS_PER_WEEK),
  });

  function getDotColor(date: LocalDate): string | undefined {
    const day = activeDays?.find((activeDay) => activeDay.date === date);
    if (!day) return undefined;
    if (day.moodLevel !== null) return moodColors[day.moodLevel];
    return date === controller.date ? colors.onAccent : colors.borderStrong;
  }

  return (
    <WeekStrip
      selectedDate={controller.date}
      onSelectDate={controller.selectDate}
      futureDates={controller.pages.futureDates}
      getDotColor={getDotColor}
    />
  );
}
