import { resolveWebSocketUrl } from '@/services/api/apiUrl';
import type { PurchaseKind } from '@/services/payments';

/** `ready` follows each connection, and means that any change may have been missed. */
export type LiveEvent = { type: 'ready' } | { type: PurchaseKind; id: string };

type Listener = (event: LiveEvent) => void;

const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const connectionsByToken = new Map<string, { listeners: Set<Listener>; close: () => void }>();

/** Keeps a socket open, reconnecting with backoff, until the returned function is called. */
function openConnection(token: string, listeners: Set<Listener>): () => void {
  let socket: WebSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(resolveWebSocketUrl('/events'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      const event = JSON.parse(data) as LiveEvent;
      listeners.forEach((listener) => listener(event));
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) return;
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      // Jitter spreads the reconnections that follow a server restart.
      retryTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
    };
  }

  connect();
  return () => {
    clearTimeout(retryTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}

/** The listeners of one session share a socket, which closes when the last one unsubscribes. */
export function subscribeToLiveEvents(token: string, listener: Listener): () => void {
  const listeners = connectionsByToken.get(token)?.listeners ?? new Set<Listener>();
  const close = connectionsByToken.get(token)?.close ?? openConnection(token, listeners);
  connectionsByToken.set(token, { listeners, close });
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    close();
    connectionsByToken.delete(token);
  };
}
