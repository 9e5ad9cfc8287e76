import { durations, radii, sizes, spacing } from '@dayleaf/tokens';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  withSpring,
  type DerivedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { createStyleHook } from '../theme/theme';
import { hideToast, type ToastOptions } from './feedback';
import { useToastOffsetStore } from './toast-offset';
import { useAnnouncement } from './use-announcement';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

function getMaxOffset(offsets: readonly DerivedValue<number>[], minOffset: number): number {
  'worklet';
  return offsets.reduce((max, offset) => Math.max(max, offset.get()), minOffset);
}

/** Fills the height that a toast must not cover. It shrinks if that leaves too little room. */
function BottomSpacer() {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const minOffset = Math.max(useSafeAreaInsets().bottom, keyboardHeight, spacing.xs);
  const offsets = useToastOffsetStore((state) => state.offsets);
  const heightStyle = useAnimatedStyle(() => ({
    height: withSpring(getMaxOffset(offsets, minOffset)),
  }));
  return <Animated.View style={[styles.spacer, heightStyle]} />;
}

export function Toast({ toast }: { toast: ToastOptions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, severity = 'info', action } = toast;
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  const content = (
    <View style={[styles.container, { top: insets.top }]}>
      <Animated.View role="status" entering={FadeIn.duration(durations.short)} style={styles.toast}>
        {severity !== 'info' && <Icon name="alert" size={18} color="onInverseSurface" />}
        <Text variant="label" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} onPress={runAction} style={styles.action}>
            <Text variant="labelStrong" color="inverseAccent" align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
      <BottomSpacer />
    </View>
  );
  if (Platform.OS !== 'ios') return content;
  // On iOS a sheet route is presented above the root view, and would cover the toast.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
    pointerEvents: 'box-none',
  },
  spacer: { flexShrink: 1 },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    marginLeft: spacing.xs,
  },
}));
