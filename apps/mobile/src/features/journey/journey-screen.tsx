import { sizes, spacing } from '@dayleaf/tokens';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LargeHeader } from '../../shared/components/large-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { SegmentedControl } from '../../shared/components/segmented-control';
import { Text } from '../../shared/components/text';
import { listDates } from '../../shared/dates/local-date';
import { useBestStreak, useStreak } from '../streak/streak-queries';
import { isDenseRange } from './chart/series-paths';
import { JourneyEmptyState } from './journey-empty-state';
import { useJourney } from './journey-queries';
import type { Journey } from './journey-repository';
import { MoodChart } from './mood-chart';
import { MoodHeatmap } from './mood-heatmap';
import { RoutineMoodList } from './routine-mood-list';
import { SpendingChart } from './spending-chart';
import { TasksChart } from './tasks-chart';

const DEFAULT_DAY_COUNT = 30;
const QUARTER_DAY_COUNT = 90;
const YEAR_DAY_COUNT = 365;
const RANGE_OPTIONS = [DEFAULT_DAY_COUNT, QUARTER_DAY_COUNT, YEAR_DAY_COUNT].map((value) => ({
  value,
  label: `${value} days`,
}));

export default function JourneyScreen() {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const isFocused = useIsFocused();
  const { data: journey } = useJourney(dayCount);
  const { data: streak = 0 } = useStreak();
  // Reads share one connection, so the other ranges are preloaded only after the visible one.
  const isEnabled = isFocused && journey !== undefined;
  useJourney(QUARTER_DAY_COUNT, { isEnabled });
  useJourney(YEAR_DAY_COUNT, { isEnabled });
  const { data: bestStreak = 0 } = useBestStreak({ isEnabled });

  return (
    <Screen>
      <LargeHeader
        overline={describeStreaks(streak, bestStreak) ?? `Last ${dayCount} days`}
        title="Journey"
      />
      <View style={styles.rangeControl}>
        <SegmentedControl
          label="Date range"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </View>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {journey &&
          (journey.activeDayCount > 0 ? (
            <JourneyCharts journey={journey} />
          ) : (
            <JourneyEmptyState />
          ))}
      </ScreenScrollView>
    </Screen>
  );
}

function describeStreaks(streak: number, bestStreak: number): string | null {
  if (streak === 0) return bestStreak > 0 ? `Best streak ${bestStreak}` : null;
  // `bestStreak` is read last, so it is lower than `streak` until that read completes.
  return bestStreak >= streak
    ? `${streak} day streak · Best ${bestStreak}`
    : `${streak} day streak`;
}

function JourneyCharts({ journey }: { journey: Journey }) {
  const { range, activeDayCount, moods, tasks, spending, routineMoods } = journey;
  const dates = listDates(range);
  const hasSeries = moods.length + tasks.length + spending.length > 0;
  return (
    <>
      <MoodChart dates={dates} moods={moods} />
      <TasksChart dates={dates} tasks={tasks} />
      <SpendingChart dates={dates} spending={spending} />
      {hasSeries && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {isDenseRange(dates.length) && 'Lines show the two-week average.\n'}
          Touch a chart to read a day.
        </Text>
      )}
      {dates.length === YEAR_DAY_COUNT && moods.length > 0 && (
        <MoodHeatmap dates={dates} moods={moods} activeDayCount={activeDayCount} />
      )}
      {routineMoods.length > 0 && <RoutineMoodList routineMoods={routineMoods} />}
    </>
  );
}

const styles = StyleSheet.create({
  rangeControl: { paddingHorizontal: sizes.screenMargin, paddingBottom: sizes.gridGap },
  content: { gap: sizes.gridGap },
  footnote: { paddingHorizontal: spacing.xxs, paddingBottom: spacing.xxs },
});
