import { spacing } from '@dayleaf/tokens';

import { Text } from './text';

interface SectionTitleProps {
  /** A screen's title is indented from its content, and a sheet's title is not. */
  isIndented?: boolean;
  children: string;
}

export function SectionTitle({ isIndented = true, children }: SectionTitleProps) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={isIndented && { paddingHorizontal: spacing.xxs }}
    >
      {children}
    </Text>
  );
}
