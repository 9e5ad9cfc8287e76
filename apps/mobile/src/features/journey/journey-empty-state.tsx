import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { useToday } from '../../shared/dates/today-store';
import { useTheme } from '../../shared/theme/theme';
import { MoodFace } from '../cards/mood/mood-face';
import { openCardPicker } from '../cards/picker/open-card-picker';

const FACES = [
  { level: 3, size: 34, left: 0, top: 80 },
  { level: 4, size: 38, left: 72, top: 40 },
  { level: 5, size: 50, left: 182, top: 0 },
] as const;

function JourneyArtwork() {
  const { colors } = useTheme();
  return (
    <View>
      <Svg width={232} height={128}>
        <Path
          d="M17 97C55 97 58 58 91 58S125 76 144 74S178 25 207 25"
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1.5 8"
        />
      </Svg>
      {FACES.map(({ level, size, left, top }) => (
        <View key={level} style={{ position: 'absolute', left, top }}>
          <MoodFace level={level} size={size} />
        </View>
      ))}
    </View>
  );
}

export function JourneyEmptyState() {
  const today = useToday();
  return (
    <View style={styles.container}>
      <EmptyState artwork={<JourneyArtwork />} title="Add a few days to see your journey">
        <Button
          label="Add a card"
          icon="add"
          variant="secondary"
          onPress={() => openCardPicker(today)}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  // A larger `maxWidth` leaves one word on the title's second line.
  container: { flexGrow: 1, width: '100%', maxWidth: 300, alignSelf: 'center' },
});
