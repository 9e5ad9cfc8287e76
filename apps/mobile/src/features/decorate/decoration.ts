import { backgrounds } from '@dayleaf/tokens';
import type { Board } from '@dayleaf/types';

import type { PlanLimits } from '../pro/plan-limits';

export type Decoration = Pick<Board, 'background' | 'cardStyle'>;

/** The board's current background is always included, so that it survives a lapse of Pro. */
export function listAvailableBackgroundIds(board: Decoration, limits: PlanLimits): string[] {
  return [board.background, ...backgrounds.slice(0, limits.backgroundCount).map(({ id }) => id)];
}
