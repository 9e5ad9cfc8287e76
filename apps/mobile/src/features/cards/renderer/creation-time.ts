import type { Card } from '@dayleaf/types';

import { DEFAULT_ROW_TIMESTAMP } from '../../../infrastructure/journal/row-change';
import { formatTime } from '../../../shared/dates/date-format';
import type { DeviceLocale } from '../../../shared/locale/device-locale';

/** Null for a friend's card, which the server sends without `createdAt`. */
export function formatCreationTime(
  { createdAt }: Pick<Card, 'createdAt'>,
  locale: DeviceLocale,
): string | null {
  return createdAt === DEFAULT_ROW_TIMESTAMP ? null : formatTime(createdAt, locale);
}
