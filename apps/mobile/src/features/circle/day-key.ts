import { localDateSchema } from '@dayleaf/types';
import { router } from 'expo-router';
import { z } from 'zod/v3';

import type { LocalDate } from '../../shared/dates/local-date';
import type { DayKey } from './circle-types';

export const dayKeySchema = z.object({ ownerId: z.string().uuid(), date: localDateSchema });

/** The path parameters of the `/circle/days` endpoints. */
export function buildDayPath({ ownerId, date }: DayKey): { owner_id: string; date: LocalDate } {
  return { owner_id: ownerId, date };
}

export function openSharedDay({ ownerId, date }: DayKey): void {
  router.navigate({ pathname: '/shared-day', params: { ownerId, date } });
}
