import type { Card, CardType } from '@dayleaf/types';
import { useState } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import { useTheme } from '../../../shared/theme/theme';
import { ConflictBadge, getConflictBadgeInset } from '../../conflicts/conflict-badge';
import { CARD_APPEARANCES, getCardColor } from '../card-appearance';
import type { CardDisplayMode, CardViewProps } from '../card-definition';
import { describeCard, getCardDefinition } from '../card-definitions';
import { getCardSize } from '../grid/card-size';
import { getCardFrameStyle } from './card-styles';

/** A card cannot grow with the system font size; its editor shows the text at full scale. */
const MAX_CARD_FONT_SCALE = 1.15;

export interface CardTileProps
  extends
    Pick<AccessibilityProps, 'accessibilityActions'>,
    Pick<ViewProps, 'onAccessibilityAction'> {
  card: Card;
  cardStyle: string;
  width: number;
  height: number;
  mode: CardDisplayMode;
  /** Precedes the accessible name, where cards of several people appear together. */
  authorName?: string;
  /** Sends every touch to `onPress`, without changing how the content is drawn. */
  areControlsDisabled?: boolean;
  onPress?: (card: Card) => void;
}

function CardView<Type extends CardType>(props: CardViewProps<Type>) {
  const definition = getCardDefinition<Type>(props.card.type);
  return <definition.View {...props} />;
}

/** One card of any type, in the frame of its board's card style. */
export function CardTile({
  card,
  cardStyle,
  width,
  height,
  mode,
  authorName,
  areControlsDisabled,
  onPress,
  ...accessibilityProps
}: CardTileProps) {
  const theme = useTheme();
  const locale = useDeviceLocale();
  const [isPressed, setIsPressed] = useState(false);
  const { corners, outer, inset, border } = getCardFrameStyle(cardStyle, card.id, theme);
  const hasConflict = mode === 'interactive' && card.conflictTexts.length > 0;
  const badgeInset = hasConflict ? getConflictBadgeInset(card) : 0;
  const description = `${CARD_APPEARANCES[card.type].label}: ${describeCard(card, locale)}`;
  const label = [authorName, description, hasConflict && 'two versions'].filter(Boolean).join(', ');
  const hasControls =
    mode === 'interactive' &&
    !areControlsDisabled &&
    getCardDefinition(card.type).hasInlineControls;

  return (
    <View style={[{ width, height, padding: inset }, corners, outer, isPressed && styles.pressed]}>
      <View style={[styles.clip, corners, { backgroundColor: getCardColor(card, theme) }]}>
        {/* A sibling of the content: a screen reader cannot reach controls nested in a button. */}
        {onPress ? (
          <Pressable
            role="button"
            aria-label={label}
            onPress={() => onPress(card)}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={StyleSheet.absoluteFill}
            {...accessibilityProps}
          />
        ) : (
          <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />
        )}
        <View
          aria-hidden={!hasControls}
          style={[
            hasControls ? styles.contentWithControls : styles.content,
            { marginBottom: badgeInset },
          ]}
        >
          <MaxFontScaleContext value={mode === 'print' ? 1 : MAX_CARD_FONT_SCALE}>
            <CardView
              card={card}
              size={getCardSize(card)}
              width={width - 2 * inset}
              height={height - 2 * inset - badgeInset}
              mode={mode}
            />
          </MaxFontScaleContext>
        </View>
        <View style={[styles.border, corners, border]} />
      </View>
      {hasConflict && <ConflictBadge hasLabel={badgeInset > 0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.98 }] },
  clip: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  contentWithControls: { flex: 1, pointerEvents: 'box-none' },
  border: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
