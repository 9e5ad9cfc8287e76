import { useEffect } from 'react';

import { useSession, useSessionState } from '../../infrastructure/session/session-hooks';
import { cacheProUntil, useSubscription } from './billing-queries';

/** A timeout overflows after 24.8 days, and does not advance while the device sleeps. */
const MAX_TIMEOUT_MS = 60_000;

/** Keeps the subscription current. At `proUntil`, it ends Pro and asks the server for a renewal. */
export function useSubscriptionLifecycle(): void {
  const session = useSession();
  const { refetch } = useSubscription();
  const proUntil = useSessionState(({ profile }) => (profile?.isPro ? profile.proUntil : null));

  useEffect(() => {
    if (proUntil === null) return;
    const expiryTime = Date.parse(proUntil);
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function checkExpiry(): void {
      const remainingMs = expiryTime - Date.now();
      if (remainingMs > 0) timeout = setTimeout(checkExpiry, Math.min(remainingMs, MAX_TIMEOUT_MS));
      else void cacheProUntil(session, proUntil).then(() => refetch());
    }
    checkExpiry();
    return () => clearTimeout(timeout);
  }, [proUntil, refetch, session]);
}
