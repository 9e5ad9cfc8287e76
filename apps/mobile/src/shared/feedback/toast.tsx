import { durations, radii, sizes, spacing } from '@dayleaf/tokens';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Icon } from '../components/icon';
import { Text } from '../components/text';
import { Touchable } from '../components/touchable';
import { createStyleHook } from '../theme/theme';
import { hideToast, type ToastOptions } from './feedback';
import { useAnnouncement } from './use-announcement';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar with its docked button, and a sheet's footer. */
const BOTTOM_OFFSET = 84;

export function Toast({ toast }: { toast: ToastOptions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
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

  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  const content = (
    <Animated.View
      role="status"
      entering={FadeIn.duration(durations.short)}
      style={[styles.toast, { bottom }]}
    >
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
  toast: {
    position: 'absolute',
    left: sizes.screenMargin,
    right: sizes.screenMargin,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
