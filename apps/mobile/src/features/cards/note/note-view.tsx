import { spacing, type TextVariant } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_ROW_TIMESTAMP } from '../../../infrastructure/journal/row-change';
import { Text } from '../../../shared/components/text';
import { formatTime } from '../../../shared/dates/date-format';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { CardViewProps } from '../card-definition';
import type { CardSize } from '../grid/card-size';
import { ClampedText } from '../renderer/clamped-text';

const TIME_ROW_HEIGHT = 18;
/** A full-width note above this length uses smaller type, so that more of it shows. */
const LARGE_TYPE_MAX_LENGTH = 100;

const LAYOUTS: Record<CardSize, { variant: TextVariant; padding: number; hasTime: boolean }> = {
  small: { variant: 'proseTiny', padding: spacing.xs, hasTime: false },
  wide: { variant: 'proseSmall', padding: spacing.sm, hasTime: false },
  square: { variant: 'prose', padding: 14, hasTime: true },
  full: { variant: 'proseLarge', padding: 14, hasTime: true },
};

export function NoteView({ card, size, height }: CardViewProps<'note'>) {
  const locale = useDeviceLocale();
  const { text } = card.payload;
  const isLongNote = size === 'full' && text.length > LARGE_TYPE_MAX_LENGTH;
  const { variant, padding, hasTime } = LAYOUTS[isLongNote ? 'square' : size];
  const maxHeight = height - (hasTime ? 2 * spacing.sm + TIME_ROW_HEIGHT : spacing.sm);

  return (
    <View style={[hasTime ? styles.tallCard : styles.shortCard, { paddingHorizontal: padding }]}>
      <ClampedText variant={variant} maxHeight={maxHeight}>
        {text}
      </ClampedText>
      {/* A friend's note arrives without its creation time. */}
      {hasTime && card.createdAt !== DEFAULT_ROW_TIMESTAMP && (
        <Text variant="overline" color="textSecondary">
          {formatTime(card.createdAt, locale)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortCard: { flex: 1, justifyContent: 'center' },
  tallCard: { flex: 1, justifyContent: 'space-between', paddingVertical: spacing.sm },
});
