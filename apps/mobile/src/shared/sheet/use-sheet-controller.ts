import { durations } from '@dayleaf/tokens';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { navigateBack } from '../navigation/navigate-back';

export const SHEET_OPEN_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

export interface SheetController {
  /** 0 when the sheet is below the screen, 1 when it is fully open. */
  progress: SharedValue<number>;
  /** Slides the sheet out. Only the first call has an effect. */
  close: () => void;
}

/** Opens a sheet on mount. `onClosed` runs after the exit animation; by default it pops the route. */
export function useSheetController(onClosed: () => void = navigateBack): SheetController {
  const progress = useSharedValue(0);
  const isClosingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    progress.set(withTiming(1, SHEET_OPEN_TIMING));
    return () => {
      isMountedRef.current = false;
    };
  }, [progress]);

  // Unmounting also ends the animation. If the back button did that, `onClosed` would pop again.
  function finishClosing(): void {
    if (isMountedRef.current) onClosed();
  }

  function close(): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    Keyboard.dismiss();
    progress.set(withTiming(0, { duration: durations.short }, () => scheduleOnRN(finishClosing)));
  }

  return { progress, close };
}
