import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { usePreferences } from '../infrastructure/preferences/preferences-store';
import { ServicesContext, type Services } from '../infrastructure/services';
import { SystemFontScaleContext } from '../shared/components/text';
import { DeviceLocaleProvider } from '../shared/locale/device-locale-provider';
import { ColorSchemeContext } from '../shared/theme/theme';
import { StartupProvider } from './startup-provider';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  queryClient: QueryClient;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
              <SystemFontScaleContext value={fontScale}>
                <DeviceLocaleProvider>
                  <StartupProvider>{children}</StartupProvider>
                </DeviceLocaleProvider>
              </SystemFontScaleContext>
            </ColorSchemeContext>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
