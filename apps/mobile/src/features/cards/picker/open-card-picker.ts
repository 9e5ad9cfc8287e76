import { router } from 'expo-router';

import type { LocalDate } from '../../../shared/dates/local-date';

/** With `boxId`, the new card is one of that box's shared cards. */
export function openCardPicker(date: LocalDate, boxId?: string): void {
  router.navigate({ pathname: '/card-picker', params: { date, ...(boxId && { boxId }) } });
}
