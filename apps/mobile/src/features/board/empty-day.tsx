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
/** In a smaller window, the regular layout would push the mood row out of view. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

interface ArtworkTileProps {
  icon: IconName;
  iconSize: number;
  color: ColorName;
  size: number;
}

function ArtworkTile({ icon, iconSize, color, size }: ArtworkTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[color] }]}>
      <Icon name={icon} size={iconSize} color="textSecondary" />
    </View>
  );
}

function Artwork({ cellSize }: { cellSize: number }) {
  return (
    <View style={styles.row}>
      <ArtworkTile
        icon="camera"
        iconSize={34}
        color="cardWeather"
        size={2 * cellSize + spacing.xs}
      />
      <View style={styles.column}>
        <ArtworkTile icon="edit" iconSize={20} color="cardNote" size={cellSize} />
        <ArtworkTile icon="check" iconSize={20} color="cardPhoto" size={cellSize} />
      </View>
    </View>
  );
}

export function EmptyDay({ date }: { date: LocalDate }) {
  const buildNewCardHref = useBuildNewCardHref(date);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <EmptyState artwork={<Artwork cellSize={isCompact ? 40 : 52} />} title="Add your first card">
      <View style={[styles.row, isCompact && styles.compactRow]}>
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
  compactRow: { columnGap: spacing.xxs },
  column: { gap: spacing.xs },
  tile: { ...leafCorners, alignItems: 'center', justifyContent: 'center' },
});
