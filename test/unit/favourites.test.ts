import { ApiError, NetworkError } from '../../src/services/api/errors';
import {
  addSavedRoute,
  EMPTY_FAVOURITES,
  mergeServerRoutes,
  removeSavedRoute,
} from '../../src/services/favourites/favourites';
import { syncFavourites } from '../../src/services/favourites/syncFavourites';

const createSavedRoute = (routeId, label = null) => ({ routeId, label });
const getRouteIds = (favourites) => favourites.savedRoutes.map(({ routeId }) => routeId);
const createSynced = (...routeIds) =>
  mergeServerRoutes(
    EMPTY_FAVOURITES,
    routeIds.map((id) => createSavedRoute(id)),
  );

function createSyncContext(initialFavourites, serverRouteIds: string[] = []) {
  const routeIds = new Set(serverRouteIds);
  let favourites = initialFavourites;
  return {
    routeIds,
    api: {
      addFavourite: jest.fn(async (routeId) => void routeIds.add(routeId)),
      removeFavourite: jest.fn(async (routeId) => void routeIds.delete(routeId)),
      getFavourites: jest.fn(async () => ({
        routes: [...routeIds].map((routeId) => ({ routeId, createdAt: '' })),
      })),
    },
    getRoute: () => undefined,
    isSignedIn: jest.fn(() => true),
    getFavourites: () => favourites,
    updateFavourites: (update) => void (favourites = update(favourites)),
  };
}

describe('the list on the device', () => {
  test('queues only the last change of a route', () => {
    const favourites = removeSavedRoute(
      addSavedRoute(EMPTY_FAVOURITES, createSavedRoute('A')),
      'A',
    );
    expect(favourites.pendingChanges).toEqual([{ routeId: 'A', isFavourite: false }]);
  });

  test('restores a route at its former index', () => {
    const favourites = addSavedRoute(
      removeSavedRoute(createSynced('A', 'B', 'C'), 'B'),
      createSavedRoute('B'),
      1,
    );
    expect(getRouteIds(favourites)).toEqual(['A', 'B', 'C']);
  });

  test("keeps its order while adopting another device's changes", () => {
    const favourites = mergeServerRoutes(
      createSynced('B', 'A', 'C'),
      ['A', 'B', 'D'].map((id) => createSavedRoute(id)),
    );
    expect(getRouteIds(favourites)).toEqual(['B', 'A', 'D']);
  });

  test("lets pending changes override the server's list", () => {
    const edited = addSavedRoute(removeSavedRoute(createSynced('A'), 'A'), createSavedRoute('B'));
    expect(getRouteIds(mergeServerRoutes(edited, [createSavedRoute('A')]))).toEqual(['B']);
  });

  test('keeps the label of a route that the catalogue has retired', () => {
    const favourites = mergeServerRoutes(EMPTY_FAVOURITES, [createSavedRoute('A', '39 · Tec')]);
    expect(mergeServerRoutes(favourites, [createSavedRoute('A')]).savedRoutes[0].label).toBe(
      '39 · Tec',
    );
  });
});

describe('syncFavourites', () => {
  const withPendingRoute = addSavedRoute(EMPTY_FAVOURITES, createSavedRoute('A'));

  test("sends the queue and then adopts the server's list", async () => {
    const context = createSyncContext(withPendingRoute, ['B']);
    await syncFavourites(context);
    expect(context.getFavourites()).toEqual(createSynced('A', 'B'));
  });

  test('keeps a change queued when its request fails', async () => {
    const context = createSyncContext(withPendingRoute);
    context.api.addFavourite.mockRejectedValue(new NetworkError('timeout'));
    await expect(syncFavourites(context)).rejects.toThrow(NetworkError);
    expect(context.getFavourites()).toEqual(withPendingRoute);
  });

  test('drops the addition of a route that the server has retired', async () => {
    const context = createSyncContext(withPendingRoute);
    context.api.addFavourite.mockRejectedValue(
      new ApiError(404, { code: 'route_not_found', message: '' }),
    );
    await syncFavourites(context);
    expect(context.getFavourites()).toEqual(createSynced());
  });

  test('sends a removal made while the addition was in flight', async () => {
    const context = createSyncContext(withPendingRoute);
    context.api.addFavourite.mockImplementation(async (routeId) => {
      context.routeIds.add(routeId);
      context.updateFavourites((favourites) => removeSavedRoute(favourites, routeId));
    });
    await syncFavourites(context);
    expect([...context.routeIds]).toEqual([]);
  });

  test('sends a change made while the list was being read', async () => {
    const context = createSyncContext(EMPTY_FAVOURITES);
    context.api.getFavourites.mockImplementationOnce(async () => {
      context.updateFavourites(() => withPendingRoute);
      return { routes: [] };
    });
    await syncFavourites(context);
    expect([...context.routeIds]).toEqual(['A']);
  });

  test('sends nothing further after the user signs out', async () => {
    const context = createSyncContext(addSavedRoute(withPendingRoute, createSavedRoute('B')));
    context.isSignedIn.mockReturnValue(false).mockReturnValueOnce(true);
    await syncFavourites(context);
    expect([...context.routeIds]).toEqual(['A']);
  });
});
