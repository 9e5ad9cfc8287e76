import { radii, sizes, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '../../../shared/components/bottom-bar';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import type { LocalDate } from '../../../shared/dates/local-date';
import { playHaptic } from '../../../shared/feedback/haptics';
import { createStyleHook } from '../../../shared/theme/theme';
import {
  CARD_SIZE_OPTIONS,
  CARD_SPANS,
  getCardSize,
  type CardSize,
} from '../../cards/grid/card-size';
import { findItem, resizeItem } from '../../cards/grid/layout-edits';
import { useBoardCards } from '../../cards/storage/card-queries';
import { useSaveLayout } from '../board-queries';

/** The length in points of one grid cell in an option's icon. */
const ICON_CELL_LENGTH = 12;

export function SizeBar({ date, cardId }: { date: LocalDate; cardId: string }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const { data: cards = [] } = useBoardCards(date);
  const { mutate: saveLayout } = useSaveLayout(date);
  const item = findItem(cards, cardId);

  function resizeCard(size: CardSize): void {
    if (!item) return;
    playHaptic('selection');
    saveLayout(resizeItem(cards, item, size));
  }

  return (
    <BottomBar style={{ paddingBottom }}>
      <View role="radiogroup" aria-label="Card size" style={styles.bar}>
        {CARD_SIZE_OPTIONS.map(({ size, label }) => {
          const isSelected = item !== undefined && getCardSize(item) === size;
          const { w, h } = CARD_SPANS[size];
          const iconSize = { width: w * ICON_CELL_LENGTH, height: h * ICON_CELL_LENGTH };
          return (
            <Touchable
              key={size}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => resizeCard(size)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <View style={styles.iconArea}>
                <View style={[styles.icon, iconSize, isSelected && styles.selectedIcon]} />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: sizes.screenMargin,
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selectedOption: { backgroundColor: colors.accentSubtle },
  iconArea: { height: 2 * ICON_CELL_LENGTH, justifyContent: 'center' },
  icon: {
    borderRadius: 2,
    borderTopRightRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedIcon: { borderColor: colors.accent },
}));
