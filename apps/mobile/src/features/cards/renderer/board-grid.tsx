import type { Card } from '@dayleaf/types';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { countRows } from '../grid/grid-layout';
import { getFrame, getSpanLength } from '../grid/grid-metrics';
import { CardTile, type CardTileProps } from './card-tile';

interface BoardGridProps extends Pick<CardTileProps, 'cardStyle' | 'mode'> {
  /** Positioned without overlap, as `resolveLayout` and `packItems` return them. */
  cards: readonly Card[];
  width: number;
  onPressCard?: (card: Card) => void;
  /** Replaces the fixed cell with one that positions its `CardTile` itself. */
  renderCell?: (tileProps: CardTileProps) => ReactNode;
}

export function BoardGrid({
  cards,
  cardStyle,
  width,
  mode,
  onPressCard,
  renderCell,
}: BoardGridProps) {
  return (
    <View style={{ width, height: getSpanLength(countRows(cards), width) }}>
      {cards.map((card) => {
        const { left, top, ...size } = getFrame(card, width);
        const tileProps = { card, cardStyle, mode, onPress: onPressCard, ...size };
        if (renderCell) return <Fragment key={card.id}>{renderCell(tileProps)}</Fragment>;
        return (
          <View key={card.id} style={{ position: 'absolute', left, top }}>
            <CardTile {...tileProps} />
          </View>
        );
      })}
    </View>
  );
}
