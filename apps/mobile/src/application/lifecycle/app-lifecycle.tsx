import { useDraftRecovery } from '../../features/cards/editor/use-draft-recovery';
import { useDayRollover } from './use-day-rollover';
import { useQueryEnvironment } from './use-query-environment';

/** Runs the effects that belong to no screen. As a leaf, its updates re-render nothing else. */
export function AppLifecycle(): null {
  useQueryEnvironment();
  useDayRollover();
  useDraftRecovery();
  return null;
}
