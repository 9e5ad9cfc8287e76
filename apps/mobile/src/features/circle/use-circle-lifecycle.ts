import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useJournalStore } from '../../infrastructure/journal/journal-hooks';
import { useSocketEvent } from '../../infrastructure/realtime/realtime-hooks';
import { useServices } from '../../infrastructure/services';
import { useAccount, useIsSignedIn } from '../../infrastructure/session/session-hooks';
import { addUnseenActivity } from './activity/activity-queries';
import { circleKeys, useInvalidation } from './circle-cache';
import { deleteCachedCircle } from './friends/circle-repository';
import { useCircleQuery } from './friends/friend-queries';

function usePushMessages(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();

  useEffect(() => (isSignedIn ? pushGateway.register() : undefined), [pushGateway, isSignedIn]);
  useEffect(
    () =>
      pushGateway.onMessage((activity) => {
        addUnseenActivity(queryClient, activity);
        void queryClient.invalidateQueries({ queryKey: circleKeys.friends });
        void queryClient.invalidateQueries({ queryKey: circleKeys.days });
      }),
    [pushGateway, queryClient],
  );
}

function useCachedCircleCleanup(): void {
  const store = useJournalStore();
  const isSignedOut = useAccount() === null;

  useEffect(() => {
    if (!isSignedOut) return;
    // The next signed-out launch repeats a deletion that failed.
    store.write(({ connection }) => deleteCachedCircle(connection)).catch(() => undefined);
  }, [store, isSignedOut]);
}

/** Keeps the friend list and the unseen activity current while the user is signed in. */
export function useCircleLifecycle(): void {
  const reloadAll = useInvalidation(circleKeys.all);
  const reloadFriends = useInvalidation(circleKeys.friends);

  useCircleQuery();
  usePushMessages();
  useCachedCircleCleanup();
  useSocketEvent('connect', () => void reloadAll());
  // A deleted comment also ends its activity, and a new name also shows in the friend list.
  useSocketEvent('day:changed', () => void reloadAll());
  // This is the only event that the server sends when a friendship ends.
  useSocketEvent('sync:available', () => void reloadFriends());
}
