import { spacing } from '@dayleaf/tokens';

import { Text } from './text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="overline"
      color="textSecondary"
      style={{ paddingHorizontal: spacing.xxs }}
    >
      {children}
    </Text>
  );
}
