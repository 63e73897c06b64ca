import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { User } from '../models/api';
import { updateSessionUser, useSessionStore } from '../stores/sessionStore';
import { useServices } from './useServices';

const USER_QUERY_KEY = 'user';

/** Returns the signed-in user, also while offline, or null for a guest. */
export function useUser(): User | null {
  return useSessionStore((state) => state.user);
}

/** Keeps the stored user current: at launch, on return to the foreground and on reconnection. */
export function useUserSync(): void {
  const { api } = useServices();
  const userId = useSessionStore((state) => state.user?.id);
  useQuery({
    queryKey: [USER_QUERY_KEY, userId],
    enabled: userId !== undefined,
    notifyOnChangeProps: [],
    queryFn: async () => {
      const user = await api.getUser();
      updateSessionUser(user);
      return user;
    },
  });
}

/** Returns a function that reads `GET /me` again, with every query keyed `['user', …]`. */
export function useRefreshUser(): () => Promise<void> {
  const { queryClient } = useServices();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [USER_QUERY_KEY] }),
    [queryClient],
  );
}
