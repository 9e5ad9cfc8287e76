/** For code that also runs in Node, which cannot import Reanimated's `clamp`. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
