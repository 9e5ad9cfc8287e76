import { renderHook } from '@testing-library/react-native';

import { useSheetController } from './use-sheet-controller';

jest.mock('expo-router', () => ({}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (callback) => callback() }));
// Unlike the library's own mock, this animation ends only after its duration.
jest.mock('react-native-reanimated', () => ({
  Easing: { out: jest.fn() },
  useSharedValue: jest.fn().mockReturnValue({ set: jest.fn() }),
  withTiming: (_value, { duration }, onEnd) => setTimeout(() => onEnd?.(), duration),
}));
jest.useFakeTimers();

describe('useSheetController', () => {
  it('calls onClosed once for repeated close calls', async () => {
    const onClosed = jest.fn();
    const { result } = await renderHook(() => useSheetController(onClosed));

    result.current.close();
    result.current.close();
    await jest.advanceTimersByTimeAsync(1000);

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('does not call onClosed if the sheet unmounts while it is closing', async () => {
    const onClosed = jest.fn();
    const { result, unmount } = await renderHook(() => useSheetController(onClosed));

    result.current.close();
    await unmount();
    await jest.advanceTimersByTimeAsync(1000);

    expect(onClosed).not.toHaveBeenCalled();
  });
});
