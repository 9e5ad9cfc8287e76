import { act, renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useSlideshowStep } from './use-slideshow-step';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

async function getStepAfterTenSeconds({ top = 100, isFocused = true, isMotionReduced = false }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const viewRef = { current: { measureInWindow: (onMeasure) => onMeasure(16, top, 174, 174) } };
  const { result } = await renderHook(() => useSlideshowStep(viewRef));
  await act(() => jest.advanceTimersByTime(10_000));
  return result.current;
}

beforeEach(() => jest.useFakeTimers());

describe('useSlideshowStep', () => {
  it('advances while the card is visible', async () => {
    expect(await getStepAfterTenSeconds({})).toBe(2);
  });

  it('pauses while the card is scrolled out of the window', async () => {
    expect(await getStepAfterTenSeconds({ top: -200 })).toBe(0);
  });

  it('pauses beneath another screen', async () => {
    expect(await getStepAfterTenSeconds({ isFocused: false })).toBe(0);
  });

  it('does not advance under Reduce Motion', async () => {
    expect(await getStepAfterTenSeconds({ isMotionReduced: true })).toBe(0);
  });
});
