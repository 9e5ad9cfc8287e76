import { spacing } from '@dayleaf/tokens';
import type { CardPayload } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../../shared/components/fitted-text';
import { Text } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { CardViewProps } from '../card-definition';
import { cardLayouts, TALL_CARD_PADDING, WIDE_ICON_RATIO } from '../renderer/card-layouts';
import { ClampedText } from '../renderer/clamped-text';
import { WeatherArtwork } from './weather-artwork';
import { describeWeatherCode, formatTemperature } from './weather-format';

interface WeatherConditionsProps extends Pick<
  CardViewProps<'weather'>,
  'size' | 'width' | 'height'
> {
  weather: CardPayload<'weather'>;
}

/** `temperature` is null for conditions that the user chose. */
type LayoutProps = WeatherConditionsProps & { temperature: string | null; label: string | null };

function SmallConditions({ weather, temperature, label, width, height }: LayoutProps) {
  return (
    <View style={styles.small}>
      <WeatherArtwork code={weather.code} size={height * (temperature ? 0.46 : 0.38)} />
      {temperature ? (
        <FittedText variant="subheading" maxWidth={width - spacing.xs} maxHeight={height * 0.34}>
          {temperature}
        </FittedText>
      ) : (
        <ClampedText variant="caption" align="center" maxHeight={height * 0.5}>
          {label}
        </ClampedText>
      )}
    </View>
  );
}

function WideConditions({ weather, temperature, label, width, height }: LayoutProps) {
  const subtitle = weather.place || (temperature && label);
  return (
    <View style={cardLayouts.wide}>
      <WeatherArtwork code={weather.code} size={Math.round(height * WIDE_ICON_RATIO)} />
      <View style={styles.fill}>
        {temperature ? (
          <FittedText variant="title" maxWidth={width / 2} maxHeight={height * 0.44}>
            {temperature}
          </FittedText>
        ) : (
          <ClampedText variant="labelStrong" maxHeight={height * 0.6}>
            {label}
          </ClampedText>
        )}
        {subtitle !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

function TallConditions({ weather, temperature, label, size, width, height }: LayoutProps) {
  const isFull = size === 'full';
  const artworkSize = height * (isFull ? 0.72 : 0.42);
  const artworkPosition = { top: height * 0.17, right: isFull ? spacing.xl : spacing.xs };
  return (
    <View style={cardLayouts.tall}>
      <View style={[styles.artwork, artworkPosition]}>
        <WeatherArtwork code={weather.code} size={artworkSize} />
      </View>
      <Text variant="overline" color="textSecondary" numberOfLines={1}>
        {weather.place}
      </Text>
      {temperature ? (
        <View>
          <FittedText
            variant="figure"
            maxWidth={width - artworkSize - TALL_CARD_PADDING}
            maxHeight={height * 0.34}
          >
            {temperature}
          </FittedText>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ) : (
        <Text variant={isFull ? 'subheading' : 'prose'} numberOfLines={1}>
          {label}
        </Text>
      )}
    </View>
  );
}

const LAYOUTS = {
  small: SmallConditions,
  wide: WideConditions,
  square: TallConditions,
  full: TallConditions,
};

export function WeatherConditions(props: WeatherConditionsProps) {
  const locale = useDeviceLocale();
  const { tempC, code } = props.weather;
  const Layout = LAYOUTS[props.size];
  return (
    <View aria-hidden style={styles.container}>
      <Layout
        {...props}
        temperature={formatTemperature(tempC, locale)}
        label={describeWeatherCode(code)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
  fill: { flex: 1 },
  small: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '7%',
  },
  artwork: { position: 'absolute' },
});
