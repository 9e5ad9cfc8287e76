/**
 * - `unreachable`: no answer came from our server (offline, timeout, proxy or captive portal).
 * - `unauthorized`: status 401.
 * - `refused`: any other error response; `code` names the cause.
 * - `canceled`: the caller aborted the request, or the session ended.
 */
type ApiErrorKind = 'unreachable' | 'unauthorized' | 'refused' | 'canceled';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  /** The parsed response body. */
  body?: unknown;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly body: unknown;
  readonly retryAfterMs: number | undefined;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.body = details.body;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function getApiErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

/** Whether the same request can succeed later. */
function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.kind === 'unreachable' || error.status === 429 || (error.status ?? 0) >= 500;
}

/** Returns the text that the user sees. `messagesByCode` covers the caller's expected refusals. */
export function describeApiError(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  const message = messagesByCode[getApiErrorCode(error) ?? ''];
  if (message !== undefined) return message;
  const kind = error instanceof ApiError ? error.kind : undefined;
  if (kind === 'unreachable') return 'Dayleaf can’t connect. Check your connection and try again.';
  if (kind === 'unauthorized') return 'Please sign in again.';
  if (isTransientError(error)) return 'Dayleaf is busy right now. Try again in a minute.';
  return 'That didn’t work. Please try again.';
}
