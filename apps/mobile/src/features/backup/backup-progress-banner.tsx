import { radii, spacing } from '@dayleaf/tokens';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../shared/components/text';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { useBackupProgress } from './backup-queries';

export function BackupProgressBanner() {
  const styles = useStyles();
  const { colors } = useTheme();
  const progress = useBackupProgress();
  if (!progress) return null;
  const { label, detail, fraction = 0 } = progress;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={detail}
      style={styles.banner}
    >
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label" color="accent" style={styles.label}>
        {label}
      </Text>
      <Text variant="labelStrong" color="accent">
        {detail}
      </Text>
      <View style={[styles.bar, { transform: [{ scaleX: fraction }] }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.accentSubtle,
  },
  label: { flex: 1, paddingVertical: spacing.xs },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
}));
