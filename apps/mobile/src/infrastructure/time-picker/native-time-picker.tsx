import { spacing } from '@dayleaf/tokens';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { formatLocalTime } from '../../shared/dates/date-format';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useTheme } from '../../shared/theme/theme';
import type { TimePickerProps } from './time-picker';

interface PickerOptions {
  mode: 'time';
  timeZoneName: string;
  value: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/** The picker works in UTC, so that the value depends on neither the time zone nor the date. */
function buildPickerOptions({ value, onChange }: TimePickerProps): PickerOptions {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event, date) => onChange(date.toISOString().slice(11, 16)),
  };
}

function WheelTimePicker(props: TimePickerProps) {
  const { scheme } = useTheme();
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      aria-label={props.label}
      display="spinner"
      themeVariant={scheme}
      style={styles.wheel}
    />
  );
}

function DialogTimePicker(props: TimePickerProps) {
  const locale = useDeviceLocale();
  const formattedTime = formatLocalTime(props.value, locale);
  return (
    <Touchable
      aria-label={`${props.label}, ${formattedTime}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...buildPickerOptions(props),
          is24Hour: locale.hourCycle === 'h23',
        })
      }
      style={styles.button}
    >
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {formattedTime}
      </Text>
      <Text variant="labelStrong" color="accent">
        Change time
      </Text>
    </Touchable>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? DialogTimePicker : WheelTimePicker;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  button: { alignItems: 'center', padding: spacing.lg },
});
