import { z } from 'zod';

import type { UserFavourites } from '../models/favourites';
import { EMPTY_FAVOURITES } from '../services/favourites/favourites';
import { createPersistedStore } from './persistence';

interface FavouritesState {
  byUserId: Record<string, UserFavourites>;
}

const userFavouritesSchema = z.object({
  savedRoutes: z.array(z.object({ routeId: z.string(), label: z.string().nullable() })),
  pendingChanges: z.array(z.object({ routeId: z.string(), isFavourite: z.boolean() })),
  hasSynced: z.boolean(),
});

export const useFavouritesStore = createPersistedStore<FavouritesState>(
  'favourites.v1',
  z.object({ byUserId: z.record(z.string(), userFavouritesSchema) }),
  { byUserId: {} },
);

/** A guest, whose `userId` is undefined, has no favourites. */
export function getUserFavourites(
  userId: string | undefined,
  state = useFavouritesStore.getState(),
): UserFavourites {
  return (userId === undefined ? undefined : state.byUserId[userId]) ?? EMPTY_FAVOURITES;
}

export function updateUserFavourites(
  userId: string,
  update: (favourites: UserFavourites) => UserFavourites,
): void {
  useFavouritesStore.setState((state) => ({
    byUserId: { ...state.byUserId, [userId]: update(getUserFavourites(userId, state)) },
  }));
}

function retainUsers(predicate: (userId: string, favourites: UserFavourites) => boolean): void {
  useFavouritesStore.setState(({ byUserId }) => ({
    byUserId: Object.fromEntries(Object.entries(byUserId).filter((entry) => predicate(...entry))),
  }));
}

/** Removes other users' lists, except those with changes to send at their next sign-in. */
export function pruneFavourites(currentUserId: string | undefined): void {
  retainUsers(
    (userId, { pendingChanges }) => userId === currentUserId || pendingChanges.length > 0,
  );
}

/** Removes a deleted account's list and its unsent changes. */
export function removeUserFavourites(deletedUserId: string): void {
  retainUsers((userId) => userId !== deletedUserId);
}
