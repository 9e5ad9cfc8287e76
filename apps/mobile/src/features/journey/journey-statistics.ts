import { MOOD_LEVELS, type MoodLevel } from '@dayleaf/types';

import { groupItems } from '../../shared/collections/group-items';
import { calculateSum } from '../../shared/collections/statistics';
import { clamp } from '../../shared/math/clamp';
import type { DailySpending } from './journey-repository';

interface CurrencySpending {
  currency: string;
  totalHundredths: number;
  days: DailySpending[];
}

export function roundMoodLevel(meanLevel: number): MoodLevel {
  return MOOD_LEVELS.find((level) => meanLevel < level + 0.5) ?? 5;
}

export function formatMeanLevel(meanLevel: number, languageTag: string): string {
  return meanLevel.toLocaleString(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}

/** Returns 0 only if no item is done, and 100 only if all are. */
export function calculateCompletionPercent(doneCount: number, itemCount: number): number {
  if (doneCount === 0) return 0;
  if (doneCount === itemCount) return 100;
  return clamp(Math.round((100 * doneCount) / itemCount), 1, 99);
}

/** Amounts in different currencies are not comparable, so the one used on most days is first. */
export function groupByCurrency(spending: readonly DailySpending[]): CurrencySpending[] {
  return [...groupItems(spending, (day) => day.currency)]
    .map(([currency, days]) => ({
      currency,
      days,
      totalHundredths: calculateSum(days.map((day) => day.hundredths)),
    }))
    .sort((first, second) => second.days.length - first.days.length);
}
