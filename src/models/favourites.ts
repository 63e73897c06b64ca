export interface SavedRoute {
  routeId: string;
  /** The route's last known code and name, which outlive its retirement from the catalogue. */
  label: string | null;
}

export interface FavouriteChange {
  routeId: string;
  isFavourite: boolean;
}

export interface UserFavourites {
  /** In display order, with `pendingChanges` already applied. */
  savedRoutes: SavedRoute[];
  /** Changes that the server has not confirmed: oldest first, at most one per route. */
  pendingChanges: FavouriteChange[];
  /** False until the server's list has been read on this device. */
  hasSynced: boolean;
}
