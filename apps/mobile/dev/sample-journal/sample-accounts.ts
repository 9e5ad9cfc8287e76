import type { ApiSchemas, SyncRecord } from '@dayleaf/types';
import { randomUUID } from 'expo-crypto';

import { createApiClient, type ApiClient } from '../../src/infrastructure/api/api-client';
import type { RowChange } from '../../src/infrastructure/journal/row-change';
import { getDevApiUrl } from '../dev-api-url';

export interface SampleAccount {
  userId: string;
  api: ApiClient;
}

function createDevApiClient(token?: string): ApiClient {
  return createApiClient({ baseUrl: getDevApiUrl(), fetch: (request) => fetch(request), token });
}

export function createTestSession(name: string): Promise<ApiSchemas['SignInResponse']> {
  return createDevApiClient().request((http) =>
    http.POST('/auth/google', { body: { idToken: `dev:${name}` } }),
  );
}

export async function openSampleAccount(name: string): Promise<SampleAccount> {
  const { sessionToken, profile } = await createTestSession(name);
  return { userId: profile.id, api: createDevApiClient(sessionToken) };
}

export async function pullRecords({ api }: SampleAccount): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  let page: ApiSchemas['PullResponse'] | undefined;
  do {
    const query = { since: page?.cursor };
    page = await api.request((http) => http.GET('/sync/pull', { params: { query } }));
    records.push(...page.records);
  } while (page.hasMore);
  return records;
}

export async function pushChanges(
  { api }: SampleAccount,
  scopeId: string,
  rowChanges: RowChange[],
): Promise<void> {
  if (rowChanges.length === 0) return;
  const changes = rowChanges.map((change) => ({
    ...change,
    changeId: randomUUID(),
    entityId: change.after.id,
    scopeId,
  }));
  await api.request((http) => http.POST('/sync/push', { body: { changes } }));
}
