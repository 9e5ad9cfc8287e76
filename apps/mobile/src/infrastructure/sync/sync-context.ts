import type { ApiClient } from '../api/api-client';
import type { Database } from '../database/database';

/** Long enough for a full batch or page on a slow mobile connection. */
export const SYNC_TIMEOUT_MS = 60_000;

export interface SyncContext {
  api: ApiClient;
  database: Database;
}
