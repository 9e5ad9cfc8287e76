import type { BackgroundPatternName } from '@dayleaf/tokens';

interface PatternTile {
  width: number;
  height: number;
  /** Relative SVG paths, each of which starts at the tile's top left corner. */
  shapes: readonly string[];
  /** When undefined, the shapes are filled. */
  strokeWidth?: number;
}

const DOT = 'a1 1 0 1 0 2 0a1 1 0 1 0-2 0';

export const PATTERN_TILES: Record<BackgroundPatternName, PatternTile> = {
  dots: { width: 16, height: 16, shapes: ['m8 8h0.1'], strokeWidth: 2.4 },
  lines: { width: 200, height: 26, shapes: ['m0 20h200'], strokeWidth: 1 },
  grid: { width: 20, height: 20, shapes: ['m0 10h20', 'm10 0v20'], strokeWidth: 1 },
  stars: {
    width: 96,
    height: 96,
    shapes: [
      'm20 14q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6',
      'm66 62q0.7 3.3 4 4q-3.3 0.7-4 4q-0.7-3.3-4-4q3.3-0.7 4-4',
      `m54 12${DOT}`,
      `m82 34${DOT}`,
      `m42 46${DOT}`,
      `m10 62${DOT}`,
      `m34 84${DOT}`,
      `m88 88${DOT}`,
    ],
  },
  leaves: {
    width: 56,
    height: 56,
    shapes: ['m7 7q14 0 14 14q-14 0-14-14', 'm49 35q0 14-14 14q0-14 14-14'],
  },
  waves: { width: 36, height: 20, shapes: ['m0 10q9-7 18 0t18 0'], strokeWidth: 1.4 },
  checks: { width: 48, height: 48, shapes: ['h24v24h-24z', 'm24 24h24v24h-24z'] },
  confetti: {
    width: 72,
    height: 72,
    shapes: [
      'm8 12l5-4',
      'm38 6l2 6',
      'm60 22l6 1',
      'm22 34l5 4',
      'm48 44l-3 5',
      'm8 56l1 6',
      'm32 64l6-2',
      'm62 60h0.1',
      'm42 27h0.1',
    ],
    strokeWidth: 2.6,
  },
  stripes: { width: 32, height: 200, shapes: ['m8 0h16v200h-16z'] },
};

/** Returns one SVG path that repeats `tile` over an area of `width` by `height`. */
export function buildPatternPath(tile: PatternTile, width: number, height: number): string {
  const subpaths: string[] = [];
  for (let y = 0; y < height; y += tile.height) {
    for (let x = 0; x < width; x += tile.width) {
      subpaths.push(...tile.shapes.map((shape) => `M${x} ${y}${shape}`));
    }
  }
  return subpaths.join('');
}
