import { durations, spacing, staticColors } from '@dayleaf/tokens';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../shared/components/icon-button';
import { NavigationHeader } from '../../../shared/components/navigation-header';
import { ColorSchemeContext } from '../../../shared/theme/theme';

const ENTERING_ANIMATION = FadeIn.duration(durations.short);

interface FullScreenLayoutProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  onClose: () => void;
}

/** The black frame of the camera, the crop screen and the viewer, in both color schemes. */
export function FullScreenLayout({
  title,
  headerAction,
  onClose,
  children,
}: FullScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        entering={ENTERING_ANIMATION}
        style={[
          styles.screen,
          { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <NavigationHeader
          title={title}
          leading={<IconButton icon="close" label="Close" onPress={onClose} />}
          trailing={headerAction}
        />
        {children}
      </Animated.View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: staticColors.black },
});
