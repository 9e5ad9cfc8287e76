import { spacing } from '@dayleaf/tokens';
import { useRef, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type HostInstance } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { ScrollViewRefContext } from '../reorder/scroll-view-ref-context';

/**
 * A sheet shrinks when the keyboard opens, and iOS does not scroll a resized view by itself. This
 * keeps the bottom edge of the focused input inside the viewport, also when the content grows.
 */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const contentRef = useRef<HostInstance>(null);
  const focusedElementRef = useRef<HostInstance>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);

  function scrollToFocusedElement(): void {
    if (!contentRef.current) return;
    focusedElementRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height - viewportHeightRef.current;
      if (minOffset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={(event) => {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToFocusedElement();
      }}
      onContentSizeChange={scrollToFocusedElement}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      style={styles.scrollView}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => {
          focusedElementRef.current = typeof target === 'object' ? target : null;
          // An input with `autoFocus` cannot be measured until it has finished mounting.
          requestAnimationFrame(scrollToFocusedElement);
        }}
        onBlur={() => {
          focusedElementRef.current = null;
        }}
        style={styles.content}
      >
        <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingTop: spacing.xxs, paddingHorizontal: spacing.lg },
});
