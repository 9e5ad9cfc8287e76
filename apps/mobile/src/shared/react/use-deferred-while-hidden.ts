import { useDeferredValue } from 'react';

/**
 * Returns `value` while `isVisible`. Otherwise the result starts as null and follows `value` in
 * low-priority renders, so that a preloaded page does not delay the visible one.
 */
export function useDeferredWhileHidden<Value>(value: Value, isVisible: boolean): Value | null {
  const deferredValue = useDeferredValue<Value | null>(value, null);
  return isVisible ? value : deferredValue;
}
