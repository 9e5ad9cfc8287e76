import { radii, sizes, spacing } from '@dayleaf/tokens';
import { useWindowDimensions, View } from 'react-native';

import { SectionTitle } from '../../../shared/components/section-title';
import { Text } from '../../../shared/components/text';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/feedback/haptics';
import { createStyleHook } from '../../../shared/theme/theme';
import { WeatherArtwork } from './weather-artwork';
import { getWeatherGroup, WEATHER_GROUPS } from './weather-codes';

const TITLE = 'How was the sky?';
/** Below this window width, at a font scale of 1, the options take two rows. */
const MIN_WIDTH_FOR_ONE_ROW = 360;

const OPTIONS = [
  { group: 'clear', label: 'Clear' },
  { group: 'partlyCloudy', label: 'Mixed' },
  { group: 'cloudy', label: 'Cloudy' },
  { group: 'rain', label: 'Rain' },
  { group: 'snow', label: 'Snow' },
  { group: 'thunderstorm', label: 'Storm' },
] as const;

interface WeatherCodePickerProps {
  code: number | null;
  /** Pressing the selected option again passes null. */
  onChange: (code: number | null) => void;
}

export function WeatherCodePicker({ code, onChange }: WeatherCodePickerProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW ? sizes.touchTarget : '30%';
  return (
    <View style={styles.container}>
      <SectionTitle isIndented={false}>{TITLE}</SectionTitle>
      <View role="radiogroup" aria-label={TITLE} style={styles.options}>
        {OPTIONS.map(({ group, label }) => {
          const [optionCode] = WEATHER_GROUPS[group].codes;
          const isSelected = getWeatherGroup(code) === group;
          return (
            <Touchable
              key={group}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => {
                playHaptic('selection');
                onChange(isSelected ? null : optionCode);
              }}
              style={[styles.option, isSelected && styles.selectedOption, { flexBasis }]}
            >
              <WeatherArtwork code={optionCode} size={34} />
              <Text variant={isSelected ? 'captionStrong' : 'caption'}>{label}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.cardWeather,
    backgroundColor: colors.cardWeather,
  },
  selectedOption: { borderColor: colors.accent },
}));
