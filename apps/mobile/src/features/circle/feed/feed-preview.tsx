import type { Card } from '@dayleaf/types';
import { View } from 'react-native';

import { countRows } from '../../cards/grid/grid-layout';
import { getSpanLength } from '../../cards/grid/grid-metrics';
import { SharedBoard } from '../shared-day/shared-board';

/** The width of a board on a 320 pt phone, which is the least that the card layouts support. */
const MIN_LAYOUT_WIDTH = 288;

interface FeedPreviewProps {
  cards: readonly Card[];
  cardStyle: string;
  width: number;
}

/** A board that is scaled down if `width` is below `MIN_LAYOUT_WIDTH`. */
export function FeedPreview({ cards, cardStyle, width }: FeedPreviewProps) {
  const layoutWidth = Math.max(width, MIN_LAYOUT_WIDTH);
  const scale = width / layoutWidth;
  return (
    <View style={{ height: scale * getSpanLength(countRows(cards), layoutWidth) }}>
      <View style={{ width: layoutWidth, transformOrigin: 'left top', transform: [{ scale }] }}>
        <SharedBoard cards={cards} cardStyle={cardStyle} width={layoutWidth} />
      </View>
    </View>
  );
}
