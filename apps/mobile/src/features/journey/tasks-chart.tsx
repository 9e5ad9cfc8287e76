import { chartColors } from '@dayleaf/tokens';

import { calculateSum } from '../../shared/collections/statistics';
import { Text } from '../../shared/components/text';
import type { LocalDate } from '../../shared/dates/local-date';
import { formatCount } from '../../shared/text/format-count';
import { useTheme } from '../../shared/theme/theme';
import { EmptyChart } from './chart/chart-panel';
import type { ValueAxis } from './chart/chart-plot';
import { DailyChart } from './chart/daily-chart';
import type { DailyTasks } from './journey-repository';
import { calculateCompletionPercent } from './journey-statistics';

const TITLE = 'Tasks done';
const AXIS: ValueAxis = { minValue: 0, maxValue: 100, renderTick: formatPercent };

function formatPercent(percent: number): string {
  return `${percent}%`;
}

export function TasksChart({ dates, tasks }: { dates: LocalDate[]; tasks: DailyTasks[] }) {
  const { scheme } = useTheme();
  if (tasks.length === 0) {
    return (
      <EmptyChart
        title={TITLE}
        icon="checklist"
        message="Add a checklist to see what you get done."
      />
    );
  }

  const doneCount = calculateSum(tasks.map((day) => day.doneCount));
  const itemCount = calculateSum(tasks.map((day) => day.itemCount));
  const countLabel = `${doneCount.toLocaleString()} of ${itemCount.toLocaleString()}`;
  return (
    <DailyChart
      title={TITLE}
      headline={formatPercent(calculateCompletionPercent(doneCount, itemCount))}
      accessory={
        <Text variant="label" color="textSecondary">
          {countLabel}
        </Text>
      }
      summary={`Tasks chart: ${countLabel} done over ${formatCount(tasks.length, 'day')}`}
      dates={dates}
      valuesByDate={
        new Map(
          tasks.map((day) => [day.date, calculateCompletionPercent(day.doneCount, day.itemCount)]),
        )
      }
      formatValue={formatPercent}
      axis={AXIS}
      kind="bars"
      color={chartColors[scheme].tasks}
    />
  );
}
