export const TEST_API_URL = 'https://api.dulang.test';

export interface RecordedRequest {
  /** Such as "GET /orders/1". */
  route: string;
  query: Record<string, string>;
  headers: Headers;
  /** Parsed JSON, FormData for an upload, or undefined. */
  body: any;
  signal: AbortSignal;
}

/** A JSON body, undefined for 204, a Response, or a function that returns or resolves to one. */
type Reply = ((request: RecordedRequest) => unknown) | object | undefined;

/** Replies by "METHOD /path", without the query string. */
export type Replies = Record<string, Reply>;

/** The server's error response. */
export function createErrorReply(status: number, message = 'Request refused', code = 'error') {
  return Response.json({ code, message, detail: message }, { status });
}

/** Use as a reply to simulate a lost connection. */
export function failConnection(): never {
  throw new TypeError('Network request failed');
}

/** Use as a reply to simulate a server that never answers. */
export function withholdReply() {
  return new Promise(() => {});
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

async function readBody(request: Request) {
  const contentType = request.headers.get('Content-Type');
  if (!contentType) return undefined;
  return contentType.startsWith('multipart/') ? request.formData() : request.json();
}

function toResponse(result: unknown) {
  if (result instanceof Response) return result.clone();
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Replaces `fetch`. A request without a reply is logged and answered with 404. */
export function installFakeNetwork(initialReplies: Replies = {}) {
  const replies = { ...initialReplies };
  const requests: RecordedRequest[] = [];
  let isConnected = true;

  globalThis.fetch = (async (request: Request, { signal }: { signal: AbortSignal }) => {
    if (!isConnected) failConnection();
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const query = Object.fromEntries(searchParams);
    const body = await readBody(request);
    const recordedRequest = { route, query, headers: request.headers, body, signal };
    requests.push(recordedRequest);

    if (!(route in replies)) {
      console.warn(`The fake network has no reply for "${route}"`);
      return createErrorReply(404);
    }
    const reply = replies[route];
    const result = typeof reply === 'function' ? reply(recordedRequest) : reply;
    return toResponse(await Promise.race([result, rejectOnAbort(signal)]));
  }) as typeof fetch;

  return {
    setReplies: (newReplies: Replies) => void Object.assign(replies, newReplies),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
    setConnected: (value: boolean) => void (isConnected = value),
  };
}
