import { leafCorners, radii, staticColors } from '@dayleaf/tokens';
import type { ViewStyle } from 'react-native';

import type { Theme } from '../../../shared/theme/theme';

export const CARD_STYLE_OPTIONS = [
  { value: 'leaf', label: 'Leaf' },
  { value: 'rounded', label: 'Rounded' },
  { value: 'print', label: 'Print' },
  { value: 'outline', label: 'Outline' },
] as const;

const PRINT_ROTATIONS = ['-1.2deg', '0.8deg', '-0.6deg', '1.2deg'];

interface CardFrameStyle {
  corners: ViewStyle;
  /** The shadow, and anything else that belongs outside the clipped content. */
  outer: ViewStyle;
  /** The distance in points from the card's edge to its content. */
  inset: number;
  /** Drawn over the content's edge. */
  border: ViewStyle;
}

/** An unknown `cardStyle`, which a newer version may have stored, is drawn as Leaf. */
export function getCardFrameStyle(
  cardStyle: string,
  cardId: string,
  { colors }: Theme,
): CardFrameStyle {
  const leafStyle: CardFrameStyle = {
    corners: leafCorners,
    outer: { boxShadow: `0 1px 2px ${colors.shadow}` },
    inset: 0,
    border: { borderWidth: 1, borderColor: colors.cardBorder },
  };
  switch (cardStyle) {
    case 'rounded':
      return { ...leafStyle, corners: { borderRadius: radii.card } };
    case 'print': {
      const rotate =
        PRINT_ROTATIONS[parseInt(cardId.slice(-1), 16) % PRINT_ROTATIONS.length] ?? '0deg';
      const outer = {
        backgroundColor: staticColors.white,
        boxShadow: `0 2px 6px ${colors.shadow}`,
        transform: [{ rotate }],
      };
      return { ...leafStyle, corners: { borderRadius: 3 }, outer, inset: 4 };
    }
    case 'outline':
      return {
        corners: { borderRadius: radii.control },
        outer: {},
        inset: 0,
        border: { borderWidth: 1.5, borderColor: colors.textPrimary },
      };
    default:
      return leafStyle;
  }
}
