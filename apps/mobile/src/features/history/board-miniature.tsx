import { miniatureCardColors, moodColors } from '@dayleaf/tokens';
import type { Card, CardType } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';

import { useTheme, type Theme } from '../../shared/theme/theme';
import { getCardColor } from '../cards/card-appearance';
import { COLUMN_COUNT } from '../cards/grid/grid-layout';
import { MediaImage } from '../media/media-image';

const GAP = 1.5;
const ROW_COUNT = 5;

export const MINIATURE_ASPECT_RATIO = COLUMN_COUNT / ROW_COUNT;

function getMiniatureColor(card: Card, theme: Theme): string {
  if (card.type === 'mood') return moodColors[card.payload.level];
  const colorsByType: Partial<Record<CardType, string>> = miniatureCardColors[theme.scheme];
  return colorsByType[card.type] ?? getCardColor(card, theme);
}

/** The top rows of a board, with each card as a block of its color or its first photo. */
export function BoardMiniature({ cards, width }: { cards: readonly Card[]; width: number }) {
  const theme = useTheme();
  const pitch = (width + GAP) / COLUMN_COUNT;
  return (
    <View style={{ width }}>
      {cards
        .filter((card) => card.y < ROW_COUNT)
        .map((card) => {
          const mediaId = card.type === 'photo' ? card.payload.mediaIds[0] : undefined;
          const style = [
            styles.card,
            {
              left: card.x * pitch,
              top: card.y * pitch,
              width: card.w * pitch - GAP,
              height: Math.min(card.h, ROW_COUNT - card.y) * pitch - GAP,
              backgroundColor: getMiniatureColor(card, theme),
            },
          ];
          return mediaId ? (
            <MediaImage key={card.id} mediaId={mediaId} variant="thumbnail" style={style} />
          ) : (
            <View key={card.id} style={style} />
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: 4,
    borderTopLeftRadius: 1.5,
    borderBottomRightRadius: 1.5,
  },
});
