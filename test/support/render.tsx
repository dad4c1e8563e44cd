import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement } from 'react';
import { Text } from 'react-native';

import { AdaptersProvider } from '@/adapters/adapters';
import { saveSession } from '@/stores/sessionStorage';
import { useSessionStore, type User } from '@/stores/sessionStore';

import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { installFakeNetwork, type Replies } from './fakeNetwork';
import { resetMemoryState } from './memoryState';
import { stores } from './storeRegistry';
import { TEST_TOKEN } from './users';

interface RenderOptions {
  /** Starts signed in as this user, and answers GET /me. */
  user?: User;
  replies?: Replies;
  adapters?: FakeAdapters;
  isOnline?: boolean;
  /** Adds or replaces route files, by path under app/ without the extension. */
  routes?: Record<string, ComponentType>;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

const COMPONENT_ROUTE = 'component-under-test';
const TAB_PATHS = ['/', '/search', '/account'];
const CACHE_WRITE_DELAY_MS = 2000;

// renderRouter installs fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 3000 });

function HomeStub() {
  return <Text>Home stub</Text>;
}

/** Runs the timers and promises that are due within `milliseconds`. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function launchApp(url: string, options: RenderOptions & { adapters: FakeAdapters }) {
  const { user, replies, adapters, isOnline = true, routes } = options;
  const network = installFakeNetwork({
    ...(user && { 'GET /me': () => useSessionStore.getState().user ?? user }),
    ...replies,
  });
  const applyOnline = (value: boolean) => {
    network.setConnected(value);
    onlineManager.setOnline(value);
  };
  applyOnline(isOnline);

  // Home is beneath every deep link, and would add its own modules and requests to each test.
  const isTab = TAB_PATHS.includes(url.split('?')[0]!);
  const overrides = { ...(!isTab && { '(tabs)/index': HomeStub }), ...routes };
  const { getPathname, getSearchParams } = renderRouter(
    { appDir: 'app', overrides },
    {
      initialUrl: url,
      wrapper: ({ children }) => (
        <AdaptersProvider adapters={adapters}>{children}</AdaptersProvider>
      ),
    }
  );
  await advanceTime(0);

  const events = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  return {
    network,
    adapters,
    getPathname,
    getSearchParams,
    events,
    /** Waits for the only control with this `name` and `role`, and presses it. */
    pressControl: async (name: string | RegExp, role = 'button') =>
      events.press(await screen.findByRole(role, { name })),
    setOnline: (value: boolean) => act(async () => applyOnline(value)),
    /** Closes the app and opens it at `nextUrl`, with only what it saved on the device. */
    restart: async (nextUrl: string, nextOptions?: Pick<RenderOptions, 'replies' | 'isOnline'>) => {
      await closeApp();
      return launchApp(nextUrl, { ...options, ...nextOptions });
    },
  };
}

async function closeApp() {
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  // Resetting a persisted store overwrites what it saved.
  const savedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetMemoryState();
  await AsyncStorage.multiSet(savedEntries as [string, string][]);
  await Promise.all([...stores].map((store) => store.persist?.rehydrate()));
}

/** Opens the real app at `url`, under fake timers. A route's file loads only when it is opened. */
export async function renderApp(url: string, options: RenderOptions = {}) {
  const { user, adapters = createFakeAdapters() } = options;
  if (user) await saveSession(adapters.secureStorage, { token: TEST_TOKEN, user });
  return launchApp(url, { ...options, adapters });
}

/** Renders `element` as a screen of the real app, with the same options as renderApp. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  const routes = { ...options.routes, [COMPONENT_ROUTE]: () => element };
  return renderApp(`/${COMPONENT_ROUTE}`, { ...options, routes });
}
