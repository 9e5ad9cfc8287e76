import { radii, sizes, spacing } from '@dayleaf/tokens';
import { useEffect, useRef, type ComponentRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { TimePickerProps } from '../../src/infrastructure/time-picker/time-picker';
import { Text } from '../../src/shared/components/text';
import { createStyleHook } from '../../src/shared/theme/theme';

const ROW_HEIGHT = sizes.touchTarget;
const WHEEL_PADDING = 2 * ROW_HEIGHT;
const SCROLL_END_TIMEOUT_MS = 120;

interface WheelProps {
  label: string;
  optionCount: number;
  value: string;
  onChange: (value: string) => void;
}

function formatOption(index: number): string {
  return String(index).padStart(2, '0');
}

function Wheel({ label, optionCount, value, onChange }: WheelProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const options = Array.from({ length: optionCount }, (_, index) => formatOption(index));

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Number(value) * ROW_HEIGHT, animated: false });
    return () => clearTimeout(timeoutRef.current);
  }, [value]);

  function selectAfterScroll(offset: number): void {
    clearTimeout(timeoutRef.current);
    const option = options[Math.round(offset / ROW_HEIGHT)];
    if (option === undefined || option === value) return;
    timeoutRef.current = setTimeout(() => onChange(option), SCROLL_END_TIMEOUT_MS);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="time-wheel"
      role="radiogroup"
      aria-label={label}
      scrollEventThrottle={16}
      onScroll={(event) => selectAfterScroll(event.nativeEvent.contentOffset.y)}
      style={styles.wheel}
      contentContainerStyle={styles.options}
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.option}
        >
          <Text variant="keypad" color={option === value ? 'textPrimary' : 'textSecondary'}>
            {option}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

/** Hour and minute wheels. preview.css adds their snapping and faded ends. */
export function BrowserTimePicker({ label, value, onChange }: TimePickerProps) {
  const styles = useStyles();
  const hour = value.slice(0, 2);
  const minute = value.slice(3);
  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <View style={styles.selection} />
      <Wheel
        label="Hour"
        optionCount={24}
        value={hour}
        onChange={(nextHour) => onChange(`${nextHour}:${minute}`)}
      />
      <Text aria-hidden variant="keypad">
        :
      </Text>
      <Wheel
        label="Minute"
        optionCount={60}
        value={minute}
        onChange={(nextMinute) => onChange(`${hour}:${nextMinute}`)}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: ROW_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  wheel: { flexGrow: 0, width: 72, height: ROW_HEIGHT + 2 * WHEEL_PADDING },
  options: { paddingVertical: WHEEL_PADDING },
  option: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
