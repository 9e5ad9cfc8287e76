import { radii, sizes, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { useAccount } from '../../../infrastructure/session/session-hooks';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/feedback/haptics';
import { createStyleHook } from '../../../shared/theme/theme';
import type { DayKey, Reaction } from '../circle-types';
import { useSetReaction } from './reaction-queries';

export const REACTION_OPTIONS: readonly { emoji: Reaction['emoji']; label: string }[] = [
  { emoji: '❤️', label: 'Love' },
  { emoji: '😂', label: 'Laugh' },
  { emoji: '😮', label: 'Wow' },
  { emoji: '😢', label: 'Sad' },
  { emoji: '👏', label: 'Applause' },
  { emoji: '🤗', label: 'Hug' },
];

export function ReactionPicker({
  day,
  reactions,
}: {
  day: DayKey;
  reactions: readonly Reaction[];
}) {
  const styles = useStyles();
  const userId = useAccount()?.id;
  const { mutate: setReaction, isPending, variables: pendingEmoji } = useSetReaction(day);
  const savedEmoji = reactions.find(({ user }) => user.id === userId)?.emoji;
  const selectedEmoji = isPending ? pendingEmoji : savedEmoji;

  function toggleReaction(emoji: Reaction['emoji']): void {
    playHaptic('selection');
    setReaction(emoji === selectedEmoji ? null : emoji);
  }

  return (
    <View role="radiogroup" aria-label="Your reaction" style={styles.row}>
      {REACTION_OPTIONS.map(({ emoji, label }) => (
        <Touchable
          key={emoji}
          role="radio"
          aria-label={label}
          aria-checked={emoji === selectedEmoji}
          onPress={() => toggleReaction(emoji)}
          style={[styles.option, emoji === selectedEmoji && styles.selectedOption]}
        >
          <Text variant="keypad" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xxs },
  option: {
    flex: 1,
    maxWidth: sizes.control + spacing.xxs,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
}));
