import { spacing } from '@dayleaf/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface EmptyStateProps extends PropsWithChildren {
  artwork: ReactNode;
  title: string;
  message?: string;
}

/** Centered artwork and text. `children` are the actions that say what to do next. */
export function EmptyState({ artwork, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View aria-hidden>{artwork}</View>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { maxWidth: 330, gap: spacing.xs },
  actions: { minWidth: 160, maxWidth: '100%', gap: spacing.md, paddingTop: spacing.xxs },
});
