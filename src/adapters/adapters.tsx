import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { SecureStorage } from '@/adapters/secureStorage/secureStorage';

/** The device capabilities that an entry point hands to the app. */
export interface Adapters {
  secureStorage: SecureStorage;
}

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersProvider');
  return adapters;
}
