import { useCallback } from 'react';

import { getErrorCode } from '../services/api/errors';
import { expireSession, setSessionUser, useSignInStore } from '../stores/sessionStore';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';

/**
 * Returns a function that runs `revokeSession` on the server and then removes the session from
 * the device. When `revokeSession` rejects, so does the function, and a valid session stays.
 */
export function useEndSession(): (revokeSession: () => Promise<void>) => Promise<void> {
  const { tokenStore } = useAdapters();
  const { queryClient } = useServices();
  return useCallback(
    async (revokeSession) => {
      useSignInStore.setState({ isEndingSession: true });
      try {
        await revokeSession();
      } catch (error) {
        useSignInStore.setState({ isEndingSession: false });
        if (getErrorCode(error) === 'invalid_session') expireSession();
        throw error;
      }
      setSessionUser(null);
      useSignInStore.setState({ isEndingSession: false });
      queryClient.removeQueries({ queryKey: ['user'] });
      await tokenStore.remove();
    },
    [queryClient, tokenStore],
  );
}

/** Returns a function that signs out. It succeeds offline too. */
export function useSignOut(): () => Promise<void> {
  const { api, tripEngine } = useServices();
  const endSession = useEndSession();
  return useCallback(
    () =>
      endSession(async () => {
        await tripEngine.stop({ hasSummary: false });
        await api.logOut().catch(() => undefined);
      }),
    [api, endSession, tripEngine],
  );
}
