import { radii, spacing, staticColors } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { formatCount } from '../../../shared/text/format-count';
import { usePendingUploadCount } from '../../media/media-queries';

/** The number of `mediaIds` that are not backed up yet, if there are any. */
export function UploadBadge({ mediaIds, isCompact }: { mediaIds: string[]; isCompact: boolean }) {
  const count = usePendingUploadCount(mediaIds);
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(count, 'photo')} waiting to back up`}
      style={styles.badge}
    >
      <Icon name="cloudUpload" size={16} tintColor={staticColors.white} />
      <Text variant="captionStrong" style={styles.text}>
        {isCompact ? count : `${count} waiting`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: staticColors.photoScrim,
  },
  text: { color: staticColors.white },
});
