import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import type { AuthSession } from '../models/api';
import {
  setPendingAction,
  setSessionUser,
  useSessionStore,
  useSignInStore,
} from '../stores/sessionStore';
import { useAdapters } from './useAdapters';

/**
 * Returns a function that runs `action` at once for a signed-in rider, and after sign-in for a
 * guest. `action` must read the user from the store, since it may run after a later render.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (action) => {
      if (useSessionStore.getState().user) return action();
      setPendingAction(action);
      navigation.navigate('SignIn');
    },
    [navigation],
  );
}

/** Returns a function that stores a new session. The sign-in screen closes when it appears. */
export function useStartSession(): (session: AuthSession) => Promise<void> {
  const { tokenStore } = useAdapters();
  return useCallback(
    async ({ token, user }) => {
      await tokenStore.write(token);
      setSessionUser(user);
    },
    [tokenStore],
  );
}

/** Opens the sign-in screen once when the server rejects the session. */
export function useExpiredSessionRedirect(): void {
  const navigation = useNavigation();
  const isSessionExpired = useSignInStore((state) => state.isSessionExpired);
  useEffect(() => {
    if (!isSessionExpired) return;
    useSignInStore.setState({ isSessionExpired: false });
    navigation.navigate('SignIn', { isSessionExpired: true });
  }, [isSessionExpired, navigation]);
}
