import type { SyncRecord } from '@dayleaf/types';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/api-error';
import type { Database } from '../database/database';
import { outbox } from '../database/schema/sync';
import type { JournalStore } from '../journal/journal-store';
import type { Session } from '../session/session';
import { findAccountLink } from './account-link';
import { pullPage } from './pull';
import { pushOutbox } from './push';
import { storeRecords } from './record-storage';
import { calculateRetryDelay } from './retry-delay';
import type { SyncContext } from './sync-context';

type SyncProgress =
  | { phase: 'push'; sentCount: number; totalCount: number }
  | { phase: 'pull'; receivedCardCount: number };

export interface SyncStatus {
  /** Null while no sync is running. */
  progress: SyncProgress | null;
  /** Why the last sync failed. Anything but an `ApiError` is a failure of the local database. */
  error: unknown;
  /** The user's boxes, as of the last pull. */
  boxIds: readonly string[];
  /** Null until the first sync after a sign-in has finished. */
  lastSyncedAt: string | null;
  /** Increases after each pull that stored a new or changed photo card. */
  photoCardVersion: number;
}

interface SyncEngineOptions {
  store: JournalStore;
  session: Session;
  /** Called after rows from the server were stored. */
  onRowsChanged: () => void;
}

const INITIAL_STATUS: SyncStatus = {
  progress: null,
  error: null,
  boxIds: [],
  lastSyncedAt: null,
  photoCardVersion: 0,
};

/** Runs one sync at a time: it pushes the outbox, then pulls to the end. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => INITIAL_STATUS);
  private readonly options: SyncEngineOptions;
  private isStarted = false;
  private isSyncRequested = false;
  private runningLoop: Promise<void> | null = null;
  private failureCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  /** True until the server's `Retry-After` has passed. */
  private isThrottled = false;

  constructor(options: SyncEngineOptions) {
    this.options = options;
  }

  /** Syncs now, after each local write and on each sign-in. Returns the function that stops it. */
  start(): () => void {
    const { store, session } = this.options;
    const unsubscribeFromStore = store.subscribe(() => void this.requestSync());
    const unsubscribeFromSession = session.state.subscribe(({ api }, previous) => {
      if (api === previous.api) return;
      this.resetState();
      void this.requestSync();
    });
    this.isStarted = true;
    void this.requestSync();
    return () => {
      this.isStarted = false;
      unsubscribeFromStore();
      unsubscribeFromSession();
      this.resetState();
    };
  }

  /** Resolves when a sync that began after this call has ended. A failure goes to `status`. */
  async requestSync(): Promise<void> {
    if (this.isThrottled) return;
    this.isSyncRequested = true;
    this.runningLoop ??= this.runLoop();
    await this.runningLoop;
  }

  /** Clears a failure from the time offline, which would otherwise show until the sync has ended. */
  syncAfterReconnect(): Promise<void> {
    const { error } = this.status.getState();
    if (error instanceof ApiError && error.kind === 'unreachable') {
      this.status.setState({ error: null });
    }
    return this.requestSync();
  }

  /** Stores the record of a socket event. If that fails, a sync fetches the record again. */
  async applyRecord(record: SyncRecord): Promise<void> {
    try {
      await this.createContext()?.database.write((connection) =>
        storeRecords(connection, [record]),
      );
      this.options.onRowsChanged();
      if (record.entityType === 'card' && record.row.type === 'photo') {
        this.incrementPhotoCardVersion();
      }
    } catch {
      await this.requestSync();
    }
  }

  private incrementPhotoCardVersion(): void {
    this.status.setState((status) => ({ photoCardVersion: status.photoCardVersion + 1 }));
  }

  private async runLoop(): Promise<void> {
    do {
      this.isSyncRequested = false;
      await this.runSync();
    } while (this.isSyncRequested && !this.isThrottled);
    this.runningLoop = null;
  }

  private async runSync(): Promise<void> {
    const context = this.createContext();
    if (!context) return;
    clearTimeout(this.retryTimeout);
    try {
      await this.loadLastSyncTime();
      const refusal = await this.pushChanges(context);
      await this.pullChanges(context);
      await this.loadLastSyncTime();
      if (refusal) throw refusal;
      this.failureCount = 0;
      this.status.setState({ progress: null, error: null });
    } catch (error) {
      const isCanceled = !this.isCurrentClient(context.api);
      this.status.setState({ progress: null, error: isCanceled ? null : error });
      if (!isCanceled) this.scheduleRetry(error);
    }
  }

  private async loadLastSyncTime(): Promise<void> {
    const link = await this.options.store.read(findAccountLink);
    this.status.setState({ lastSyncedAt: link?.lastSyncedAt ?? null });
  }

  private async pushChanges(context: SyncContext): Promise<ApiError | null> {
    const totalCount = await context.database.read((connection) => connection.$count(outbox));
    let sentCount = 0;
    const reportProgress = () =>
      this.status.setState({
        progress: { phase: 'push', sentCount: Math.min(sentCount, totalCount), totalCount },
      });
    reportProgress();
    try {
      return await pushOutbox(context, (changeCount) => {
        sentCount += changeCount;
        reportProgress();
      });
    } finally {
      // Once, not per batch: the screens already show the rows that this device sent.
      if (sentCount > 0) this.options.onRowsChanged();
    }
  }

  private async pullChanges(context: SyncContext): Promise<void> {
    let receivedCardCount = 0;
    let hasPhotoCards = false;
    let hasMore = true;
    try {
      while (hasMore) {
        this.status.setState({ progress: { phase: 'pull', receivedCardCount } });
        const page = await pullPage(context);
        if (page.hasChangedRows) this.options.onRowsChanged();
        this.status.setState({ boxIds: page.boxIds });
        const cardRecords = page.newRecords.filter((record) => record.entityType === 'card');
        receivedCardCount += cardRecords.length;
        hasPhotoCards ||= cardRecords.some(({ row }) => row.type === 'photo');
        hasMore = page.hasMore;
      }
    } finally {
      // Once, not per page: each increase makes the photo queues list what they have to transfer.
      if (hasPhotoCards) this.incrementPhotoCardVersion();
    }
  }

  private scheduleRetry(error: unknown): void {
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : undefined;
    this.failureCount += 1;
    this.isThrottled = retryAfterMs !== undefined;
    const retrySync = () => {
      this.isThrottled = false;
      void this.requestSync();
    };
    this.retryTimeout = setTimeout(retrySync, calculateRetryDelay(this.failureCount, retryAfterMs));
  }

  private resetState(): void {
    clearTimeout(this.retryTimeout);
    this.failureCount = 0;
    this.isThrottled = false;
    this.status.setState(INITIAL_STATUS);
  }

  private isCurrentClient(api: SyncContext['api']): boolean {
    return this.isStarted && this.options.session.state.getState().api === api;
  }

  /** The context refuses to write after its session has ended, so a late response stores nothing. */
  private createContext(): SyncContext | null {
    const { store, session } = this.options;
    const { api } = session.state.getState();
    if (!api || !this.isStarted) return null;
    const write: Database['write'] = (operation) =>
      store.write(({ connection }) => {
        if (!this.isCurrentClient(api)) throw new ApiError('canceled', 'the session has ended');
        return operation(connection);
      });
    return { api, database: { read: store.read, write } };
  }
}
