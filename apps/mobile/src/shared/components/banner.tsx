import { radii, sizes } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_COLORS, type Severity } from '../feedback/severity';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  severity: Severity;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** An inline message that stays while its condition holds. */
export function Banner({ severity, icon, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = SEVERITY_COLORS[severity];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="labelStrong" color={foreground} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
