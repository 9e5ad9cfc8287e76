import { sizes, spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { useToday } from '../../../shared/dates/today-store';
import { formatCount } from '../../../shared/text/format-count';
import { useBoxDay } from '../../cards/storage/card-queries';
import { sortMembers } from '../box-members';
import { describeMembers } from '../box-messages';
import type { Box } from '../box-repository';
import { buildBoxHref } from '../box-routes';
import { MemberMoodAvatar } from '../member-mood-avatar';

export function BoxListItem({ box }: { box: Box }) {
  const { data: day } = useBoxDay(box.id, useToday());
  const cardCount = day ? day.personalCards.length + day.sharedCards.length : 0;
  const activityText =
    cardCount === 0 ? 'Nothing yet today' : `${formatCount(cardCount, 'card')} today`;
  const membersText = describeMembers(box);

  return (
    <Touchable
      aria-label={`${box.name}, ${membersText}, ${activityText}`}
      onPress={() => router.navigate(buildBoxHref(box.id))}
    >
      <Panel style={styles.panel}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="overline" color={cardCount === 0 ? 'textSecondary' : 'accent'}>
              {activityText}
            </Text>
            <Text variant="heading">{box.name}</Text>
            <Text variant="label" color="textSecondary" numberOfLines={2}>
              {membersText}
            </Text>
          </View>
          <Icon name="chevronRight" size={20} color="textSecondary" />
        </View>
        <View style={styles.avatars}>
          {sortMembers(box).map((member) => (
            <MemberMoodAvatar key={member.userId} member={member} day={day} size={31} />
          ))}
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1, gap: spacing.xxs },
  avatars: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gridGap },
});
