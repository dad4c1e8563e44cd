import { resolveWebSocketUrl } from '@/services/api/apiUrl';
import { api, unwrapResponse } from '@/services/api/client';
import { ApiError, getErrorMessage, NetworkError } from '@/services/api/errors';
import { fetchFarmList } from '@/services/staffRegistrations';
import { useSessionStore } from '@/stores/sessionStore';

import {
  createErrorReply,
  failConnection,
  installFakeNetwork,
  withholdReply,
} from '../../support/fakeNetwork';
import { buildUser } from '../../support/users';

const user = buildUser();

function fetchProfile(signal?: AbortSignal) {
  return unwrapResponse(api.GET('/me', { signal }));
}

function startSession(token: string) {
  useSessionStore.getState().startSession({ token, user });
}

afterEach(() => jest.restoreAllMocks());

test('a signed-in request carries the bearer token', async () => {
  const network = installFakeNetwork({ 'GET /me': user });
  startSession('secret');

  expect(await fetchProfile()).toEqual(user);
  expect(network.getRequests('GET /me')[0].headers.get('Authorization')).toBe('Bearer secret');
});

test("a refusal throws the server's status, code and message", async () => {
  installFakeNetwork({ 'GET /me': createErrorReply(409, 'Pick another time', 'slot_passed') });
  const error = await fetchProfile().catch((reason) => reason);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 409, code: 'slot_passed', message: 'Pick another time' });
});

test("a proxy's error page is not shown to the user", async () => {
  installFakeNetwork({ 'GET /me': new Response('<h1>502 Bad Gateway</h1>', { status: 502 }) });

  await expect(fetchProfile()).rejects.toMatchObject({
    status: 502,
    message: 'Something went wrong. Please try again.',
  });
});

test('a lost connection asks the user to try again', async () => {
  installFakeNetwork({ 'GET /me': failConnection });

  await expect(fetchProfile()).rejects.toMatchObject({
    isTimeout: false,
    message: "We can't reach Dulang. Check your connection and try again.",
  });
});

test('a request times out after 10 seconds', async () => {
  const timeoutSignal = AbortSignal.timeout(20);
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutSignal);
  installFakeNetwork({ 'GET /me': withholdReply });

  await expect(fetchProfile()).rejects.toMatchObject({ name: 'NetworkError', isTimeout: true });
  expect(createTimeout).toHaveBeenCalledWith(10_000);
});

test('a request times out when its response body never arrives', async () => {
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.timeout(20));
  jest.spyOn(Response.prototype, 'text').mockReturnValue(new Promise(() => {}));
  installFakeNetwork({ 'GET /me': user });

  await expect(fetchProfile()).rejects.toMatchObject({ name: 'NetworkError', isTimeout: true });
});

test('a request fails when its JSON body is cut off before the first byte', async () => {
  const headers = { 'Content-Type': 'application/json' };
  installFakeNetwork({ 'GET /me': new Response('', { headers }) });

  await expect(fetchProfile()).rejects.toBeInstanceOf(NetworkError);
});

describe('a file download', () => {
  const exportRoute = 'GET /staff/registrations/export';
  const filter = { q: '', serviceType: null, state: null };

  function createCsvReply(body: string, contentLength: number) {
    const headers = { 'Content-Type': 'text/csv', 'Content-Length': String(contentLength) };
    return new Response(body, { headers });
  }

  test('has a timeout of 120 seconds', async () => {
    const createTimeout = jest.spyOn(AbortSignal, 'timeout');
    installFakeNetwork({ [exportRoute]: createCsvReply('number', 6) });
    await fetchFarmList(filter);

    expect(createTimeout).toHaveBeenCalledWith(120_000);
  });

  test('times out when its body stalls', async () => {
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.timeout(20));
    jest.spyOn(Response.prototype, 'arrayBuffer').mockReturnValue(new Promise(() => {}));
    installFakeNetwork({ [exportRoute]: createCsvReply('number', 6) });

    await expect(fetchFarmList(filter)).rejects.toMatchObject({
      isTimeout: true,
      message: 'This is taking too long. Please try again.',
    });
  });

  test('fails when its body is shorter than Content-Length', async () => {
    installFakeNetwork({ [exportRoute]: createCsvReply('num', 6) });

    await expect(fetchFarmList(filter)).rejects.toBeInstanceOf(NetworkError);
  });

  test('is requested uncompressed, so that it has a Content-Length', async () => {
    const network = installFakeNetwork({ [exportRoute]: createCsvReply('number', 6) });

    expect((await fetchFarmList(filter)).byteLength).toBe(6);
    expect(network.getRequests(exportRoute)[0].headers.get('Accept-Encoding')).toBe('identity');
  });
});

test('an upload is sent as multipart with a longer timeout', async () => {
  const createTimeout = jest.spyOn(AbortSignal, 'timeout');
  const network = installFakeNetwork({ 'PATCH /me': user });
  const formData = new FormData();
  formData.append('label', 'front');
  await unwrapResponse(api.PATCH('/me', { body: {}, bodySerializer: () => formData }));

  expect(network.getRequests('PATCH /me')[0].body.get('label')).toBe('front');
  expect(createTimeout).toHaveBeenCalledWith(120_000);
});

test("aborting the caller's signal aborts the request", async () => {
  const controller = new AbortController();
  const network = installFakeNetwork({
    'GET /me': () => new Promise(() => setTimeout(() => controller.abort())),
  });

  await expect(fetchProfile(controller.signal)).rejects.toBeInstanceOf(NetworkError);
  expect(network.getRequests('GET /me')[0].signal.aborted).toBe(true);
});

test('a late 401 for an earlier session leaves the new session alone', async () => {
  installFakeNetwork({
    'GET /me': () => {
      startSession('second');
      return createErrorReply(401);
    },
  });
  startSession('first');

  await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState().token).toBe('second');
});

test("a late account_deleted leaves another user's session alone", async () => {
  installFakeNetwork({
    'GET /me': () => {
      const otherUser = buildUser({ id: 'user-2' });
      useSessionStore.getState().startSession({ token: 'second', user: otherUser });
      return createErrorReply(401, 'Your account was deleted.', 'account_deleted');
    },
  });
  startSession('first');

  await expect(fetchProfile()).rejects.toMatchObject({ code: 'account_deleted' });
  expect(useSessionStore.getState()).toMatchObject({ token: 'second', deletedUserId: null });
});

test('a 401 with a truncated body keeps the token', async () => {
  const headers = { 'Content-Type': 'application/json' };
  installFakeNetwork({ 'GET /me': new Response('{"code":"acc', { status: 401, headers }) });
  startSession('secret');

  await expect(fetchProfile()).rejects.toBeInstanceOf(NetworkError);
  expect(useSessionStore.getState().token).toBe('secret');
});

test('a 401 without a JSON body expires the session', async () => {
  installFakeNetwork({ 'GET /me': new Response('<h1>Unauthorized</h1>', { status: 401 }) });
  startSession('secret');

  await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState()).toMatchObject({ token: null, expiredUser: user });
});

test("a programming error's message is not shown to the user", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).not.toContain('undefined');
});

test('an https API has wss WebSockets', () => {
  expect(resolveWebSocketUrl('/events')).toBe('wss://api.dulang.test/events');
});
