import { BoardView } from './board-view';
import { useTodayController } from './today-controller-provider';

export default function TodayScreen() {
  return <BoardView controller={useTodayController()} />;
}
