import { radii, sizes, spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { useTheme } from '../../shared/theme/theme';
import { showStreakExplanation } from './streak-explanation';
import { useStreak } from './streak-queries';

export function StreakBadge() {
  const { colors } = useTheme();
  const { data: streak } = useStreak();
  if (streak === undefined) return null;
  const isActive = streak > 0;
  const color = isActive ? 'highlightText' : 'textSecondary';
  return (
    <Touchable
      aria-label={`${streak} day streak`}
      onPress={showStreakExplanation}
      style={styles.touchArea}
    >
      <View
        style={[
          styles.badge,
          { backgroundColor: isActive ? colors.highlightSubtle : colors.surfaceMuted },
        ]}
      >
        <Icon name="flame" size={17} color={color} isFilled={isActive} />
        <Text variant="bodyStrong" color={color}>
          {streak}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
  },
  badge: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
});
