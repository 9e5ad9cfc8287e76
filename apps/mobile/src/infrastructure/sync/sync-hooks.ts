import { useStore } from 'zustand';

import { createRequiredContext } from '../../shared/react/required-context';
import type { SyncEngine, SyncStatus } from './sync-engine';

export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');

export function useSyncStatus<Slice>(select: (status: SyncStatus) => Slice): Slice {
  return useStore(useSyncEngine().status, select);
}
