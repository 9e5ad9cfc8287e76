import { textVariants, type TextVariant } from '@dayleaf/tokens';
import { use, type ComponentProps } from 'react';
import { Platform, TextInput as NativeTextInput } from 'react-native';

import { useTheme } from '../theme/theme';
import { MaxFontScaleContext } from './text';

// `maxLength` is omitted: it counts UTF-16 units and cuts pasted text without a message.
export interface TextInputProps extends Omit<ComponentProps<typeof NativeTextInput>, 'maxLength'> {
  label: string;
  variant?: TextVariant;
}

/** An input with the theme's font and colors, and no frame. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps) {
  const { colors, scheme } = useTheme();
  const { lineHeight, ...font } = textVariants[variant];
  return (
    <NativeTextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes the cursor's color from this prop. Android would draw an opaque highlight with it.
      selectionColor={Platform.select({ ios: colors.accent })}
      // On iOS, `lineHeight` shifts the text of a single-line input off center.
      style={[font, props.multiline && { lineHeight }, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}
