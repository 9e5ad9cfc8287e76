import { radii, sizes } from '@dayleaf/tokens';
import { View } from 'react-native';

import { createStyleHook } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.control - SEGMENT_INSET },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
