import { useTemporaryFileCleanup } from '../../features/archive/use-temporary-file-cleanup';
import { useBoxLifecycle } from '../../features/boxes/use-box-lifecycle';
import { useDraftRecovery } from '../../features/cards/editor/use-draft-recovery';
import { useLinkPreviewJob } from '../../features/cards/link/use-link-preview-job';
import { useCircleLifecycle } from '../../features/circle/use-circle-lifecycle';
import { useMediaLifecycle } from '../../features/media/use-media-lifecycle';
import { useSubscriptionLifecycle } from '../../features/pro/use-subscription-lifecycle';
import { useReminderReconciliation } from '../../features/reminders/use-reminder-reconciliation';
import { useRoutineGeneration } from '../../features/routines/use-routine-generation';
import { useNativeAppearance } from '../../features/settings/use-native-appearance';
import { useDayRollover } from './use-day-rollover';
import { useDeletedCardPurge } from './use-deleted-card-purge';
import { useQueryEnvironment } from './use-query-environment';
import { useSyncLifecycle } from './use-sync-lifecycle';

/** Runs the effects that belong to no screen. As a leaf, its updates re-render nothing else. */
export function AppLifecycle(): null {
  useQueryEnvironment();
  useSyncLifecycle();
  useSubscriptionLifecycle();
  useMediaLifecycle();
  useBoxLifecycle();
  useCircleLifecycle();
  useTemporaryFileCleanup();
  useDayRollover();
  useDeletedCardPurge();
  useDraftRecovery();
  useRoutineGeneration();
  useLinkPreviewJob();
  useNativeAppearance();
  useReminderReconciliation();
  return null;
}
