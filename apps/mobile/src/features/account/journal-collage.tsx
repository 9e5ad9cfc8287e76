import { leafCorners, moodCardColors, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { Text } from '../../shared/components/text';
import { createStyleHook } from '../../shared/theme/theme';
import { MoodFace } from '../cards/mood/mood-face';
import { MOOD_LABELS } from '../cards/mood/mood-labels';
import { LandscapeArtwork } from './landscape-artwork';

/** Three overlapping cards, as decoration. */
export function JournalCollage() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.collage}>
      <View style={[styles.card, styles.photoCard]}>
        <View style={styles.photoClip}>
          <LandscapeArtwork size={172} />
        </View>
      </View>
      <View style={[styles.card, styles.moodCard]}>
        <MoodFace level={5} size={42} />
        <Text variant="captionStrong" allowFontScaling={false}>
          {MOOD_LABELS[5]}
        </Text>
      </View>
      <View style={[styles.card, styles.noteCard]}>
        <Text variant="proseSmall" allowFontScaling={false}>
          Walked the long way.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ scheme, colors }) => ({
  collage: { width: 284, height: 212 },
  card: {
    ...leafCorners,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  photoCard: { top: 18, left: 10, transform: [{ rotate: '-6deg' }] },
  photoClip: { ...leafCorners, overflow: 'hidden' },
  moodCard: {
    top: 4,
    right: 12,
    width: 80,
    height: 82,
    gap: spacing.xxs,
    backgroundColor: moodCardColors[scheme][5],
    transform: [{ rotate: '7deg' }],
  },
  noteCard: {
    right: 2,
    bottom: 6,
    width: 178,
    height: 74,
    backgroundColor: colors.cardNote,
    transform: [{ rotate: '4deg' }],
  },
}));
