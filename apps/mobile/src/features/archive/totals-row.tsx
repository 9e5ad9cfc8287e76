import { leafCorners, sizes, spacing, type ColorName } from '@dayleaf/tokens';
import { View } from 'react-native';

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
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
            {totals[key].toLocaleString()}
          </Text>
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
  count: { paddingTop: spacing.sm },
}));
