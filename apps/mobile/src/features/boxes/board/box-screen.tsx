import { spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../shared/components/icon-button';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { WeekStrip } from '../../../shared/components/week-strip';
import { formatDate } from '../../../shared/dates/date-format';
import { addCalendarDays, type LocalDate } from '../../../shared/dates/local-date';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { useTheme } from '../../../shared/theme/theme';
import { BoardBackupNotices } from '../../backup/board-backup-notices';
import { SyncRefreshControl } from '../../backup/sync-refresh-control';
import { useBoxDates, useBoxDay } from '../../cards/storage/card-queries';
import { BoxGate } from '../box-gate';
import type { Box } from '../box-repository';
import { MemberColumns } from './member-columns';
import { SectionHeader } from './section-header';
import { SharedCards } from './shared-cards';
import { useBoxMenu } from './use-box-menu';

/** Covers the selected week and the previous one, which a swipe shows before the selection changes. */
const PRECEDING_DAY_COUNT = 13;

function BoxBoard({ box }: { box: Box }) {
  const { colors } = useTheme();
  const locale = useDeviceLocale();
  const today = useToday();
  // Null follows `today` past midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const date = selectedDate ?? today;
  const { data: day } = useBoxDay(box.id, date);
  const { data: activeDates = [] } = useBoxDates(
    box.id,
    addCalendarDays(date, -PRECEDING_DAY_COUNT),
  );
  const openMenu = useBoxMenu(box);

  function getDotColor(stripDate: LocalDate): string | undefined {
    if (!activeDates.includes(stripDate)) return undefined;
    return stripDate === date ? colors.onAccent : colors.borderStrong;
  }

  return (
    <>
      <NavigationHeader
        title={box.name}
        trailing={<IconButton icon="more" label="More" onPress={openMenu} />}
      />
      <WeekStrip
        selectedDate={date}
        onSelectDate={(nextDate) => setSelectedDate(nextDate === today ? null : nextDate)}
        // A member in a later time zone can already have cards on the next day.
        futureDates={activeDates.filter((activeDate) => activeDate > today)}
        getDotColor={getDotColor}
      />
      <ScreenScrollView
        refreshControl={<SyncRefreshControl />}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <BoardBackupNotices />
        {date !== today && (
          <SectionHeader
            title={formatDate(date, 'dayMonthYear', locale)}
            action={{ label: 'Back to today', onPress: () => setSelectedDate(null) }}
          />
        )}
        {day && <MemberColumns box={box} day={day} />}
        {day && <SharedCards box={box} day={day} />}
      </ScreenScrollView>
    </>
  );
}

export default function BoxScreen() {
  return <BoxGate renderBox={(box) => <BoxBoard box={box} />} />;
}

const styles = StyleSheet.create({
  scrollView: { marginTop: spacing.xs },
  content: { gap: spacing.xxs },
});
