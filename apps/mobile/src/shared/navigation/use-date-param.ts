import { localDateSchema } from '@dayleaf/types';
import { useLocalSearchParams } from 'expo-router';

import type { LocalDate } from '../dates/local-date';
import { useToday } from '../dates/today-store';

/** The route's `date` parameter, or today if it is missing or invalid. */
export function useDateParam(): LocalDate {
  const today = useToday();
  return localDateSchema.safeParse(useLocalSearchParams().date).data ?? today;
}
