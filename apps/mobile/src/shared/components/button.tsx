import { radii, sizes, spacing, type ColorName } from '@dayleaf/tokens';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSubtle', foreground: 'accent' },
  neutral: { background: 'surfaceMuted', foreground: 'textPrimary' },
  danger: { background: 'dangerSubtle', foreground: 'danger' },
  plain: { foreground: 'accent' },
};

/** Replaces the disabled opacity, at which the primary variant's label is illegible. */
const DISABLED_PRIMARY_COLORS = { background: 'border', foreground: 'textSecondary' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A smaller pill, for headers and rows. */
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isDisabledPrimary = props.disabled && variant === 'primary';
  const { background, foreground } = isDisabledPrimary
    ? DISABLED_PRIMARY_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabledPrimary && styles.opaque,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.full },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
});
