import { radii } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { SEVERITY_COLORS, type Severity } from '../feedback/severity';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';

interface IconBadgeProps {
  icon: IconName;
  severity?: Severity;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, severity = 'info', size = 40 }: IconBadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = SEVERITY_COLORS[severity];
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
