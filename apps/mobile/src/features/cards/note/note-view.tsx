import { spacing, type TextVariant } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { CardViewProps } from '../card-definition';
import type { CardSize } from '../grid/card-size';
import { TALL_CARD_PADDING } from '../renderer/card-layouts';
import { ClampedText } from '../renderer/clamped-text';
import { formatCreationTime } from '../renderer/creation-time';

const TIME_ROW_HEIGHT = 18;
/** A full-width note above this length uses smaller type, so that more of it shows. */
const LARGE_TYPE_MAX_LENGTH = 100;
/** A narrower square note uses smaller type, so that it holds as much as on a larger phone. */
const MIN_WIDTH_FOR_REGULAR_TYPE = 150;

const LAYOUTS: Record<CardSize, { variant: TextVariant; padding: number; hasTime: boolean }> = {
  small: { variant: 'proseTiny', padding: spacing.xs, hasTime: false },
  wide: { variant: 'proseSmall', padding: spacing.sm, hasTime: false },
  square: { variant: 'prose', padding: TALL_CARD_PADDING, hasTime: true },
  full: { variant: 'proseLarge', padding: TALL_CARD_PADDING, hasTime: true },
};

export function NoteView({ card, size, width, height }: CardViewProps<'note'>) {
  const creationTime = formatCreationTime(card, useDeviceLocale());
  const { text } = card.payload;
  const isLongNote = size === 'full' && text.length > LARGE_TYPE_MAX_LENGTH;
  const isNarrowSquare = size === 'square' && width < MIN_WIDTH_FOR_REGULAR_TYPE;
  const { variant, padding, hasTime } = LAYOUTS[isLongNote ? 'square' : size];
  const maxHeight = height - (hasTime ? 2 * spacing.sm + TIME_ROW_HEIGHT : spacing.sm);

  return (
    <View style={[hasTime ? styles.tallCard : styles.shortCard, { paddingHorizontal: padding }]}>
      <ClampedText variant={isNarrowSquare ? 'proseSmall' : variant} maxHeight={maxHeight}>
        {text}
      </ClampedText>
      {hasTime && creationTime !== null && (
        <Text variant="overline" color="textSecondary">
          {creationTime}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortCard: { flex: 1, justifyContent: 'center' },
  tallCard: { flex: 1, justifyContent: 'space-between', paddingVertical: spacing.sm },
});
