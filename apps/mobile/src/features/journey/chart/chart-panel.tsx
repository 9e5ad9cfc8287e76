import { sizes, spacing } from '@dayleaf/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconBadge } from '../../../shared/components/icon-badge';
import type { IconName } from '../../../shared/components/icon-symbols';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';

const PADDING = 14;
const BORDER_WIDTH = 1;

export function usePanelContentWidth(): number {
  return useWindowDimensions().width - 2 * (sizes.screenMargin + PADDING + BORDER_WIDTH);
}

export function ChartPanel({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Panel style={styles.panel}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {children}
    </Panel>
  );
}

export function EmptyChart({
  title,
  icon,
  message,
}: {
  title: string;
  icon: IconName;
  message: string;
}) {
  return (
    <ChartPanel title={title}>
      <View style={styles.emptyRow}>
        <IconBadge icon={icon} />
        <Text color="textSecondary" style={styles.emptyMessage}>
          {message}
        </Text>
      </View>
    </ChartPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: PADDING, paddingVertical: spacing.sm },
  emptyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  emptyMessage: { flex: 1 },
});
