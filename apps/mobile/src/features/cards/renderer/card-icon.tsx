import { radii } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import type { IconName } from '../../../shared/components/icon-symbols';
import { createStyleHook } from '../../../shared/theme/theme';

/** An icon on a neutral circle, which suits every card color. */
export function CardIcon({ icon, size }: { icon: IconName; size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
