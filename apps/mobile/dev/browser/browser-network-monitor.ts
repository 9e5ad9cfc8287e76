import type { NetworkMonitor } from '../../src/infrastructure/network/network-monitor';

/** Follows the `online` and `offline` events, to which NetInfo does not listen in Chromium. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};
