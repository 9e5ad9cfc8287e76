import type { Card } from '@dayleaf/types';
import { View } from 'react-native';

import { countRows } from '../grid/grid-layout';
import { getFrame, getSpanLength } from '../grid/grid-metrics';
import { CardTile, type CardTileProps } from './card-tile';

interface BoardGridProps extends Pick<CardTileProps, 'cardStyle' | 'mode'> {
  /** Positioned without overlap, as `resolveLayout` and `packItems` return them. */
  cards: readonly Card[];
  width: number;
  onPressCard?: (card: Card) => void;
}

export function BoardGrid({ cards, cardStyle, width, mode, onPressCard }: BoardGridProps) {
  return (
    <View style={{ width, height: getSpanLength(countRows(cards), width) }}>
      {cards.map((card) => {
        const { left, top, ...size } = getFrame(card, width);
        return (
          <View key={card.id} style={{ position: 'absolute', left, top }}>
            <CardTile
              card={card}
              cardStyle={cardStyle}
              mode={mode}
              onPress={onPressCard}
              {...size}
            />
          </View>
        );
      })}
    </View>
  );
}
