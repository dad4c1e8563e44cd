import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { promisify } from 'node:util';

import createClient from 'openapi-fetch';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/settings';
import type { paths } from '../../src/services/api/schema';
import { API_URL, ENVIRONMENT } from './settings';

/** Gives a caller its own rate limits: uvicorn trusts this header from loopback. */
export function createClientAddressHeader() {
  return { 'X-Forwarded-For': `198.18.${randomInt(256)}.${randomInt(256)}` };
}

/** A typed client for `token`, or for a guest. It throws on an error status. */
export function createApiClient(token?: string) {
  const client = createClient<paths>({
    baseUrl: API_URL,
    headers: { ...createClientAddressHeader(), Authorization: token && `Bearer ${token}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const body = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
    },
  });
  return client;
}

/** Calls a route that only the dev server has, and that is therefore not in the API types. */
export async function postDevRoute(path: `/dev/${string}`, body: object) {
  const { data } = await createApiClient().POST(path as never, { body } as never);
  return data as any;
}

/** Runs `python -m dulang` on the tests' database, and returns its output. */
export async function runServerCommand(...commandArguments: string[]) {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', 'dulang', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...ENVIRONMENT },
  });
  return stdout;
}
