import { z } from 'zod';

import type { User } from '../models/api';
import { createMemoryStore, createPersistedStore } from './persistence';

interface SessionState {
  /** The last known body of `GET /me`; null for a guest. The token is in the token store. */
  user: User | null;
}

const userIdentitySchema = z.object({ id: z.string(), displayName: z.string() });

export const useSessionStore = createPersistedStore<SessionState>(
  'session.v1',
  z.object({
    user: z.custom<User>((user) => userIdentitySchema.safeParse(user).success).nullable(),
  }),
  { user: null },
);

export function setSessionUser(user: User | null): void {
  useSessionStore.setState({ user });
}

/** Ignores a `user` that arrives after its account has signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) setSessionUser(user);
}

interface SignInState {
  /** Runs after the next successful sign-in. */
  pendingAction: (() => void) | null;
  /** True from a rejected token until the sign-in screen has been opened for it. */
  isSessionExpired: boolean;
  /** True while the rider's own sign-out or deletion is revoking the token. */
  isEndingSession: boolean;
}

export const useSignInStore = createMemoryStore<SignInState>({
  pendingAction: null,
  isSessionExpired: false,
  isEndingSession: false,
});

export function setPendingAction(pendingAction: (() => void) | null): void {
  useSignInStore.setState({ pendingAction });
}

/** Ignores the 401s of requests that were in flight while the rider ended the session. */
export function expireSession(): void {
  if (useSignInStore.getState().isEndingSession || !useSessionStore.getState().user) return;
  setSessionUser(null);
  useSignInStore.setState({ isSessionExpired: true });
}
