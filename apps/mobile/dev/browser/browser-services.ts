import type { Services } from '../../src/infrastructure/services';
import { openBrowserFileStorage } from './browser-file-storage';
import { browserPhotoServices } from './browser-photos';
import { browserSharing } from './browser-sharing';

/** Replacements for the services whose native modules do not run in a browser. */
export async function createBrowserServices(): Promise<Partial<Services>> {
  return {
    files: await openBrowserFileStorage(),
    ...browserPhotoServices,
    sharing: browserSharing,
  };
}
