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

/** These can open above a sheet or each other, where iOS would put a pushed screen behind it. */
const MODAL_ROUTE_NAMES = ['pro', 'sign-in', 'settings/terms', 'settings/privacy'];

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(sheets)/')) return SHEET_OPTIONS;
  return MODAL_ROUTE_NAMES.includes(routeName) ? MODAL_OPTIONS : SCREEN_OPTIONS;
}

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
        {/* Screens inset only their top and bottom, so a bar at the side would cover content. */}
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} verticalBarBehaviorIOS="disabled" />
        <AppLockProvider>
          <Stack
            screenLayout={({ children }) => <LockRouteGuard>{children}</LockRouteGuard>}
            screenOptions={({ route }) => getScreenOptions(route.name)}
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
