import { textVariants, type TextVariant } from '@dayleaf/tokens';

import { Text, useFontScale, type TextProps } from '../../../shared/components/text';

interface ClampedTextProps extends TextProps {
  variant: TextVariant;
  maxHeight: number;
}

/** Shows as many whole lines as fit in `maxHeight`, and ends in an ellipsis. */
export function ClampedText({ maxHeight, ...props }: ClampedTextProps) {
  const lineHeight = textVariants[props.variant].lineHeight * useFontScale();
  return <Text numberOfLines={Math.max(Math.floor(maxHeight / lineHeight), 1)} {...props} />;
}
