import { create } from 'zustand';

import type { Schemas } from '@/services/api/types';

export type User = Schemas['UserResponse'];

export interface Session {
  token: string;
  user: User;
}

export interface SessionState {
  token: string | null;
  user: User | null;
  /** The user whose token the server refused. Their open forms are kept until the next sign-in. */
  expiredUser: User | null;
  /** The user whose account the server reported as deleted, until the next sign-in. */
  deletedUserId: string | null;
  startSession: (session: Session) => void;
  /** Stores a newer profile. It is ignored unless that user is still signed in. */
  updateUser: (user: User) => void;
  /** Signs out on this device, which also clears the user's cached queries. */
  endSession: () => void;
  /** Handles a 401 for `token`. A late response to an earlier session is ignored. */
  expireSession: (token: string) => void;
  /** Signs out because the account of `userId` is deleted. Ignored unless they own the session. */
  endDeletedSession: (userId: string) => void;
}

export const useSessionStore = create<SessionState>()((set, get) => ({
  token: null,
  user: null,
  expiredUser: null,
  deletedUserId: null,
  startSession: ({ token, user }) => set({ token, user, expiredUser: null, deletedUserId: null }),
  updateUser: (user) => {
    if (user.id === get().user?.id) set({ user });
  },
  endSession: () => set({ token: null, user: null, expiredUser: null }),
  expireSession: (token) => {
    if (token === get().token) set({ token: null, user: null, expiredUser: get().user });
  },
  endDeletedSession: (userId) => {
    if (userId !== selectSessionOwner(get())?.id) return;
    set({ token: null, user: null, expiredUser: null, deletedUserId: userId });
  },
}));

/** The signed-in user, or null for a guest. */
export function useCurrentUser(): User | null {
  return useSessionStore((state) => state.user);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.user !== null);
}

/** The user to whom cached data and open forms belong. An expired session does not change it. */
export function selectSessionOwner(state: SessionState): User | null {
  return state.user ?? state.expiredUser;
}

/** True if the previous owner has signed out, or another user has signed in. */
export function hasSessionOwnerLeft(state: SessionState, previousState: SessionState): boolean {
  const previousOwner = selectSessionOwner(previousState);
  return previousOwner !== null && previousOwner.id !== selectSessionOwner(state)?.id;
}
