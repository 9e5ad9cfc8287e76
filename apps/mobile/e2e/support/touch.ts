import type { Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 10;

export interface Point {
  x: number;
  y: number;
}

export interface Touch {
  moveBy: (distance: Partial<Point>) => Promise<void>;
  release: () => Promise<void>;
}

export async function getBounds(
  locator: Locator,
): Promise<Point & { width: number; height: number }> {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error('locator has no bounding box');
  return bounds;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Starts a real touch, which the browser can also turn into scrolling. */
export async function startTouch(page: Page, start: Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let point = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    async moveBy({ x = 0, y = 0 }) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        point = { x: point.x + x / MOVE_STEP_COUNT, y: point.y + y / MOVE_STEP_COUNT };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },
  };
}

export async function swipeFrom(page: Page, start: Point, distance: Partial<Point>): Promise<void> {
  const touch = await startTouch(page, start);
  await touch.moveBy(distance);
  await touch.release();
}
