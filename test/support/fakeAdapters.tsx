function createFakeSecureStorage() {
  const values = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    removeItem: jest.fn(async (key: string) => void values.delete(key)),
  };
}

/** In-memory adapters whose functions are Jest mocks. */
export function createFakeAdapters() {
  return { secureStorage: createFakeSecureStorage() };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
