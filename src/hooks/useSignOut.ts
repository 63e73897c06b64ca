import { useCallback } from 'react';

import { setSessionUser } from '../stores/sessionStore';
import { useAdapters } from './useAdapters';
import { useServices } from './useServices';

/** Returns a function that removes the session from the device without calling the server. */
export function useClearSession(): () => Promise<void> {
  const { tokenStore } = useAdapters();
  const { queryClient } = useServices();
  return useCallback(async () => {
    setSessionUser(null);
    queryClient.removeQueries({ queryKey: ['user'] });
    await tokenStore.remove();
  }, [queryClient, tokenStore]);
}

/** Returns a function that signs out. It succeeds offline too. */
export function useSignOut(): () => Promise<void> {
  const { api, tripEngine } = useServices();
  const clearSession = useClearSession();
  return useCallback(async () => {
    await tripEngine.stop({ hasSummary: false });
    await api.logOut().catch(() => undefined);
    await clearSession();
  }, [api, clearSession, tripEngine]);
}
