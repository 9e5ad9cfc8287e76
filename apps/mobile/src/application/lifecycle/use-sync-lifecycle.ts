import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useProfileRefresh } from '../../features/account/profile-queries';
import { useRealtimeConnection } from '../../infrastructure/realtime/realtime-hooks';
import { useSyncEngine } from '../../infrastructure/sync/sync-hooks';
import { useOnForeground } from '../../shared/react/use-on-foreground';

/** Runs the sync engine, with the triggers that come from the device and the socket. */
export function useSyncLifecycle(): void {
  const engine = useSyncEngine();
  useEffect(() => engine.start(), [engine]);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void engine.syncAfterReconnect();
      }),
    [engine],
  );
  useOnForeground(() => void engine.requestSync());
  useRealtimeConnection();
  useProfileRefresh();
}
