import { textVariants, type TextVariant } from '@dayleaf/tokens';

import { Text, useFontScale, type TextProps } from './text';

/** An upper bound of the width of `character`, in em, in the display and body typefaces. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,’]/.test(character)) return 0.3;
  return /[\d€$£¥°/−-]/.test(character) ? 0.65 : 0.95;
}

interface FittedTextProps extends TextProps {
  variant: TextVariant;
  maxWidth: number;
  maxHeight?: number;
  children: string;
}

/**
 * One line of a number, which shrinks to fit. The size is computed before layout:
 * `adjustsFontSizeToFit` would keep the variant's full `lineHeight`.
 */
export function FittedText({ maxWidth, maxHeight = Infinity, style, ...props }: FittedTextProps) {
  const { fontSize, lineHeight } = textVariants[props.variant];
  const textWidth = Array.from(props.children).reduce(
    (width, character) => width + estimateCharacterWidth(character) * fontSize,
    0,
  );
  const scale = Math.min(useFontScale(), maxWidth / textWidth, maxHeight / lineHeight);
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      // Android throws on a `fontSize` that is not positive.
      style={[
        { fontSize: Math.max(fontSize * scale, 1), lineHeight: Math.max(lineHeight * scale, 1) },
        style,
      ]}
      {...props}
    />
  );
}
