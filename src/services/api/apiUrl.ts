import Constants from 'expo-constants';

let baseUrl: string | undefined;

/** Returns the API_URL that app.config.ts embedded in the build. */
export function readConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('expoConfig.extra.apiUrl is missing: set API_URL when building the app');
  }
  return apiUrl;
}

export function setApiUrl(url: string): void {
  baseUrl = url.replace(/\/+$/, '');
}

/** Returns the absolute URL of a server path that starts with a slash, such as a photo's. */
export function resolveApiUrl(path: string): string {
  if (!baseUrl) throw new Error(`resolveApiUrl("${path}") was called before setApiUrl`);
  return `${baseUrl}${path}`;
}

export function resolveWebSocketUrl(path: string): string {
  return resolveApiUrl(path).replace(/^http/, 'ws');
}
