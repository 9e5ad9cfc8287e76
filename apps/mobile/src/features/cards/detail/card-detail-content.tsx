import { leafCorners, spacing } from '@dayleaf/tokens';
import type { Card, ChecklistItem } from '@dayleaf/types';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckIndicator } from '../../../shared/components/check-indicator';
import { Text, useFontScale } from '../../../shared/components/text';
import { useTheme } from '../../../shared/theme/theme';
import { getCardColor } from '../card-appearance';
import { CARD_SPANS } from '../grid/card-size';
import { BoardGrid } from '../renderer/board-grid';

/** A weather card truncates a longer `place`. */
const MAX_VISIBLE_PLACE_LENGTH = 24;

function CardSurface({ card, children }: PropsWithChildren<{ card: Card }>) {
  const backgroundColor = getCardColor(card, useTheme());
  return <View style={[styles.surface, { backgroundColor }]}>{children}</View>;
}

function ChecklistItemRow({ item }: { item: ChecklistItem }) {
  return (
    <View accessible role="checkbox" aria-checked={item.done} aria-disabled style={styles.item}>
      <CheckIndicator isChecked={item.done} />
      <Text color={item.done ? 'textSecondary' : 'textPrimary'} style={styles.itemText}>
        {item.text}
      </Text>
    </View>
  );
}

function EnlargedCard({ card }: { card: Card }) {
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const maxPlaceLength = MAX_VISIBLE_PLACE_LENGTH / useFontScale();
  const cards = [{ ...card, x: 0, y: 0, ...CARD_SPANS.full }];
  return (
    <>
      <BoardGrid cards={cards} cardStyle="leaf" mode="readOnly" width={width} />
      {card.type === 'weather' && card.payload.place.length > maxPlaceLength && (
        <Text aria-hidden color="textSecondary">
          {card.payload.place}
        </Text>
      )}
    </>
  );
}

export function CardDetailContent({ card }: { card: Card }) {
  if (card.type === 'note') {
    return (
      <CardSurface card={card}>
        <Text selectable variant="proseLarge">
          {card.payload.text}
        </Text>
      </CardSurface>
    );
  }
  if (card.type === 'link') {
    return (
      <CardSurface card={card}>
        {card.payload.title !== null && <Text variant="subheading">{card.payload.title}</Text>}
        <Text selectable variant="label" color="textSecondary">
          {card.payload.url}
        </Text>
      </CardSurface>
    );
  }
  if (card.type === 'checklist') {
    return card.payload.items.map((item) => <ChecklistItemRow key={item.id} item={item} />);
  }
  return <EnlargedCard card={card} />;
}

const styles = StyleSheet.create({
  surface: { ...leafCorners, gap: spacing.xs, padding: spacing.md },
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flex: 1 },
});
