import { router } from 'expo-router';

import type { LocalDate } from '../../../shared/dates/local-date';

export function openCardPicker(date: LocalDate): void {
  router.navigate({ pathname: '/card-picker', params: { date } });
}
