import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/infrastructure/time-picker/time-picker';

/** A test selects a time by changing the text to an `HH:mm` value. */
export function FakeTimePicker({ label, value, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
