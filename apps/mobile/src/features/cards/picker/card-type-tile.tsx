import { leafCorners, spacing } from '@dayleaf/tokens';
import type { CardType } from '@dayleaf/types';

import { Icon } from '../../../shared/components/icon';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { createStyleHook, useTheme } from '../../../shared/theme/theme';
import { CARD_APPEARANCES } from '../card-appearance';

interface CardTypeTileProps {
  type: CardType;
  width: number;
  disabled?: boolean;
  onPress: () => void;
}

export function CardTypeTile({ type, width, disabled, onPress }: CardTypeTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, icon, color } = CARD_APPEARANCES[type];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, { width, backgroundColor: colors[color] }]}
    >
      <Icon name={icon} size={26} />
      <Text
        variant="captionStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    ...leafCorners,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
