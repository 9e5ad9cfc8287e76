import { sizes, spacing } from '@dayleaf/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../shared/components/icon-button';
import { MaxFontScaleContext, Text } from '../../../shared/components/text';
import { formatDate } from '../../../shared/dates/date-format';
import type { LocalDate } from '../../../shared/dates/local-date';
import { useDeviceLocale, type DeviceLocale } from '../../../shared/locale/device-locale';
import { clamp } from '../../../shared/math/clamp';
import { ChartPanel } from './chart-panel';
import { ChartPlot, type ValueAxis } from './chart-plot';
import type { SeriesStyle } from './series-paths';

interface DailyChartProps extends SeriesStyle {
  title: string;
  headline: string;
  accessory: ReactNode;
  /** Replaces the plot for screen readers. */
  summary: string;
  /** Consecutive days that end today. */
  dates: readonly LocalDate[];
  valuesByDate: ReadonlyMap<LocalDate, number>;
  formatValue: (value: number) => string;
  axis: ValueAxis;
  footer?: ReactNode;
}

function listDateLabels(dates: readonly LocalDate[], locale: DeviceLocale): string[] {
  const labeledDates = dates.filter(
    (_, index) => index === 0 || index === Math.floor(dates.length / 2),
  );
  return [...labeledDates.map((date) => formatDate(date, 'dayShortMonth', locale)), 'Today'];
}

/** Touching the plot replaces the headline with the value of one day. */
export function DailyChart({
  title,
  headline,
  accessory,
  summary,
  dates,
  valuesByDate,
  formatValue,
  footer,
  ...plotProps
}: DailyChartProps) {
  const locale = useDeviceLocale();
  const [touchedDate, setTouchedDate] = useState<LocalDate>();
  const selectedDate = dates.find((date) => date === touchedDate);
  const selectedIndex = selectedDate ? dates.indexOf(selectedDate) : null;
  const series = dates.map((date) => valuesByDate.get(date) ?? null);

  function selectIndex(dayIndex: number): void {
    setTouchedDate(dates[clamp(dayIndex, 0, dates.length - 1)]);
  }

  function formatDay(date: LocalDate): string {
    const value = valuesByDate.get(date);
    return value === undefined ? 'No entry' : formatValue(value);
  }

  return (
    <ChartPanel
      title={
        selectedDate ? `${title} · ${formatDate(selectedDate, 'dayShortMonthYear', locale)}` : title
      }
    >
      <MaxFontScaleContext value={1.25}>
        <View style={[styles.headlineRow, selectedIndex === null && styles.wrappingRow]}>
          <Text
            aria-live="polite"
            variant="heading"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.headline}
          >
            {selectedDate ? formatDay(selectedDate) : headline}
          </Text>
          {selectedIndex === null ? (
            accessory
          ) : (
            <View style={styles.selectionButtons}>
              <IconButton
                icon="chevronLeft"
                label="Previous day"
                iconSize={20}
                disabled={selectedIndex === 0}
                onPress={() => selectIndex(selectedIndex - 1)}
              />
              <IconButton
                icon="chevronRight"
                label="Next day"
                iconSize={20}
                disabled={selectedIndex === dates.length - 1}
                onPress={() => selectIndex(selectedIndex + 1)}
              />
              <IconButton
                icon="close"
                label="Show all days"
                iconSize={18}
                onPress={() => setTouchedDate(undefined)}
              />
            </View>
          )}
        </View>
        <View accessible role="img" aria-label={summary}>
          <ChartPlot
            {...plotProps}
            series={series}
            dateLabels={listDateLabels(dates, locale)}
            selectedIndex={selectedIndex}
            onSelectIndex={selectIndex}
          />
        </View>
      </MaxFontScaleContext>
      {footer}
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  headlineRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xxs,
    marginBottom: 2,
  },
  // With a selected day, wrapping would move the plot under the finger.
  wrappingRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: 5,
  },
  headline: { flexGrow: 1, flexShrink: 1 },
  selectionButtons: { flexDirection: 'row', marginRight: -spacing.sm },
});
