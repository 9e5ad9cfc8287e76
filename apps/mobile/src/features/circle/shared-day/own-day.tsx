import { radii, spacing } from '@dayleaf/tokens';
import type { ApiSchemas } from '@dayleaf/types';
import { View } from 'react-native';

import { Avatar } from '../../../shared/components/avatar';
import { IconButton } from '../../../shared/components/icon-button';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { Screen } from '../../../shared/components/screen';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { SectionTitle } from '../../../shared/components/section-title';
import { Text } from '../../../shared/components/text';
import { useToday } from '../../../shared/dates/today-store';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { openDay } from '../../../shared/navigation/open-day';
import { createStyleHook } from '../../../shared/theme/theme';
import { QueryFallback, StaleDataBanner } from '../../server-query/query-fallback';
import { formatDayName } from '../circle-format';
import { OwnDaySkeleton } from '../circle-skeletons';
import type { DayKey } from '../circle-types';
import { ThreadLayout } from '../comments/thread-layout';
import { describeAudience } from '../sharing/sharing-draft';
import { useOwnDay } from './shared-day-queries';

function Audience({ audience, reactions }: ApiSchemas['OwnDayResponse']) {
  const styles = useStyles();
  const emojisByUserId = new Map(reactions.map(({ user, emoji }) => [user.id, emoji]));
  return (
    <View style={styles.section}>
      <SectionTitle>{describeAudience(audience.length)}</SectionTitle>
      <View style={styles.members}>
        {audience.map(({ id, displayName }) => (
          <View key={id} accessible style={styles.member}>
            <Avatar userId={id} displayName={displayName} size={28} />
            <Text variant="labelStrong" numberOfLines={1} style={styles.name}>
              {displayName}
            </Text>
            {emojisByUserId.has(id) && <Text>{emojisByUserId.get(id)}</Text>}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Who can see one of the user's days, how they reacted and what they wrote. */
export function OwnDay({ day }: { day: DayKey }) {
  const dayName = formatDayName(day.date, useToday(), useDeviceLocale());
  const query = useOwnDay(day.date);
  return (
    <Screen>
      <NavigationHeader
        title={`Your ${dayName}`}
        trailing={
          <IconButton icon="dashboard" label="Open this day" onPress={() => openDay(day.date)} />
        }
      />
      {query.data ? (
        <ThreadLayout day={day} comments={query.data.comments}>
          <StaleDataBanner query={query} />
          <Audience {...query.data} />
        </ThreadLayout>
      ) : (
        <ScreenScrollView>
          <QueryFallback query={query} skeleton={<OwnDaySkeleton />} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: spacing.sm, paddingVertical: spacing.xs },
  members: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  member: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
