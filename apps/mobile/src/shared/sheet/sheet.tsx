import { radii, spacing } from '@dayleaf/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../components/icon-button';
import { Text } from '../components/text';
import { useToastOffset } from '../feedback/toast-offset';
import { createStyleHook } from '../theme/theme';
import { SheetScrollView } from './sheet-scroll-view';
import { SHEET_OPEN_TIMING, type SheetController } from './use-sheet-controller';

const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 900;

interface SheetProps extends PropsWithChildren {
  controller: SheetController;
  title: string;
  headerActions?: ReactNode;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Fills the available height, for a list with its own scroll view and bottom inset. */
  isFullHeight?: boolean;
  /** When defined, a dismissal keeps the sheet open and calls this instead. */
  onDismissBlocked?: () => void;
}

export function Sheet({
  controller,
  title,
  headerActions,
  footer,
  isFullHeight,
  onDismissBlocked,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const { progress, close } = controller;
  const isDismissBlocked = onDismissBlocked !== undefined;
  const requestDismiss = onDismissBlocked ?? close;
  const visibleHeight = useDerivedValue(() => progress.get() * sheetHeight.get());
  useToastOffset(visibleHeight);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      progress.set(1 - Math.max(translationY, 0) / sheetHeight.get());
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissal) scheduleOnRN(requestDismiss);
      if (!isDismissal || isDismissBlocked) progress.set(withTiming(1, SHEET_OPEN_TIMING));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * sheetHeight.get() }],
  }));
  // `keyboardOffset` is negative while the keyboard is open.
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: isFullHeight
      ? -keyboardOffset.get()
      : Math.max(spacing.sm - keyboardOffset.get(), insets.bottom, spacing.md),
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={requestDismiss}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={requestDismiss}
        onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[styles.sheet, isFullHeight && styles.fill, sheetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {title}
              </Text>
              {headerActions}
              <IconButton icon="close" label="Close" onPress={requestDismiss} />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <SheetScrollView>{children}</SheetScrollView>
        )}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
        <Animated.View style={bottomSpacerStyle} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  title: { flex: 1, marginVertical: spacing.xs },
  footer: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
}));
