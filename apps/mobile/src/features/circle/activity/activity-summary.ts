import { groupItems } from '../../../shared/collections/group-items';
import type { LocalDate } from '../../../shared/dates/local-date';
import type { DeviceLocale } from '../../../shared/locale/device-locale';
import { formatDayName, formatNames } from '../circle-format';
import type { Activity } from '../circle-types';

interface ActivitySummary {
  actorNames: string;
  action: string;
  latest: Activity;
}

function describeAction(
  { type, ownerId }: Activity,
  userId: string | undefined,
  dayName: string,
): string {
  switch (type) {
    case 'inviteAccepted':
      return 'joined your circle';
    case 'dayShared':
      return `shared ${dayName}`;
    case 'reaction':
      return `reacted to your ${dayName}`;
    case 'comment':
      return ownerId === userId ? `commented on your ${dayName}` : `also commented on ${dayName}`;
  }
}

/** Combines the activities of one type on one day into a sentence. `activities` is newest first. */
export function summarizeActivities(
  activities: readonly Activity[],
  { userId, today, locale }: { userId: string | undefined; today: LocalDate; locale: DeviceLocale },
): ActivitySummary[] {
  const groups = groupItems(activities, ({ type, ownerId, date }) => [type, ownerId, date].join());
  return [...groups.values()].flatMap((group) => {
    const [latest] = group;
    if (!latest) return [];
    const namesById = new Map(group.map(({ actor }) => [actor.id, actor.displayName]));
    const dayName = latest.date === null ? '' : formatDayName(latest.date, today, locale);
    const action = describeAction(latest, userId, dayName);
    return { latest, actorNames: formatNames([...namesById.values()]), action };
  });
}
