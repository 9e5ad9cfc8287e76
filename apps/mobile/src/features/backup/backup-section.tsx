import { useSyncStatus } from '../../infrastructure/sync/sync-hooks';
import { Button } from '../../shared/components/button';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { formatRelativeDate, formatTime } from '../../shared/dates/date-format';
import { toLocalDate } from '../../shared/dates/local-date';
import { useToday } from '../../shared/dates/today-store';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { usePlanLimits } from '../pro/use-plan-limits';
import { useBackupFailure, useBackupStatus } from './backup-queries';
import { useManualSync } from './use-manual-sync';

function useLastSyncText(): string | undefined {
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const today = useToday();
  const locale = useDeviceLocale();
  const failure = useBackupFailure();
  // A session also expires when the account and its backup are deleted.
  if (lastSyncedAt === null || failure === 'expired') return undefined;
  const date = toLocalDate(new Date(lastSyncedAt), locale.timeZone);
  return `Last backup: ${formatRelativeDate(date, today, locale)}, ${formatTime(lastSyncedAt, locale)}`;
}

export function BackupSection() {
  const { icon, label } = useBackupStatus();
  const lastSyncText = useLastSyncText();
  const { isSyncing, startSync } = useManualSync();
  const { hasFullResolutionBackup } = usePlanLimits();
  return (
    <ListGroup title="Backup">
      <ListRow icon={icon} title={label} subtitle={lastSyncText} />
      <ListRow
        icon="image"
        title="Photo backup"
        value={hasFullResolutionBackup ? 'Full size' : 'Standard'}
      />
      <Button label="Back up now" variant="plain" isBusy={isSyncing} onPress={startSync} />
    </ListGroup>
  );
}
