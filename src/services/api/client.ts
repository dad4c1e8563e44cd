import createClient from 'openapi-fetch';

import { resolveApiUrl } from '@/services/api/apiUrl';
import { createApiError, NetworkError } from '@/services/api/errors';
import type { paths } from '@/services/api/schema';
import { useSessionStore, type Session } from '@/stores/sessionStore';

const REQUEST_TIMEOUT_MS = 10_000;
// Five photos of 1.5 MB take two minutes at 500 kbit/s.
export const FILE_TRANSFER_TIMEOUT_MS = 120_000;

/** Resolves the URL per request, because the entry point sets it after this module has loaded. */
class ApiRequest extends Request {
  readonly timeoutMs: number;

  constructor(path: RequestInfo | URL, init?: RequestInit & { timeoutMs?: number }) {
    super(resolveApiUrl(String(path)), init);
    const isUpload = init?.body instanceof FormData;
    this.timeoutMs = init?.timeoutMs ?? (isUpload ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  }
}

function hasJsonBody({ headers }: Response): boolean {
  return headers.get('Content-Type')?.includes('json') ?? false;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** On Android, Expo's fetch resolves with the bytes so far if the connection is reset mid-body. */
async function readCompleteBytes(response: Response): Promise<ArrayBuffer> {
  const bytes = await response.arrayBuffer();
  const contentLength = Number(response.headers.get('Content-Length'));
  if (bytes.byteLength < contentLength) {
    throw new Error(
      `The body has ${bytes.byteLength} bytes, but Content-Length is ${contentLength}`
    );
  }
  return bytes;
}

/**
 * Reads the body until `signal` aborts. On Android, Expo's fetch never rejects a read, not even
 * after an abort, so a connection that stalls after the headers would leave it pending.
 */
async function bufferBody(response: Response, signal: AbortSignal): Promise<Response> {
  const { status, headers } = response;
  if (status === 204) return response;
  // React Native's Response would decode the bytes of a JSON body as Latin-1.
  const pendingBody = hasJsonBody(response) ? response.text() : readCompleteBytes(response);
  const body = await Promise.race([pendingBody, rejectOnAbort(signal)]);
  // Other truncated JSON fails to parse, but openapi-fetch would return this as `undefined`.
  if (body === '') throw new Error(`The JSON body of a response with status ${status} is empty`);
  return new Response(body, { status, headers });
}

/** Rejects if the JSON is truncated, which keeps the token until a response gives the error code. */
async function handleUnauthorized(response: Response, { token, user }: Session): Promise<void> {
  const body: unknown = hasJsonBody(response) ? await response.clone().json() : null;
  const { code } = createApiError(response.status, body);
  if (code === 'account_deleted') useSessionStore.getState().endDeletedSession(user.id);
  else useSessionStore.getState().expireSession(token);
}

async function sendRequest(request: Request): Promise<Response> {
  const { token, user } = useSessionStore.getState();
  if (token) request.headers.set('Authorization', `Bearer ${token}`);

  const timeoutSignal = AbortSignal.timeout((request as ApiRequest).timeoutMs);
  try {
    const signal = AbortSignal.any([request.signal, timeoutSignal]);
    const response = await bufferBody(await fetch(request, { signal }), signal);
    if (response.status === 401 && token && user)
      await handleUnauthorized(response, { token, user });
    return response;
  } catch (cause) {
    throw new NetworkError({ isTimeout: timeoutSignal.aborted, cause });
  }
}

/** The typed client. Pass a query's `signal` in the options, so that it can be cancelled. */
export const api = createClient<paths>({ Request: ApiRequest, fetch: sendRequest });

/**
 * Returns the body of a successful call: `unwrapResponse(api.GET('/me', { signal }))`.
 * Throws ApiError or NetworkError.
 */
export async function unwrapResponse<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>
): Promise<Data> {
  const { data, error, response } = await call.catch((cause: unknown) => {
    // The connection can also fail while the body is being read.
    throw cause instanceof NetworkError ? cause : new NetworkError({ isTimeout: false, cause });
  });
  if (!response.ok) throw createApiError(response.status, error);
  return data as Data;
}
