import { sizes, spacing } from '@dayleaf/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../shared/components/bottom-bar';
import { Divider } from '../../shared/components/divider';
import { Text } from '../../shared/components/text';
import { useAnnouncement } from '../../shared/feedback/use-announcement';

const MIN_WIDTH_FOR_LARGE_TITLE = 375;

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
  const titleVariant =
    useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE ? 'title' : 'screenTitle';
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  useAnnouncement(title);
  return (
    <>
      <ScrollView
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text role="heading" variant={titleVariant} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollView>
      {contentHeight > viewportHeight && <Divider />}
      <BottomBar style={[styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        {actions}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  heading: { gap: 6, paddingHorizontal: spacing.xxs },
  actions: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm },
});
