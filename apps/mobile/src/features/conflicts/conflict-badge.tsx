import { radii, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { View } from 'react-native';

import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { createStyleHook } from '../../shared/theme/theme';

const LABELED_BADGE_INSET = 28;

/** The height that `card` leaves free below its content, or 0 if it has no room for a label. */
export function getConflictBadgeInset({ type, w, h }: Card): number {
  const hasLabel = h > 1 || (w > 1 && type === 'note');
  return hasLabel ? LABELED_BADGE_INSET : 0;
}

export function ConflictBadge({ hasLabel }: { hasLabel: boolean }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, hasLabel ? styles.labeledBadge : styles.cornerBadge]}>
      <Icon name="conflict" size={hasLabel ? 14 : 12} color="highlightText" />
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
  // Extends into the gap between cards, so that it covers no content.
  cornerBadge: { top: -6, right: -6 },
}));
