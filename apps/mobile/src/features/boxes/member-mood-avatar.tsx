import { radii } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Avatar } from '../../shared/components/avatar';
import { createStyleHook } from '../../shared/theme/theme';
import { MoodFace } from '../cards/mood/mood-face';
import type { BoxDay } from '../cards/storage/box-card-repository';
import { findPersonalCard } from './box-members';
import type { BoxMember } from './box-repository';

const FACE_SIZE_RATIO = 0.52;

interface MemberMoodAvatarProps {
  member: BoxMember;
  day: BoxDay | undefined;
  size: number;
}

/** A member's avatar, with their mood of `day` as a badge. */
export function MemberMoodAvatar({ member, day, size }: MemberMoodAvatarProps) {
  const styles = useStyles();
  const card = findPersonalCard(day, member.userId, 'mood');
  return (
    <View>
      <Avatar userId={member.userId} displayName={member.displayName} size={size} />
      {card?.type === 'mood' && (
        <View style={styles.badge}>
          <MoodFace level={card.payload.level} size={Math.round(size * FACE_SIZE_RATIO)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 1.5,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
