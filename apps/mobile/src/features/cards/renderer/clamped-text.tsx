import { textVariants, type TextVariant } from '@dayleaf/tokens';

import { Text, useFontScale, type TextProps } from '../../../shared/components/text';

interface ClampedTextProps extends TextProps {
  variant: TextVariant;
  maxHeight: number;
  maxLineCount?: number;
}

/** Shows as many whole lines as fit in `maxHeight`, and ends in an ellipsis. */
export function ClampedText({ maxHeight, maxLineCount = Infinity, ...props }: ClampedTextProps) {
  const lineHeight = textVariants[props.variant].lineHeight * useFontScale();
  const lineCount = Math.min(Math.floor(maxHeight / lineHeight), maxLineCount);
  return <Text numberOfLines={Math.max(lineCount, 1)} {...props} />;
}
