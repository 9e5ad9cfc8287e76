import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '../../src/infrastructure/network/network-monitor';

interface FakeNetworkMonitor extends NetworkMonitor {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const onlineState = createStore(() => true);
  return {
    setOnline: (isOnline) => onlineState.setState(isOnline),
    subscribe(listener) {
      listener(onlineState.getState());
      return onlineState.subscribe(listener);
    },
  };
}
