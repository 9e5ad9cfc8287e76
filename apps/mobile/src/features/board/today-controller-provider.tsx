import type { PropsWithChildren } from 'react';

import { useToday } from '../../shared/dates/today-store';
import { createRequiredContext } from '../../shared/react/required-context';
import { useBoardController, type BoardController } from './use-board-controller';

const [TodayControllerContext, useTodayController] =
  createRequiredContext<BoardController>('TodayControllerContext');

export { useTodayController };

/** Shares the Today tab's state with the tab bar, whose "+" adds to the visible day. */
export function TodayControllerProvider({ children }: PropsWithChildren) {
  const controller = useBoardController(useToday());
  return <TodayControllerContext value={controller}>{children}</TodayControllerContext>;
}
