import { spacing } from '@dayleaf/tokens';
import { StyleSheet } from 'react-native';

/** The padding of a square or full card. */
export const TALL_CARD_PADDING = 14;
/** Together with its caption, a longer title would reach the edges of a wide card. */
export const WIDE_TITLE_LINE_COUNT = 2;

/** The icon's size as a share of a wide card's height. It aligns the text of stacked cards. */
export const WIDE_ICON_RATIO = 0.54;

/** The containers that align the content of different card types at each size. */
export const cardLayouts = StyleSheet.create({
  small: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  smallLabel: { maxWidth: '100%', paddingHorizontal: spacing.xxs },
  wide: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  tall: { flex: 1, justifyContent: 'space-between', padding: TALL_CARD_PADDING },
});
