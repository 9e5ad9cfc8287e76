import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockProvider } from '../../features/app-lock/app-lock-provider';
import { LockOverlayGuard, LockRouteGuard } from '../../features/app-lock/lock-guards';
import { FeedbackHost } from '../../shared/feedback/feedback-host';
import { useTheme } from '../../shared/theme/theme';
import { AppLifecycle } from '../lifecycle/app-lifecycle';

const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A route in the `(sheets)` group draws its own scrim and animation over the previous screen. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export default function RootLayout() {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <AppLockProvider>
          <Stack
            screenLayout={({ children }) => <LockRouteGuard>{children}</LockRouteGuard>}
            screenOptions={({ route }) =>
              route.name.startsWith('(sheets)/') ? SHEET_OPTIONS : SCREEN_OPTIONS
            }
          />
          <LockOverlayGuard>
            <FeedbackHost />
          </LockOverlayGuard>
        </AppLockProvider>
        <AppLifecycle />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
