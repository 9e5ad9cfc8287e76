import { leafCorners, moodCardColors, spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../shared/components/icon';
import { useTheme } from '../../../shared/theme/theme';
import { CARD_APPEARANCES } from '../../cards/card-appearance';
import { MoodFace } from '../../cards/mood/mood-face';

const COLUMNS = [
  { level: 4, type: 'wakeup', rotate: '-5deg' },
  { level: 5, type: 'bedtime', rotate: '5deg' },
] as const;

/** Two members' columns in miniature. */
export function BoxArtwork() {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.columns}>
      {COLUMNS.map(({ level, type, rotate }) => (
        <View key={type} style={{ gap: spacing.xs, transform: [{ rotate }] }}>
          <View style={[styles.card, { backgroundColor: moodCardColors[scheme][level] }]}>
            <MoodFace level={level} size={48} />
          </View>
          <View style={[styles.card, { backgroundColor: colors[CARD_APPEARANCES[type].color] }]}>
            <Icon name={CARD_APPEARANCES[type].icon} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg, paddingBottom: spacing.sm },
  card: { ...leafCorners, width: 88, alignItems: 'center', paddingVertical: spacing.sm },
});
