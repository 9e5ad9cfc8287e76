import { spacing, weatherColors } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../shared/components/chip';
import { Icon } from '../../../shared/components/icon';
import { IconButton } from '../../../shared/components/icon-button';
import { Text } from '../../../shared/components/text';
import type { CardViewProps } from '../card-definition';
import { cardLayouts, TALL_CARD_PADDING } from '../renderer/card-layouts';
import { CONDITIONS_UNAVAILABLE } from './weather-format';
import { useWeatherRetry, type WeatherRetry } from './weather-queries';

/** A shorter card has room for either the icon or Retry. */
const MIN_HEIGHT_FOR_ICON_AND_RETRY = 164;

interface LayoutProps extends Pick<CardViewProps<'weather'>, 'size' | 'height'> {
  place: string;
  retry: WeatherRetry | null;
}

function SmallNotice({ place }: LayoutProps) {
  return (
    <View aria-hidden style={[cardLayouts.small, styles.inert]}>
      <View style={styles.smallRow}>
        <Icon name="cloudOff" color="textSecondary" />
        <Text variant="subheading" color="textSecondary" allowFontScaling={false}>
          –°
        </Text>
      </View>
      <Text variant="captionStrong" numberOfLines={1} style={cardLayouts.smallLabel}>
        {place}
      </Text>
    </View>
  );
}

function WideNotice({ place, retry }: LayoutProps) {
  return (
    <View style={styles.wide}>
      {retry ? (
        <IconButton
          icon="refresh"
          label="Retry"
          color="accent"
          disabled={retry.isPending}
          onPress={retry.start}
        />
      ) : (
        <View style={styles.wideIcon}>
          <Icon name="cloudOff" color="textSecondary" />
        </View>
      )}
      <View aria-hidden style={styles.wideTexts}>
        <Text variant="labelStrong" numberOfLines={1}>
          {place}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {CONDITIONS_UNAVAILABLE}
        </Text>
      </View>
    </View>
  );
}

function TallNotice({ place, size, height, retry }: LayoutProps) {
  const isFull = size === 'full';
  const hasIcon = !isFull && (!retry || height >= MIN_HEIGHT_FOR_ICON_AND_RETRY);
  return (
    <View style={styles.tall}>
      {isFull && (
        <View style={styles.artwork}>
          <Icon name="cloudOff" size={height / 2} tintColor={weatherColors.darkCloud} />
        </View>
      )}
      <View aria-hidden style={styles.tallTexts}>
        <Text variant="overline" color="textSecondary" numberOfLines={1}>
          {place}
        </Text>
        <View style={styles.message}>
          {hasIcon && <Icon name="cloudOff" size={28} color="textSecondary" />}
          <Text variant="label">{CONDITIONS_UNAVAILABLE}</Text>
        </View>
      </View>
      {retry && (
        <Chip label="Retry" icon="refresh" disabled={retry.isPending} onPress={retry.start} />
      )}
    </View>
  );
}

const LAYOUTS = { small: SmallNotice, wide: WideNotice, square: TallNotice, full: TallNotice };

export function UnavailableConditions({ card, size, height, mode }: CardViewProps<'weather'>) {
  const retry = useWeatherRetry(card);
  const Layout = LAYOUTS[size];
  return (
    <Layout
      place={card.payload.place || 'Weather'}
      size={size}
      height={height}
      retry={mode === 'interactive' ? retry : null}
    />
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  smallRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  wide: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xxs,
    paddingRight: spacing.xs,
    pointerEvents: 'box-none',
  },
  wideIcon: { paddingHorizontal: 11, pointerEvents: 'none' },
  wideTexts: { flex: 1, pointerEvents: 'none' },
  tall: {
    flex: 1,
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: TALL_CARD_PADDING,
    pointerEvents: 'box-none',
  },
  tallTexts: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  artwork: { position: 'absolute', top: '25%', right: spacing.xl, pointerEvents: 'none' },
  message: { gap: spacing.xxs },
});
