import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { create } from 'zustand';

import { useIsOnline } from '../network/use-is-online';
import { useServices } from '../services';
import { useSessionState } from '../session/session-hooks';
import { useSyncEngine } from '../sync/sync-hooks';
import type { RealtimeSocket, SocketEventName, SocketEvents } from './realtime-socket';
import { startRealtimeSync } from './realtime-sync';

const useSocketStore = create<{ socket: RealtimeSocket | null }>(() => ({ socket: null }));

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Keeps one socket open while the user is signed in and the app is online and in the foreground. */
export function useRealtimeConnection(): void {
  const { apiUrl, openSocket } = useServices();
  const engine = useSyncEngine();
  const token = useSessionState((state) => (state.status === 'signedIn' ? state.token : null));
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());

  useEffect(() => {
    if (token === null || !isOnline || !isInForeground) return;
    const socket = openSocket({ url: apiUrl, token });
    useSocketStore.setState({ socket });
    return startRealtimeSync(socket, engine);
  }, [apiUrl, openSocket, engine, token, isOnline, isInForeground]);
}

/** Events are not replayed, so a feature that depends on one also reloads on `connect`. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  listener: (body: SocketEvents[Name]) => void,
): void {
  const socket = useSocketStore((state) => state.socket);
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket?.subscribe(name, (body) => handleEvent(body)), [socket, name]);
}
