import { useRef, useState, type SyntheticEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

const TRIGGER_DISTANCE = 110;
const INDICATOR_HEIGHT = 52;
const MOVEMENT_THRESHOLD = 8;
/** A pointer that rests longer than this before it moves is a long press, not a pull. */
const LONG_PRESS_MS = 300;

interface Position {
  clientX: number;
  clientY: number;
}

function isScrolled(element: Element | null): boolean {
  return element !== null && (element.scrollTop > 0 || isScrolled(element.parentElement));
}

/** Pull to refresh by touch or mouse. react-native-web passes the scroll view as `children`. */
export function BrowserRefreshControl({
  refreshing,
  onRefresh,
  enabled = true,
  tintColor,
  children,
}: RefreshControlProps) {
  const gesture = useRef<{ start: Position; startTime: number; distance: number }>(null);
  const [distance, setDistance] = useState(0);

  function startPull({ target, timeStamp }: SyntheticEvent, start?: Position): void {
    const canPull = enabled && !refreshing && target instanceof Element && !isScrolled(target);
    gesture.current = canPull && start ? { start, startTime: timeStamp, distance: 0 } : null;
  }

  function updatePull({ timeStamp }: SyntheticEvent, position?: Position): void {
    const current = gesture.current;
    if (!current || !position) return;
    const deltaX = Math.abs(position.clientX - current.start.clientX);
    const deltaY = position.clientY - current.start.clientY;
    if (Math.hypot(deltaX, deltaY) < MOVEMENT_THRESHOLD) return;
    const isOtherGesture = deltaX > deltaY || timeStamp - current.startTime > LONG_PRESS_MS;
    if (current.distance === 0 && isOtherGesture) return cancelPull();
    current.distance = Math.max(1, deltaY);
    setDistance(current.distance);
  }

  function cancelPull(): void {
    gesture.current = null;
    setDistance(0);
  }

  function finishPull(): void {
    if ((gesture.current?.distance ?? 0) >= TRIGGER_DISTANCE) void onRefresh?.();
    cancelPull();
  }

  const progress = refreshing ? 1 : Math.min(1, distance / TRIGGER_DISTANCE);
  return (
    <div
      style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 }}
      onMouseDownCapture={(event) => startPull(event, event)}
      onMouseMoveCapture={(event) => updatePull(event, event)}
      onMouseUpCapture={finishPull}
      onMouseLeave={cancelPull}
      onTouchStartCapture={(event) => startPull(event, event.touches[0])}
      onTouchMoveCapture={(event) => updatePull(event, event.touches[0])}
      onTouchEndCapture={finishPull}
      onTouchCancelCapture={cancelPull}
    >
      {progress > 0 && (
        <View
          style={[styles.indicator, { height: progress * INDICATOR_HEIGHT, opacity: progress }]}
        >
          <ActivityIndicator aria-label="Refreshing" color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({
  indicator: { justifyContent: 'center', overflow: 'hidden' },
});
