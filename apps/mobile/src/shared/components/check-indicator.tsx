import { radii } from '@dayleaf/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { Icon } from './icon';

interface CheckIndicatorProps {
  isChecked: boolean;
  size?: number;
}

/** The round mark of a checkbox. The control that contains it supplies the role and label. */
export function CheckIndicator({ isChecked, size = 22 }: CheckIndicatorProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checkedCircle, { width: size, height: size }]}>
      {isChecked && <Icon name="check" size={size - 6} color="onAccent" />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
