import { moodCardColors, radii, spacing } from '@dayleaf/tokens';
import { MOOD_LEVELS, type MoodLevel } from '@dayleaf/types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { useTheme } from '../../../shared/theme/theme';
import { MoodFace } from './mood-face';
import { MOOD_LABELS } from './mood-labels';

const MAX_FACE_SIZE = 46;
/** The share of the window's width that leaves room for the outline of the selected face. */
const FACE_WIDTH_RATIO = 0.125;

interface MoodScaleProps {
  selectedLevel?: MoodLevel | null;
  onSelect: (level: MoodLevel) => void;
}

/** The five faces as a row of buttons. */
export function MoodScale({ selectedLevel, onSelect }: MoodScaleProps) {
  const { colors, scheme } = useTheme();
  const faceSize = Math.min(useWindowDimensions().width * FACE_WIDTH_RATIO, MAX_FACE_SIZE);
  return (
    <View style={styles.row}>
      {MOOD_LEVELS.map((level) => {
        const isSelected = level === selectedLevel;
        return (
          <Touchable
            key={level}
            aria-label={MOOD_LABELS[level]}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(level)}
            style={[
              styles.option,
              isSelected && {
                borderColor: colors.accent,
                backgroundColor: moodCardColors[scheme][level],
              },
            ]}
          >
            <MoodFace level={level} size={faceSize} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {MOOD_LABELS[level]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
