import { chartColors } from '@dayleaf/tokens';

import { calculateMean } from '../../shared/collections/statistics';
import type { LocalDate } from '../../shared/dates/local-date';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatCount } from '../../shared/text/format-count';
import { useTheme } from '../../shared/theme/theme';
import { MoodFace } from '../cards/mood/mood-face';
import { MOOD_LABELS } from '../cards/mood/mood-labels';
import { EmptyChart } from './chart/chart-panel';
import type { ValueAxis } from './chart/chart-plot';
import { DailyChart } from './chart/daily-chart';
import type { DailyMood } from './journey-repository';
import { formatMeanLevel, roundMoodLevel } from './journey-statistics';

const TITLE = 'Mood';
const AXIS: ValueAxis = {
  minValue: 1,
  maxValue: 5,
  renderTick: (value) => <MoodFace level={roundMoodLevel(value)} size={18} />,
};

export function MoodChart({ dates, moods }: { dates: LocalDate[]; moods: DailyMood[] }) {
  const { scheme } = useTheme();
  const { languageTag } = useDeviceLocale();
  if (moods.length === 0) {
    return (
      <EmptyChart title={TITLE} icon="mood" message="Add a mood to see how your days have felt." />
    );
  }

  function formatMood(value: number): string {
    return `${MOOD_LABELS[roundMoodLevel(value)]} · ${formatMeanLevel(value, languageTag)}`;
  }

  const meanLevel = calculateMean(moods.map((day) => day.meanLevel));
  const level = roundMoodLevel(meanLevel);
  return (
    <DailyChart
      title={TITLE}
      headline={`${MOOD_LABELS[level]} on average`}
      accessory={<MoodFace level={level} size={34} />}
      summary={`Mood chart: an average of ${formatMeanLevel(meanLevel, languageTag)} out of 5 over ${formatCount(moods.length, 'day')}`}
      dates={dates}
      valuesByDate={new Map(moods.map((day) => [day.date, day.meanLevel]))}
      formatValue={formatMood}
      axis={AXIS}
      kind="line"
      color={chartColors[scheme].mood}
    />
  );
}
