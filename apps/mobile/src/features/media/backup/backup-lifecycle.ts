import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import type { Session } from '../../../infrastructure/session/session';
import { PLAN_LIMITS } from '../../pro/plan-limits';
import { hasActivePro } from '../../pro/use-plan-limits';
import type { MediaDependencies } from '../photo-storage';
import { useTransferProgress } from '../transfer-progress';
import { createMediaApi } from './media-api';
import { createPhotoBackup, type PhotoBackup } from './photo-backup';

/** `backup` is null unless a user is signed in. */
export const useActiveBackup = create<{ backup: PhotoBackup | null }>(() => ({ backup: null }));

export function processBackupQueues(): void {
  void useActiveBackup.getState().backup?.processQueues();
}

function createSessionBackup(
  dependencies: MediaDependencies,
  { state }: Session,
  signal: AbortSignal,
): PhotoBackup | null {
  const { api, profile } = state.getState();
  if (!api) return null;
  return createPhotoBackup({
    ...dependencies,
    api: createMediaApi(api),
    userId: profile.id,
    signal,
    isOnline: () => onlineManager.isOnline(),
    hasFullResolutionBackup: () =>
      PLAN_LIMITS[hasActivePro(state.getState().profile) ? 'pro' : 'free'].hasFullResolutionBackup,
    onProgress: (direction, progress) => useTransferProgress.setState({ [direction]: progress }),
  });
}

/**
 * Runs the photo backup whenever a user is signed in, and returns the function that stops it. It
 * subscribes outside React, so that a sign-out stops transfers before it deletes any file.
 */
export function startPhotoBackup(dependencies: MediaDependencies, session: Session): () => void {
  let controller = new AbortController();

  function restartBackup(): void {
    controller.abort();
    controller = new AbortController();
    useActiveBackup.setState({
      backup: createSessionBackup(dependencies, session, controller.signal),
    });
  }

  const unsubscribeFunctions = [
    session.state.subscribe((current, previous) => {
      const isNewSession = current.api !== previous.api;
      if (isNewSession) restartBackup();
      if (isNewSession || current.profile?.proUntil !== previous.profile?.proUntil) {
        processBackupQueues();
      }
    }),
    dependencies.store.subscribe((changes) => {
      if (
        changes.some(({ entityType, after }) => entityType === 'card' && after.type === 'photo')
      ) {
        void useActiveBackup.getState().backup?.processUploads();
      }
    }),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) void useActiveBackup.getState().backup?.retryTransfers();
    }),
  ];
  restartBackup();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
    useActiveBackup.setState({ backup: null });
  };
}
