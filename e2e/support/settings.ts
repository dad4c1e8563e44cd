import { createEnvironment, readSettings } from '../../dev/scripts/settings';

/** With E2E_USE_DEV_SERVERS=1 the tests start nothing, and use a running `npm run dev`. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === '1';

function readIsolatedSettings() {
  const settings = readSettings({ API_PORT: '8010', EXPO_PORT: '8091', SMTP_PORT: '2535' });
  // Each run recreates its database, so it must never be the one at DATABASE_URL.
  const databaseUrl = new URL(settings.DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return { ...settings, DATABASE_URL: databaseUrl.href };
}

export const SETTINGS = USES_DEV_SERVERS ? readSettings() : readIsolatedSettings();
export const ENVIRONMENT = createEnvironment(SETTINGS);
export const API_URL = `http://localhost:${SETTINGS.API_PORT}`;
export const PREVIEW_URL = `http://localhost:${SETTINGS.EXPO_PORT}`;
export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
