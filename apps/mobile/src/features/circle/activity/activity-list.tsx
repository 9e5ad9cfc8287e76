import { spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../infrastructure/session/session-hooks';
import { Avatar } from '../../../shared/components/avatar';
import { Button } from '../../../shared/components/button';
import { ListGroup } from '../../../shared/components/list-group';
import { ListRow } from '../../../shared/components/list-row';
import { SectionTitle } from '../../../shared/components/section-title';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { formatTimestamp } from '../circle-format';
import type { Activity } from '../circle-types';
import { openSharedDay } from '../day-key';
import { useMarkActivitiesSeen } from './activity-queries';
import { summarizeActivities } from './activity-summary';

/** Further rows appear as these are opened, so the feed is never far below. */
const MAX_ROW_COUNT = 3;

function openActivity({ ownerId, date }: Activity): void {
  if (ownerId !== null && date !== null) openSharedDay({ ownerId, date });
  else router.setParams({ segment: 'friends' });
}

/** Rows that lead to unseen activity. A row disappears once its target has been opened. */
export function ActivityList({ activities }: { activities: readonly Activity[] }) {
  const userId = useAccount()?.id;
  const today = useToday();
  const locale = useDeviceLocale();
  const { mutate: markSeen } = useMarkActivitiesSeen();
  if (activities.length === 0) return null;
  const summaries = summarizeActivities(activities, { userId, today, locale });

  return (
    <View>
      <View style={styles.header}>
        <SectionTitle>New for you</SectionTitle>
        <Button
          label="Clear"
          variant="plain"
          isCompact
          onPress={() => markSeen(activities.map(({ id }) => id))}
          style={styles.clearButton}
        />
      </View>
      <ListGroup>
        {summaries.slice(0, MAX_ROW_COUNT).map(({ actorNames, action, latest }) => (
          <ListRow
            key={latest.id}
            title={actorNames}
            titleSuffix={action}
            subtitle={formatTimestamp(latest.createdAt, today, locale)}
            leading={
              <Avatar userId={latest.actor.id} displayName={latest.actor.displayName} size={36} />
            }
            onPress={() => openActivity(latest)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  clearButton: { marginRight: -spacing.sm },
});
