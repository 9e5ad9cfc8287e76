import { radii, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { createStyleHook } from '../../shared/theme/theme';

/** The height that a card leaves free below its content for a badge with a label. */
export const CONFLICT_BADGE_INSET = 28;

export function ConflictBadge({ hasLabel }: { hasLabel: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, hasLabel ? styles.labeledBadge : styles.cornerBadge]}>
      <Icon name="conflict" size={14} color="highlightText" />
      {hasLabel && (
        <Text variant="captionStrong" color="highlightText" allowFontScaling={false}>
          Two versions
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  labeledBadge: { left: 10, bottom: spacing.xs, paddingHorizontal: spacing.xs },
  cornerBadge: { right: spacing.xxs, bottom: spacing.xxs },
}));
