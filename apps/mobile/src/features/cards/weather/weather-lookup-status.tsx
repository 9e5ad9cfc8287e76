import { leafCorners, spacing } from '@dayleaf/tokens';
import type { CardPayload } from '@dayleaf/types';
import { ActivityIndicator, View } from 'react-native';

import { usePreferences } from '../../../infrastructure/preferences/preferences-store';
import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { Banner } from '../../../shared/components/banner';
import { PermissionBanner } from '../../../shared/components/permission-banner';
import { Text } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { createStyleHook, useTheme } from '../../../shared/theme/theme';
import type { WeatherLookup } from './use-weather-lookup';
import { WeatherArtwork } from './weather-artwork';
import { describeWeatherCode, formatTemperature, hasConditions } from './weather-format';

function PendingPanel() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.panel}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary" style={styles.texts}>
        Checking the sky…
      </Text>
    </View>
  );
}

function FetchedConditionsPanel({ weather: { code, tempC } }: { weather: CardPayload<'weather'> }) {
  const styles = useStyles();
  const locale = useDeviceLocale();
  const attribution = usePreferences((preferences) => preferences.weatherAttribution);
  return (
    <View aria-live="polite" style={styles.panel}>
      <WeatherArtwork code={code} size={52} />
      <View style={styles.texts}>
        <Text variant="subheading">
          {[formatTemperature(tempC, locale), describeWeatherCode(code)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {attribution !== '' && (
          <Text variant="caption" color="textSecondary">
            {attribution}
          </Text>
        )}
      </View>
    </View>
  );
}

interface WeatherLookupStatusProps {
  weather: CardPayload<'weather'>;
  lookup: WeatherLookup;
  onRetry: () => void;
}

export function WeatherLookupStatus({ weather, lookup, onRetry }: WeatherLookupStatusProps) {
  const isSignedIn = useIsSignedIn();
  if (lookup.isPending) return <PendingPanel />;
  if (lookup.error) {
    const action = lookup.error.isRetryable ? { label: 'Retry', onPress: onRetry } : undefined;
    return (
      <Banner severity="warning" icon="cloudOff" message={lookup.error.message} action={action} />
    );
  }
  const isFetched = weather.fetchedAt !== null && hasConditions(weather);
  return (
    <>
      {lookup.isPermissionDenied && (
        <PermissionBanner icon="locationOff" message="Location is off for Dayleaf." />
      )}
      {isFetched && <FetchedConditionsPanel weather={weather} />}
      {!isSignedIn && weather.lat !== null && !hasConditions(weather) && (
        <Banner
          severity="info"
          icon="myLocation"
          message="Location noted. Once you sign in, this card can fetch the day’s weather."
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    ...leafCorners,
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.cardWeather,
  },
  texts: { flex: 1 },
}));
