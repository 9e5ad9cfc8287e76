import { spacing, type TextVariant } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { CardViewProps } from '../card-definition';
import type { CardSize } from '../grid/card-size';
import { WIDE_ICON_RATIO } from '../renderer/card-layouts';
import { formatCreationTime } from '../renderer/creation-time';
import { MoodFace } from './mood-face';
import { MOOD_LABELS } from './mood-labels';

interface MoodLayout {
  /** The face's diameter as a share of the card's height. */
  faceRatio: number;
  labelVariant: TextVariant;
  tagVariant: TextVariant;
  gap: number;
}

const LAYOUTS: Record<CardSize, MoodLayout> = {
  small: {
    faceRatio: 0.52,
    labelVariant: 'captionStrong',
    tagVariant: 'caption',
    gap: spacing.xxs,
  },
  wide: {
    faceRatio: WIDE_ICON_RATIO,
    labelVariant: 'subheading',
    tagVariant: 'body',
    gap: spacing.xs,
  },
  square: { faceRatio: 0.5, labelVariant: 'title', tagVariant: 'subheading', gap: spacing.sm },
  full: { faceRatio: 0.62, labelVariant: 'screenTitle', tagVariant: 'title', gap: spacing.lg },
};

export function MoodView({ card, size, height }: CardViewProps<'mood'>) {
  const creationTime = formatCreationTime(card, useDeviceLocale());
  const { level, tag } = card.payload;
  const { faceRatio, labelVariant, tagVariant, gap } = LAYOUTS[size];
  const isHorizontal = size === 'wide' || size === 'full';

  return (
    <View
      style={[
        styles.card,
        isHorizontal && styles.horizontalCard,
        size === 'wide' && styles.wideCard,
        { gap },
      ]}
    >
      <MoodFace level={level} size={Math.round(height * faceRatio)} />
      <View style={styles.texts}>
        {isHorizontal && (
          <Text variant="overline" color="textSecondary" numberOfLines={1}>
            {size === 'full' && creationTime !== null ? `Feeling · ${creationTime}` : 'Feeling'}
          </Text>
        )}
        <Text variant={labelVariant} numberOfLines={1} adjustsFontSizeToFit>
          {MOOD_LABELS[level]}
          {tag !== null && <Text variant={tagVariant}> {tag}</Text>}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  horizontalCard: { flexDirection: 'row', paddingHorizontal: spacing.xxs },
  // Aligns the face with the icons of the wide cards above and below it.
  wideCard: { justifyContent: 'flex-start', paddingLeft: spacing.sm },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
