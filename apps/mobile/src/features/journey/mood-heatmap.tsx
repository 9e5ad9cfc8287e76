import { moodColors, spacing } from '@dayleaf/tokens';
import { MOOD_LEVELS, type MoodLevel } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../shared/components/text';
import { formatDate } from '../../shared/dates/date-format';
import type { LocalDate } from '../../shared/dates/local-date';
import { getDayOfMonth, getMonthStart, getYearMonth } from '../../shared/dates/year-month';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatCount } from '../../shared/text/format-count';
import { useTheme } from '../../shared/theme/theme';
import { MoodFace } from '../cards/mood/mood-face';
import { MOOD_LABELS } from '../cards/mood/mood-labels';
import { ChartPanel } from './chart/chart-panel';
import type { DailyMood } from './journey-repository';
import { roundMoodLevel } from './journey-statistics';

const LABEL_WIDTH = 18;
const COLUMN_WIDTH = 10;
const ROW_HEIGHT = 19;
const VIEW_BOX_WIDTH = 31 * COLUMN_WIDTH;
/** One leaf-shaped cell, relative to its top left corner. */
const CELL_PATH = 'm1 2h4.5q4 0 4 4v11h-4.5q-4 0 -4 -4z';

interface MoodHeatmapProps {
  dates: LocalDate[];
  moods: DailyMood[];
  activeDayCount: number;
}

/** One row for each month of `dates`, and one cell for each day. */
export function MoodHeatmap({ dates, moods, activeDayCount }: MoodHeatmapProps) {
  const { colors } = useTheme();
  const locale = useDeviceLocale();
  const months = [...new Set(dates.map(getYearMonth))];
  const height = months.length * ROW_HEIGHT;
  const levelsByDate = new Map(moods.map((day) => [day.date, roundMoodLevel(day.meanLevel)]));

  function listDatesWithLevel(level: MoodLevel | undefined): LocalDate[] {
    return dates.filter((date) => levelsByDate.get(date) === level);
  }

  function buildCellPath(date: LocalDate): string {
    const x = (getDayOfMonth(date) - 1) * COLUMN_WIDTH;
    return `M${x} ${months.indexOf(getYearMonth(date)) * ROW_HEIGHT}${CELL_PATH}`;
  }

  const groups = MOOD_LEVELS.map((level) => ({ level, levelDates: listDatesWithLevel(level) }));
  const summaries = groups.map(
    ({ level, levelDates }) => `${MOOD_LABELS[level]} on ${formatCount(levelDates.length, 'day')}`,
  );

  return (
    <ChartPanel title="Your year in moods">
      <Text variant="heading" style={styles.headline}>
        {formatCount(activeDayCount, 'day')} kept
      </Text>
      <View accessible role="img" aria-label={`Your year in moods: ${summaries.join(', ')}`}>
        <View style={styles.grid}>
          <View>
            {months.map((month) => (
              <Text
                key={month}
                variant="overline"
                color="textSecondary"
                allowFontScaling={false}
                style={styles.monthLabel}
              >
                {formatDate(getMonthStart(month), 'monthInitial', locale)}
              </Text>
            ))}
          </View>
          <View style={styles.cells}>
            <Svg
              width="100%"
              height={height}
              viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}
              preserveAspectRatio="none"
            >
              <Path
                d={listDatesWithLevel(undefined).map(buildCellPath).join('')}
                fill={colors.surfaceMuted}
              />
              {groups.map(({ level, levelDates }) => (
                <Path
                  key={level}
                  d={levelDates.map(buildCellPath).join('')}
                  fill={moodColors[level]}
                />
              ))}
            </Svg>
          </View>
        </View>
        <View style={styles.legend}>
          {groups.map(({ level, levelDates }) => (
            <View key={level} style={styles.legendItem}>
              <MoodFace level={level} size={20} />
              <Text variant="caption" color="textSecondary">
                {levelDates.length}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: spacing.xxs, marginBottom: spacing.xs },
  grid: { flexDirection: 'row' },
  monthLabel: { minWidth: LABEL_WIDTH, lineHeight: ROW_HEIGHT },
  cells: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: spacing.xxs,
    marginTop: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
