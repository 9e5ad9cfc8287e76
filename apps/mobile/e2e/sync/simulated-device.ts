import { setImmediate } from 'node:timers/promises';

import { completeSignIn } from '../../src/features/account/account-actions';
import type { TextCard } from '../../src/features/conflicts/conflict-resolution';
import { createBlobDocuments } from '../../test/fakes/blob-documents';
import { fakeImageProcessor } from '../../test/fakes/fake-photo-services';
import { launchSyncDevice, type SyncDevice } from '../../test/sync-device';
import { requestSession } from '../support/account';
import { API_URL } from '../support/environment';
import { SteppedTransport } from './stepped-transport';

interface SimulatedDeviceOptions {
  loginName: string;
  getCurrentTime: () => Date;
  createUuid: () => string;
}

/** A device whose requests reach the real server only when the test advances them. */
export class SimulatedDevice {
  /** The card as it was when the editor opened. Syncs may have changed the stored one since. */
  cardInEditor: TextCard | undefined;

  private constructor(
    public app: SyncDevice,
    readonly transport: SteppedTransport,
    private readonly loginName: string,
  ) {}

  static async launch({ loginName, ...options }: SimulatedDeviceOptions): Promise<SimulatedDevice> {
    const transport = new SteppedTransport();
    const app = await launchSyncDevice({ ...options, apiUrl: API_URL, fetch: transport.fetch });
    return new SimulatedDevice(app, transport, loginName);
  }

  get isSignedIn(): boolean {
    return this.app.session.state.getState().status === 'signedIn';
  }

  buildArchiveDependencies() {
    return { ...this.app, imageProcessor: fakeImageProcessor, documents: createBlobDocuments() };
  }

  /** Resolves when the engine is idle or waits for the transport. */
  async waitUntilBlocked(): Promise<void> {
    do await setImmediate();
    while (this.app.engine.status.getState().progress && !this.transport.hasExchange);
  }

  async signIn(): Promise<void> {
    if (this.isSignedIn) return;
    const response = await requestSession(this.loginName);
    await completeSignIn(this.app, response);
  }

  async restart(): Promise<void> {
    this.shutDown();
    this.app = await this.app.relaunch();
  }

  async completeSync(): Promise<void> {
    void this.app.engine.requestSync();
    await this.waitUntilBlocked();
    while (this.transport.hasExchange) {
      await this.transport.advanceExchange();
      await this.waitUntilBlocked();
    }
  }

  shutDown(): void {
    this.app.stop();
    this.transport.dropExchange();
  }
}
