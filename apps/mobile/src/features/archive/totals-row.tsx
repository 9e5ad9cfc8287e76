import { leafCorners, sizes, spacing, type ColorName } from '@dayleaf/tokens';
import { useWindowDimensions, View } from 'react-native';

import { FittedText } from '../../shared/components/fitted-text';
import { Icon } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { formatCount } from '../../shared/text/format-count';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import type { JournalTotals } from './export-repository';

const TILES: { key: keyof JournalTotals; noun: string; icon: IconName; color: ColorName }[] = [
  { key: 'dayCount', noun: 'day', icon: 'calendar', color: 'cardWeather' },
  { key: 'cardCount', noun: 'card', icon: 'dashboard', color: 'cardNote' },
  { key: 'photoCount', noun: 'photo', icon: 'image', color: 'cardPhoto' },
];

export function TotalsRow({ totals }: { totals: JournalTotals }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const rowWidth = useWindowDimensions().width - 2 * sizes.screenMargin;
  const tileWidth = (rowWidth + sizes.gridGap) / TILES.length - sizes.gridGap;
  return (
    <View style={styles.row}>
      {TILES.map(({ key, noun, icon, color }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={formatCount(totals[key], noun)}
          style={[styles.tile, { backgroundColor: colors[color] }]}
        >
          <Icon name={icon} size={20} color="textSecondary" />
          <FittedText variant="heading" maxWidth={tileWidth - spacing.lg} style={styles.count}>
            {totals[key].toLocaleString()}
          </FittedText>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {totals[key] === 1 ? noun : `${noun}s`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: sizes.gridGap },
  tile: {
    ...leafCorners,
    flex: 1,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  count: { marginTop: 'auto', paddingTop: spacing.sm },
}));
