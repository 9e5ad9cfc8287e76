import type { MoodLevel } from '@dayleaf/types';

export const MOOD_LABELS: Record<MoodLevel, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};
