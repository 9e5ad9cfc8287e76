import { radii, sizes, spacing } from '@dayleaf/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { FieldError } from './field-error';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
}

/** A filled input with its error below it. */
export function TextField({ icon, trailing, error, ...props }: TextFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          trailing !== undefined && styles.fieldWithTrailing,
          error !== undefined && styles.invalidField,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="accent" />}
        <TextInput style={styles.input} {...props} />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.xxs },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surfaceInput,
  },
  fieldWithTrailing: { paddingRight: spacing.xxs },
  invalidField: { borderColor: colors.danger },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
}));
