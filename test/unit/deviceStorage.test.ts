import { createMemoryStorage } from '../../dev/adapters/fakeStorage';
import { applyCatalogueUpdate, loadCatalogue } from '../../src/services/catalogue/cache';
import { attachStorage } from '../../src/stores/persistence';
import { selectRoute, useSelectionStore } from '../../src/stores/selectionStore';
import { createCatalogue, createFare } from '../fixtures/catalogue';

const bundled = {
  ...createCatalogue([
    {
      id: 'A',
      stops: [
        [0, 0],
        [2000, 0],
      ],
    },
  ]),
  revision: 'bundled',
};
const CORRUPT_VALUES = ['{"revision":"a","netw', '[]', '{"routeId":7}', ''];

describe('the catalogue cache', () => {
  test.each(CORRUPT_VALUES)('the corrupt value %j falls back to the bundled snapshot', (value) => {
    const storage = createMemoryStorage(new Map([['catalogue.v1', value]]));
    expect(loadCatalogue(storage, () => bundled)).toBe(bundled);
  });

  test('a fare update keeps the network and survives a relaunch', () => {
    const storage = createMemoryStorage();
    const fares = [createFare({ amountMXN: '11.10' })];
    applyCatalogueUpdate(storage, bundled, { revision: 'next', network: null, fares });
    expect(loadCatalogue(storage, () => bundled)).toEqual({
      revision: 'next',
      network: bundled.network,
      fares,
    });
  });

  test('a malformed update is refused and leaves the cache as it was', () => {
    const storage = createMemoryStorage();
    expect(() => applyCatalogueUpdate(storage, bundled, { balance: 0 })).toThrow();
    expect(loadCatalogue(storage, () => bundled)).toBe(bundled);
  });
});

describe('a persisted store', () => {
  test('it is restored from what it saved', () => {
    const storage = createMemoryStorage();
    attachStorage(storage);
    selectRoute('A', 1);
    attachStorage(createMemoryStorage());
    attachStorage(storage);
    expect(useSelectionStore.getState()).toEqual({
      routeId: 'A',
      directionId: 1,
      recentRouteIds: ['A'],
    });
  });

  test.each(CORRUPT_VALUES)('the corrupt value %j yields the default', (value) => {
    attachStorage(createMemoryStorage(new Map([['selection.v1', value]])));
    expect(useSelectionStore.getState()).toEqual({
      routeId: null,
      directionId: null,
      recentRouteIds: [],
    });
  });
});
