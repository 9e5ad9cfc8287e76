import { leafCorners, spacing, type ColorName } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../shared/components/chip';
import { EmptyState } from '../../shared/components/empty-state';
import { Icon } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import type { LocalDate } from '../../shared/dates/local-date';
import { useTheme } from '../../shared/theme/theme';
import { CARD_APPEARANCES } from '../cards/card-appearance';
import { useBuildNewCardHref } from '../cards/editor/editor-target';

const SUGGESTED_TYPES = ['note', 'photo', 'checklist'] as const;
const SMALL_TILE_SIZE = 52;
/** In a shorter window, the artwork would push the mood row out of view. */
const MIN_ARTWORK_WINDOW_HEIGHT = 700;

function ArtworkTile({ icon, color, size }: { icon: IconName; color: ColorName; size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[color] }]}>
      <Icon name={icon} size={size > SMALL_TILE_SIZE ? 34 : 20} color="textSecondary" />
    </View>
  );
}

function Artwork() {
  return (
    <View style={styles.row}>
      <ArtworkTile icon="camera" color="cardWeather" size={2 * SMALL_TILE_SIZE + spacing.xs} />
      <View style={styles.column}>
        <ArtworkTile icon="edit" color="cardNote" size={SMALL_TILE_SIZE} />
        <ArtworkTile icon="check" color="cardPhoto" size={SMALL_TILE_SIZE} />
      </View>
    </View>
  );
}

export function EmptyDay({ date }: { date: LocalDate }) {
  const buildNewCardHref = useBuildNewCardHref(date);
  const hasArtwork = useWindowDimensions().height >= MIN_ARTWORK_WINDOW_HEIGHT;
  return (
    <EmptyState artwork={hasArtwork && <Artwork />} title="Add your first card">
      <View style={styles.row}>
        {SUGGESTED_TYPES.map((type) => {
          const { label, icon } = CARD_APPEARANCES[type];
          return (
            <Chip
              key={type}
              label={label}
              aria-label={`Add a ${label.toLowerCase()}`}
              icon={icon}
              onPress={() => router.navigate(buildNewCardHref(type))}
            />
          );
        })}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.xs },
  column: { gap: spacing.xs },
  tile: { ...leafCorners, alignItems: 'center', justifyContent: 'center' },
});
