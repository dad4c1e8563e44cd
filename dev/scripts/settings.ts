import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Relative to SERVER_DIRECTORY. */
export const PYTHON_PATH = '.venv/bin/python';

interface DevSettings {
  API_PORT: string;
  EXPO_PORT: string;
  SMTP_PORT: string;
  DATABASE_URL: string;
}

const DEFAULT_SETTINGS: DevSettings = {
  API_PORT: '8000',
  EXPO_PORT: '8081',
  SMTP_PORT: '2525',
  DATABASE_URL: 'postgresql:///dulang_dev',
};

/** The environment takes precedence over `defaults`, and those over the ones of `npm run dev`. */
export function readSettings(defaults: Partial<DevSettings> = {}): DevSettings {
  const values = { ...DEFAULT_SETTINGS, ...defaults, ...process.env };
  const { API_PORT, EXPO_PORT, SMTP_PORT, DATABASE_URL } = values;
  return { API_PORT, EXPO_PORT, SMTP_PORT, DATABASE_URL };
}

/** The variables that connect the server, the SMTP sink and the app to each other. */
export function createEnvironment(settings: DevSettings): Record<string, string> {
  return {
    ...settings,
    SMTP_URL: `smtp://127.0.0.1:${settings.SMTP_PORT}`,
    EXPO_PUBLIC_API_PORT: settings.API_PORT,
  };
}
