import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProfileRefresh } from '../../features/account/profile-queries';
import { ApiError } from '../../infrastructure/api/api-error';
import { useRealtimeConnection } from '../../infrastructure/realtime/realtime-hooks';
import type { SyncEngine } from '../../infrastructure/sync/sync-engine';
import { useSyncEngine } from '../../infrastructure/sync/sync-hooks';
import { useOnForeground } from '../../shared/react/use-on-foreground';

/** Clears a failure from the time offline, which would otherwise show until the sync has ended. */
function resumeSync(engine: SyncEngine): void {
  const { error } = engine.status.getState();
  if (error instanceof ApiError && error.kind === 'unreachable')
    engine.status.setState({ error: null });
  void engine.requestSync();
}

/** Runs the sync engine, with the triggers that come from the device and the socket. */
export function useSyncLifecycle(): void {
  const engine = useSyncEngine();
  useEffect(() => engine.start(), [engine]);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) resumeSync(engine);
      }),
    [engine],
  );
  useOnForeground(() => void engine.requestSync());
  useRealtimeConnection();
  useProfileRefresh();
}
