/** A pointer that moves farther than this has made a gesture instead of a tap. */
const MAX_TAP_DISTANCE = 12;

function isScrollDisabled(target: EventTarget | null): boolean {
  if (!(target instanceof Element)) return false;
  const { touchAction, overflowY } = getComputedStyle(target);
  return (
    (touchAction === 'none' && overflowY === 'hidden') || isScrollDisabled(target.parentElement)
  );
}

/**
 * On a phone, an active gesture blocks scrolling and cancels the press beneath it. A browser reads
 * `touch-action` only when a touch starts, and sends a click after a drag.
 */
export function installTouchArbitration(): void {
  let downEvent: PointerEvent | undefined;
  let isClickCanceled = false;

  function recordPointerDown(event: PointerEvent): void {
    downEvent = event;
  }

  function recordPointerUp({ x, y, target }: PointerEvent): void {
    const distance = downEvent ? Math.hypot(x - downEvent.x, y - downEvent.y) : 0;
    isClickCanceled = distance > MAX_TAP_DISTANCE || isScrollDisabled(target);
  }

  function filterClick(event: MouseEvent): void {
    // `detail` is 0 for a click that comes from the keyboard.
    if (isClickCanceled && event.detail > 0) event.stopPropagation();
  }

  function filterTouchMove(event: TouchEvent): void {
    if (event.cancelable && isScrollDisabled(event.target)) event.preventDefault();
  }

  addEventListener('pointerdown', recordPointerDown, { capture: true });
  addEventListener('pointerup', recordPointerUp, { capture: true });
  addEventListener('click', filterClick, { capture: true });
  addEventListener('touchmove', filterTouchMove, { capture: true, passive: false });
}
