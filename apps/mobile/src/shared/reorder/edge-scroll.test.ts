import { getEdgeScrollVelocity } from './edge-scroll';

const VIEWPORT_HEIGHT = 600;

describe('getEdgeScrollVelocity', () => {
  it('is 0 away from the edges', () => {
    expect(getEdgeScrollVelocity(200, 100, VIEWPORT_HEIGHT)).toBe(0);
  });

  it('is 0 for a press at an edge that has not moved', () => {
    expect(getEdgeScrollVelocity(590, 2, VIEWPORT_HEIGHT)).toBe(0);
  });

  it('is negative at the top edge', () => {
    expect(getEdgeScrollVelocity(200, -190, VIEWPORT_HEIGHT)).toBeLessThan(0);
  });

  it('increases toward the bottom edge', () => {
    expect(getEdgeScrollVelocity(200, 390, VIEWPORT_HEIGHT)).toBeGreaterThan(
      getEdgeScrollVelocity(200, 350, VIEWPORT_HEIGHT),
    );
  });
});
