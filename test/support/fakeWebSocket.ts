import { act } from '@testing-library/react-native';

/** Replaces the global WebSocket. It never connects unless a test calls its handlers. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();
  url: string;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = [];
  globalThis.WebSocket = FakeWebSocket as never;
}

/** Delivers a server message, such as `{ type: 'order', id }`, on the newest socket. */
export function sendLiveEvent(event: object) {
  return act(async () => {
    FakeWebSocket.instances.at(-1)?.onmessage?.({ data: JSON.stringify(event) });
  });
}
