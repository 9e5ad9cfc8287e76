import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './network-monitor';

export const netInfoMonitor: NetworkMonitor = {
  subscribe(listener) {
    // The default reachability probe requests a Google URL, also while the user is signed out.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while unknown; a request is then the best test.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
