import { spacing } from '@dayleaf/tokens';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { formatDate } from '../../shared/dates/date-format';
import { useToday } from '../../shared/dates/today-store';
import {
  fromMonthIndex,
  getMonthStart,
  getYear,
  getYearMonth,
  type YearMonth,
} from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { formatCount } from '../../shared/text/format-count';
import { useActiveDayCounts, useJournalMonths } from './history-queries';
import { MonthPickerOption } from './month-picker-option';
import { selectMonth, useSelectedMonth } from './selected-month-store';

/** Gives the grid of years the same height as the grid of months. */
const MIN_YEAR_COUNT = 12;

export default function MonthPickerScreen() {
  const controller = useSheetController();
  const today = useToday();
  const { lastMonth } = useJournalMonths();
  const [year, setYear] = useState(getYear(useSelectedMonth()));
  const [isYearGridVisible, setIsYearGridVisible] = useState(false);

  function submitMonth(month: YearMonth): void {
    selectMonth(month);
    controller.close();
  }

  function selectYear(selectedYear: number): void {
    setYear(selectedYear);
    setIsYearGridVisible(false);
  }

  return (
    <Sheet
      controller={controller}
      title="Go to"
      headerActions={
        <Button
          label="This month"
          variant="plain"
          isCompact
          onPress={() => submitMonth(getYearMonth(today))}
        />
      }
    >
      <View style={styles.yearRow}>
        <IconButton icon="chevronLeft" label="Previous year" onPress={() => selectYear(year - 1)} />
        <Button
          label={String(year)}
          aria-label={`${year}, choose a year`}
          aria-expanded={isYearGridVisible}
          icon="calendar"
          variant="secondary"
          isCompact
          onPress={() => setIsYearGridVisible(!isYearGridVisible)}
        />
        <IconButton
          icon="chevronRight"
          label="Next year"
          disabled={year >= getYear(lastMonth)}
          onPress={() => selectYear(year + 1)}
        />
      </View>
      {isYearGridVisible ? (
        <YearGrid selectedYear={year} onSelect={selectYear} />
      ) : (
        <MonthGrid year={year} onSelect={submitMonth} />
      )}
    </Sheet>
  );
}

function MonthGrid({ year, onSelect }: { year: number; onSelect: (month: YearMonth) => void }) {
  const locale = useDeviceLocale();
  const selectedMonth = useSelectedMonth();
  const { lastMonth } = useJournalMonths();
  const { data: dayCounts } = useActiveDayCounts(year);
  const months = Array.from({ length: 12 }, (_, index) => fromMonthIndex(year * 12 + index));
  return (
    <View role="radiogroup" aria-label="Month" style={styles.grid}>
      {months.map((month) => (
        <MonthPickerOption
          key={month}
          aria-label={formatDate(getMonthStart(month), 'monthYear', locale)}
          label={formatDate(getMonthStart(month), 'shortMonth', locale)}
          caption={dayCounts?.[month] ? formatCount(dayCounts[month], 'day') : undefined}
          isSelected={month === selectedMonth}
          disabled={month > lastMonth}
          onPress={() => onSelect(month)}
        />
      ))}
    </View>
  );
}

function YearGrid({
  selectedYear,
  onSelect,
}: {
  selectedYear: number;
  onSelect: (year: number) => void;
}) {
  const { firstMonth, lastMonth } = useJournalMonths();
  const length = Math.max(getYear(lastMonth) - getYear(firstMonth) + 1, MIN_YEAR_COUNT);
  const years = Array.from({ length }, (_, index) => getYear(lastMonth) - index);
  return (
    <View role="radiogroup" aria-label="Year" style={styles.grid}>
      {years.map((year) => (
        <MonthPickerOption
          key={year}
          label={String(year)}
          isSelected={year === selectedYear}
          onPress={() => onSelect(year)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
});
