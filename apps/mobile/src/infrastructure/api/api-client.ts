import type { ApiPaths } from '@dayleaf/types';
import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod/v3';

import { ApiError } from './api-error';

export const DEFAULT_TIMEOUT_MS = 20_000;

export type Fetch = (request: Request) => Promise<Response>;

interface HttpResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

interface RequestOptions {
  signal?: AbortSignal;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
}

export interface ApiClient {
  /**
   * Resolves with the response body, and rejects only with an `ApiError`.
   *
   * @example api.request((http) => http.GET('/profile'))
   */
  request: <Data>(
    send: (http: Client<ApiPaths>) => Promise<HttpResult<Data>>,
    options?: RequestOptions,
  ) => Promise<Data>;
}

interface ApiClientOptions {
  baseUrl: string;
  fetch: Fetch;
  token?: string;
  /** Cancels every running and future request of the client. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

const errorBodySchema = z.object({ code: z.string(), detail: z.string() });

function parseRetryAfter(response: Response): number | undefined {
  const seconds = Number(response.headers.get('Retry-After'));
  return seconds > 0 ? seconds * 1000 : undefined;
}

function buildResponseError(response: Response, body: unknown): ApiError {
  const details = { status: response.status, retryAfterMs: parseRetryAfter(response) };
  const { data: error } = errorBodySchema.safeParse(body);
  // A proxy or captive portal can answer with any status, and its 401 must not end the session.
  if (!error) {
    return new ApiError('unreachable', `unexpected response, status=${response.status}`, details);
  }
  const kind = response.status === 401 ? 'unauthorized' : 'refused';
  return new ApiError(kind, error.detail, { ...details, code: error.code, body });
}

function isSuccess<Data>(result: HttpResult<Data>): result is { data: Data; response: Response } {
  const { ok, status, headers } = result.response;
  if (status === 204) return true;
  return ok && result.data !== undefined && !headers.get('Content-Type')?.includes('text/html');
}

/** Rejects at the timeout or abort even if `operation` ignores its signal, as a body read can. */
async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signals: (AbortSignal | undefined)[],
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timeout = setTimeout(abort, timeoutMs);
  signals.forEach((signal) => signal?.addEventListener('abort', abort));
  const isCanceled = () => signals.some((signal) => signal?.aborted);
  try {
    return await new Promise<Result>((resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new Error('request aborted')));
      if (isCanceled()) abort();
      else operation(controller.signal).then(resolve, reject);
    });
  } catch (cause) {
    if (isCanceled()) throw new ApiError('canceled', 'request canceled');
    throw new ApiError('unreachable', `no valid response, timeoutMs=${timeoutMs}`, { cause });
  } finally {
    clearTimeout(timeout);
    signals.forEach((signal) => signal?.removeEventListener('abort', abort));
  }
}

export function createApiClient({
  baseUrl,
  fetch,
  token,
  signal: clientSignal,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  return {
    async request(send, { signal: requestSignal, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const result = await runWithTimeout(
        (signal) => send(createClient<ApiPaths>({ baseUrl, fetch, headers, signal })),
        timeoutMs,
        [clientSignal, requestSignal],
      );
      const { response, error: body } = result;
      if (isSuccess(result)) return result.data;
      const error = buildResponseError(response, body);
      if (error.kind === 'unauthorized') onUnauthorized?.();
      throw error;
    },
  };
}
