import { radii, sizes, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  /** When defined, the chip is one option of a single-choice group. */
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchArea}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text variant={isSelected ? 'labelStrong' : 'label'} color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchArea: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
