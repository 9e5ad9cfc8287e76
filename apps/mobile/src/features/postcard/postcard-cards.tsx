import { postcardTapeColor, sizes } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../infrastructure/services';
import { CARD_SPANS, type CellSpan } from '../cards/grid/card-size';
import { countRows } from '../cards/grid/grid-layout';
import { getFrame } from '../cards/grid/grid-metrics';
import { CardTile } from '../cards/renderer/card-tile';
import { CollageBackdrop } from './collage-backdrop';
import { CARD_AREA_LENGTH, PAGE_DENSITY, scaleSize, type Size } from './postcard-metrics';
import { ScaledView } from './scaled-view';

/** The distance in points between rows on a phone, for which the cards' text sizes are chosen. */
const BOARD_ROW_PITCH = 90;
const SHORT_NOTE_LENGTH = 100;
const SHORT_CHECKLIST_LENGTH = 6;

interface SingleCardLayout extends Size {
  span: CellSpan;
  preferredScale: number;
}

const SINGLE_CARD_LAYOUTS = {
  default: { span: CARD_SPANS.square, width: 310, height: 310, preferredScale: 1.6 },
  shortNote: { span: CARD_SPANS.full, width: 400, height: 290, preferredScale: 1.5 },
  large: { span: CARD_SPANS.square, width: 420, height: 420, preferredScale: 1.15 },
};

function getSingleCardLayout({ type, payload }: Card): SingleCardLayout {
  if (type === 'note' && payload.text.length <= SHORT_NOTE_LENGTH) {
    return SINGLE_CARD_LAYOUTS.shortNote;
  }
  const isLongChecklist = type === 'checklist' && payload.items.length > SHORT_CHECKLIST_LENGTH;
  return SINGLE_CARD_LAYOUTS[
    type === 'photo' || type === 'note' || isLongChecklist ? 'large' : 'default'
  ];
}

interface StyledCard {
  card: Card;
  cardStyle: string;
}

/** On a low-density screen the card is laid out larger and scaled less, so that it stays sharp. */
function ScaledCard({
  card,
  cardStyle,
  preferredScale,
  ...size
}: StyledCard & Size & { preferredScale: number }) {
  const { viewCapture } = useServices();
  const maxScale = Math.max(viewCapture.getRasterDensity() / PAGE_DENSITY, 1);
  const scale = Math.min(preferredScale, maxScale);
  const contentSize = scaleSize(size, 1 / scale);
  return (
    <ScaledView contentSize={contentSize} scale={scale}>
      <CardTile card={card} cardStyle={cardStyle} mode="print" {...contentSize} />
    </ScaledView>
  );
}

function SingleCard({ card, cardStyle }: StyledCard) {
  const { span, ...layout } = getSingleCardLayout(card);
  return (
    <View style={styles.singleCard}>
      <ScaledCard card={{ ...card, ...span }} cardStyle={cardStyle} {...layout} />
      <View style={styles.tape} />
    </View>
  );
}

interface PostcardCardsProps {
  /** One page of `paginateCards`. */
  cards: readonly Card[];
  cardStyle: string;
}

function CardGrid({ cards, cardStyle }: PostcardCardsProps) {
  const rowPitch = (CARD_AREA_LENGTH + sizes.gridGap) / countRows(cards);
  return cards.map((card) => {
    const { left, width } = getFrame(card, CARD_AREA_LENGTH);
    return (
      <View key={card.id} style={{ position: 'absolute', left, top: card.y * rowPitch }}>
        <ScaledCard
          card={card}
          cardStyle={cardStyle}
          width={width}
          height={card.h * rowPitch - sizes.gridGap}
          preferredScale={rowPitch / BOARD_ROW_PITCH}
        />
      </View>
    );
  });
}

export function PostcardCards({ cards, cardStyle }: PostcardCardsProps) {
  const singleCard = cards.length === 1 ? cards[0] : undefined;
  return (
    <View style={styles.area}>
      {singleCard && <CollageBackdrop />}
      {singleCard ? (
        <SingleCard card={singleCard} cardStyle={cardStyle} />
      ) : (
        <CardGrid cards={cards} cardStyle={cardStyle} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: CARD_AREA_LENGTH, alignItems: 'center', justifyContent: 'center' },
  singleCard: { alignItems: 'center', transform: [{ rotate: '-2.5deg' }] },
  tape: {
    position: 'absolute',
    top: -24,
    width: 112,
    height: 32,
    backgroundColor: postcardTapeColor,
    transform: [{ rotate: '4deg' }],
  },
});
