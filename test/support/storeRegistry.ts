/** Every zustand store that the current test file has loaded; see libraryMocks.ts. */
export const stores = new Set<any>();
