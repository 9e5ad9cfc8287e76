import type { Profile } from '@dayleaf/types';
import { useStore } from 'zustand';

import { createRequiredContext } from '../../shared/react/required-context';
import type { ApiClient } from '../api/api-client';
import type { Session, SessionState } from './session';

/** The first element of every query key that holds server data. Sign-out removes those queries. */
export const SERVER_QUERY_KEY = 'server';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useSessionState<Slice>(select: (state: SessionState) => Slice): Slice {
  return useStore(useSession().state, select);
}

/** The cached profile, also while offline or expired. Null while signed out. */
export function useAccount(): Profile | null {
  return useSessionState((state) => state.profile);
}

/** False while signed out or expired. */
export function useIsSignedIn(): boolean {
  return useSessionState((state) => state.status === 'signedIn');
}

/** Null while signed out or expired, when the app makes no request. */
export function useApiClient(): ApiClient | null {
  return useSessionState((state) => state.api);
}
