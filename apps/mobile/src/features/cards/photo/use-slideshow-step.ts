import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ComponentRef, type RefObject } from 'react';
import { AppState, Dimensions, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SLIDE_DURATION_MS = 4500;

function intersectsWindow(left: number, top: number, width: number, height: number): boolean {
  const bounds = Dimensions.get('window');
  return left + width > 0 && left < bounds.width && top + height > 0 && top < bounds.height;
}

/** Counts the slides shown so far. It advances only while the view at `viewRef` is on screen. */
export function useSlideshowStep(viewRef: RefObject<ComponentRef<typeof View> | null>): number {
  const [stepCount, setStepCount] = useState(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isPlaying = isFocused && !isMotionReduced;

  useEffect(() => {
    if (!isPlaying) return;
    // One measurement per slide works inside any scroll view or pager, without scroll listeners.
    const interval = setInterval(() => {
      if (AppState.currentState === 'background') return;
      viewRef.current?.measureInWindow((...frame) => {
        if (intersectsWindow(...frame)) setStepCount((count) => count + 1);
      });
    }, SLIDE_DURATION_MS);
    return () => clearInterval(interval);
  }, [isPlaying, viewRef]);

  return stepCount;
}
