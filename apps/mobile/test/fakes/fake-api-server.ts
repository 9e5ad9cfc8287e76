import type { ApiSchemas, Profile, SyncRecord } from '@dayleaf/types';
import { v5 as createUuidV5 } from 'uuid';

import type { Fetch } from '../../src/infrastructure/api/api-client';
import { FAKE_BILLING_ROUTES } from './fake-billing-routes';

export const FAKE_API_URL = 'https://api.dayleaf.test';

type RouteHandler = (request: Request, profile: Profile) => Response | Promise<Response>;

/** Stores and returns rows in memory. It does not merge or validate: the last change wins. */
export interface FakeApiServer {
  fetch: Fetch;
  /** The authenticated routes, keyed like `GET /profile`. A test can add or replace one. */
  routes: Record<string, RouteHandler>;
  /** The key of every request received, in order. */
  requestLog: string[];
  /** In revision order. */
  records: SyncRecord[];
  /** The boxes of which every user is a member. */
  boxIds: string[];
  pageSize: number;
  createSession: (displayName: string) => ApiSchemas['SignInResponse'];
  revokeSessions: () => void;
  /** Stores a row under the next revision, as a push from another device would. */
  storeRecord: (record: Omit<SyncRecord, 'revision'>) => SyncRecord;
}

export function buildErrorResponse(status: number, code: string, fields: object = {}): Response {
  return Response.json({ code, detail: code, ...fields }, { status });
}

function readToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

function readBody<Name extends keyof ApiSchemas>(request: Request): Promise<ApiSchemas[Name]> {
  return request.json() as Promise<ApiSchemas[Name]>;
}

async function handlePush(server: FakeApiServer, request: Request): Promise<Response> {
  const { changes } = await readBody<'PushRequest'>(request);
  const recordsById = new Map<string, SyncRecord>();
  for (const { scopeId, entityType, after } of changes) {
    recordsById.set(after.id, server.storeRecord({ scopeId, entityType, row: after }));
  }
  return Response.json({ records: [...recordsById.values()] } satisfies ApiSchemas['PushResponse']);
}

function handlePull(server: FakeApiServer, request: Request, profile: Profile): Response {
  const since = Number(new URL(request.url).searchParams.get('since'));
  const scopeIds = [profile.id, ...server.boxIds];
  const newRecords = server.records.filter(
    ({ scopeId, revision }) => scopeIds.includes(scopeId) && revision > since,
  );
  const records = newRecords.slice(0, server.pageSize);
  return Response.json({
    records,
    cursor: String(records.at(-1)?.revision ?? since),
    hasMore: newRecords.length > records.length,
    scopeIds,
  } satisfies ApiSchemas['PullResponse']);
}

/** Accepts any ID token, and uses it as the account's name. */
export function createFakeApiServer(): FakeApiServer {
  const profilesByToken = new Map<string, Profile>();
  let lastRevision = 0;
  let sessionCount = 0;

  const server: FakeApiServer = {
    requestLog: [],
    records: [],
    boxIds: [],
    pageSize: 1000,
    routes: {
      ...FAKE_BILLING_ROUTES,
      'POST /sync/push': (request) => handlePush(server, request),
      'GET /sync/pull': (request, profile) => handlePull(server, request, profile),
      'GET /profile': (_request, profile) => Response.json(profile),
      'PATCH /profile': async (request, profile) =>
        Response.json(Object.assign(profile, await readBody<'ProfileUpdateRequest'>(request))),
      'POST /auth/signout'(request) {
        profilesByToken.delete(readToken(request));
        return new Response(null, { status: 204 });
      },
      'DELETE /account'(request, profile) {
        profilesByToken.delete(readToken(request));
        server.records = server.records.filter(({ scopeId }) => scopeId !== profile.id);
        return new Response(null, { status: 204 });
      },
    },
    createSession(displayName) {
      const id = createUuidV5(displayName, createUuidV5.URL);
      const createdAt = new Date().toISOString();
      const profile = { id, displayName, isPro: false, proUntil: null, createdAt };
      const sessionToken = `token-${++sessionCount}`;
      profilesByToken.set(sessionToken, profile);
      return { sessionToken, profile };
    },
    revokeSessions: () => profilesByToken.clear(),
    storeRecord(content) {
      const record = { ...content, revision: ++lastRevision } as SyncRecord;
      server.records = server.records
        .filter(({ scopeId, row }) => scopeId !== record.scopeId || row.id !== record.row.id)
        .concat(record);
      return record;
    },
    async fetch(request) {
      const routeKey = `${request.method} ${new URL(request.url).pathname}`;
      server.requestLog.push(routeKey);
      if (routeKey === 'POST /auth/google') {
        const { idToken } = await readBody<'SignInRequest'>(request);
        return Response.json(server.createSession(idToken));
      }
      const profile = profilesByToken.get(readToken(request));
      if (!profile) return buildErrorResponse(401, 'invalid_session');
      return server.routes[routeKey]?.(request, profile) ?? buildErrorResponse(404, 'not_found');
    },
  };
  return server;
}
