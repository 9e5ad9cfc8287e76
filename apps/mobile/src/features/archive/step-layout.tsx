import { sizes, spacing } from '@dayleaf/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/feedback/use-announcement';

interface StepLayoutProps extends PropsWithChildren {
  overline: string;
  title: string;
  message: string;
  /** Buttons, which stay in view below the scrolling content. */
  actions: ReactNode;
}

/** One step of an export or an import. */
export function StepLayout({ overline, title, message, actions, children }: StepLayoutProps) {
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {actions}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  heading: { gap: 6, paddingHorizontal: spacing.xxs },
  actions: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs },
});
