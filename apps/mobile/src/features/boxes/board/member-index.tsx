import { sizes, spacing } from '@dayleaf/tokens';
import { ScrollView, StyleSheet } from 'react-native';

import { Panel } from '../../../shared/components/panel';
import { Touchable } from '../../../shared/components/touchable';
import type { BoxDay } from '../../cards/storage/box-card-repository';
import { sortMembers } from '../box-members';
import type { Box } from '../box-repository';
import { MemberMoodAvatar } from '../member-mood-avatar';

interface MemberIndexProps {
  box: Box;
  day: BoxDay;
  onSelect: (columnIndex: number) => void;
}

/** Every member's mood in one row, for a box whose columns do not all fit on the screen. */
export function MemberIndex({ box, day, onSelect }: MemberIndexProps) {
  return (
    <Panel style={styles.panel}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {sortMembers(box).map((member, index) => (
          <Touchable
            key={member.userId}
            aria-label={
              member.userId === box.accountId
                ? 'Show your cards'
                : `Show ${member.displayName}’s cards`
            }
            onPress={() => onSelect(index)}
            style={styles.button}
          >
            <MemberMoodAvatar member={member} day={day} size={30} />
          </Touchable>
        ))}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginVertical: spacing.xxs },
  row: { flexGrow: 1, justifyContent: 'space-evenly' },
  button: {
    width: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
