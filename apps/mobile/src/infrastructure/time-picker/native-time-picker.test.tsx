import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TEST_LOCALE } from '../../../test/factories';
import { DeviceLocaleContext } from '../../shared/locale/device-locale';
import { NativeTimePicker } from './native-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the library received. */
async function openPicker(onChange = jest.fn()) {
  await render(
    <DeviceLocaleContext value={TEST_LOCALE}>
      <NativeTimePicker label="Bedtime" value="21:30" onChange={onChange} />
    </DeviceLocaleContext>,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  await userEvent.press(screen.getByRole('button', { name: 'Bedtime, 21:30' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

describe('NativeTimePicker', () => {
  it('passes the value as a UTC time', async () => {
    expect(await openPicker()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T21:30:00Z'),
    });
  });

  it('reports the selection as HH:mm', async () => {
    const onChange = jest.fn();
    const options = await openPicker(onChange);
    const date = new Date('2000-01-01T07:05:00Z');

    options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

    expect(onChange).toHaveBeenCalledWith('07:05');
  });
});
