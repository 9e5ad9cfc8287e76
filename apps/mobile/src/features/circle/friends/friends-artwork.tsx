import { leafCorners, moodCardColors, spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../shared/theme/theme';
import { MoodFace } from '../../cards/mood/mood-face';

const FACES = [
  { level: 4, size: 44, rotate: '-8deg' },
  { level: 5, size: 64, rotate: '0deg' },
  { level: 4, size: 44, rotate: '8deg' },
] as const;

export function FriendsArtwork() {
  const cardColors = moodCardColors[useTheme().scheme];
  return (
    <View style={styles.row}>
      {FACES.map(({ level, size, rotate }) => (
        <View
          key={rotate}
          style={[styles.card, { backgroundColor: cardColors[level], transform: [{ rotate }] }]}
        >
          <MoodFace level={level} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, paddingBottom: spacing.xs },
  card: { ...leafCorners, padding: spacing.md },
});
