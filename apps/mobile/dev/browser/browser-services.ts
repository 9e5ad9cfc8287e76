import type { Services } from '../../src/infrastructure/services';
import { openBrowserFileStorage } from './browser-file-storage';
import { browserNetworkMonitor } from './browser-network-monitor';
import { browserPhotoServices } from './browser-photos';
import { BrowserRefreshControl } from './browser-refresh-control';
import { browserSharing } from './browser-sharing';
import { browserTokenStorage } from './browser-token-storage';

/** Replacements for the services whose native modules do not run in a browser. */
export async function createBrowserServices(): Promise<Partial<Services>> {
  return {
    files: await openBrowserFileStorage(),
    ...browserPhotoServices,
    sharing: browserSharing,
    network: browserNetworkMonitor,
    tokenStorage: browserTokenStorage,
    RefreshControl: BrowserRefreshControl,
  };
}
