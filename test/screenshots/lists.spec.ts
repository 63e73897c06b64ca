import { findNearbyRoutes } from '../../src/services/nearby/findNearbyRoutes';
import { reportAt } from '../support/contributions';
import { findBus39 } from '../support/cityRoutes';
import { expect, test } from '../support/screenshotTest';

const LOADED_MAP_PAGE = `<head><script>ReactNativeWebView.postMessage('{"type":"loaded"}')</script></head>`;

const COLEGIO_CIVIL = { lat: 25.6755, lon: -100.3166 };
const CERRO_DE_LA_SILLA = { lat: 25.6278, lon: -100.2391 };
const SALTILLO = { lat: 25.4232, lon: -101.0053 };

function findRoute(index, code: string) {
  return index.network.routes.find((route) => route.code === code);
}

function findRouteWithLongestName(index) {
  return index.network.routes.toSorted(
    (first, second) => second.name.length - first.name.length,
  )[0];
}

/** Reports from the stop at `stopIndex` of the route's first direction, as a new rider. */
async function createReport(server, index, route, stopIndex: number, ...details) {
  const { lat, lon } = index.getDirectionStops(route.directions[0])[stopIndex];
  await reportAt(server, { routeId: route.id, directionId: 0, lat, lon }, ...details);
}

async function createRiderWithFavourites(server, routes) {
  const rider = await server.registerRider();
  for (const route of routes) await rider.api.addFavourite(route.id);
  return rider;
}

function createRecentRoutesStorage(index) {
  const recentRouteIds = [findBus39(index).id, findRoute(index, 'L2').id];
  return { 'selection.v1': JSON.stringify({ routeId: null, directionId: null, recentRouteIds }) };
}

const openTab = (page, name: string) => page.getByRole('tab', { name }).click();
const pressButton = (page, name: string) =>
  page.getByRole('button', { name }).filter({ visible: true }).last().click();

// These screens cover the map, and software WebGL would slow every capture.
test.beforeEach(({ page }) =>
  page.route('**/map.html', (request) => request.fulfill({ body: LOADED_MAP_PAGE })),
);

test('route search', async ({ page, launchApp, index, capture, t }) => {
  await launchApp({ storage: createRecentRoutesStorage(index) });
  await pressButton(page, t('map.searchPrompt'));
  await capture('search-recent');

  const field = page.getByRole('searchbox');
  await field.fill('1');
  await capture('search-shared-code');

  await field.fill(findRouteWithLongestName(index).name.split(' ')[0]);
  await capture('search-long-names');

  await field.fill('39');
  await page.getByRole('radio', { name: t('common.mode.metro'), exact: true }).click();
  await capture('search-other-mode');

  await field.fill('aeropuerto norte');
  await capture('search-no-results');
});

test('nearby routes', async ({ page, launchApp, server, index, capture, t }) => {
  const routes = findNearbyRoutes(index, COLEGIO_CIVIL).map(({ route }) => route);
  for (const route of [routes[4], routes[2], findRoute(index, 'L2'), routes[0]]) {
    await createReport(server, index, route, 4);
    await server.advanceClock(70);
  }
  await launchApp({ position: COLEGIO_CIVIL });
  await openTab(page, t('common.tabs.Nearby'));
  await capture('nearby');

  await page.getByRole('radio', { name: t('common.mode.metro'), exact: true }).click();
  await pressButton(page, t('nearby.widen', { radius: '1,500' }));
  await capture('nearby-metro-widened');

  await page.getByRole('radio', { name: t('common.allModes') }).click();
  await page.evaluate(() => fakes.location.setPosition({ accuracyM: 900 }));
  await page.evaluate(() => fakes.network.setCondition('offline'));
  await capture('nearby-imprecise-offline');
});

test('nearby without routes', async ({ page, launchApp, capture, t }) => {
  await launchApp({ position: CERRO_DE_LA_SILLA });
  await openTab(page, t('common.tabs.Nearby'));
  await capture('nearby-none');

  await page.evaluate((position) => fakes.location.setPosition(position), SALTILLO);
  await capture('nearby-outside-city');
});

test('nearby without a position', async ({ page, launchApp, capture, t }) => {
  await launchApp({ permission: 'undetermined' });
  await openTab(page, t('common.tabs.Nearby'));
  await capture('nearby-permission');

  await page.evaluate(() => fakes.location.setSignal(false));
  await pressButton(page, t('nearby.undetermined.action'));
  await capture('nearby-locating');

  await expect(page.getByText(t('nearby.unavailable.title'))).toBeVisible();
  await capture('nearby-unavailable');
});

test('nearby with location denied', async ({ page, launchApp, capture, t }) => {
  await launchApp({ permission: 'blocked' });
  await openTab(page, t('common.tabs.Nearby'));
  await capture('nearby-denied');
});

test('route detail', async ({ page, launchApp, server, index, capture, t }) => {
  const metro = findRoute(index, 'L1');
  const longRoute = findRouteWithLongestName(index);
  await createReport(server, index, metro, 9);
  await server.advanceClock(200);
  await createReport(server, index, metro, 0);
  await server.advanceClock(70);
  await createReport(server, index, metro, 2, 'boarded', 'medium');
  const { lat, lon } = index.getDirectionStops(metro.directions[0])[6];
  await launchApp({
    rider: await createRiderWithFavourites(server, [metro, longRoute]),
    position: { lat, lon },
  });
  await openTab(page, t('common.tabs.Favourites'));
  await pressButton(page, metro.name);
  await capture('route-detail');

  await page
    .getByRole('button', { name: t('routeDetail.yourStation') })
    .first()
    .click();
  await capture('route-detail-stops');

  await pressButton(page, t('common.back'));
  await pressButton(page, longRoute.name);
  await capture('route-detail-long-name');

  await page.evaluate(() => fakes.network.setCondition('offline'));
  await capture('route-detail-offline');

  await page.evaluate(() => fakes.network.setCondition('serverError'));
  await expect(page.getByText(t('map.pollFailed')).last()).toBeVisible();
  await capture('route-detail-error');
});

test('favourites', async ({ page, launchApp, server, index, capture, t }) => {
  const routes = [
    findBus39(index),
    findRoute(index, 'L1'),
    findRoute(index, 'Ecovía'),
    findRouteWithLongestName(index),
  ];
  await createReport(server, index, routes[1], 3);
  await server.advanceClock(190);
  await createReport(server, index, routes[0], 10);
  await launchApp({
    rider: await createRiderWithFavourites(server, routes),
    storage: createRecentRoutesStorage(index),
  });
  await openTab(page, t('common.tabs.Favourites'));
  await capture('favourites');

  await pressButton(page, t('favourites.edit'));
  await capture('favourites-editing');

  await page.evaluate(() => fakes.network.setCondition('offline'));
  await pressButton(page, t('favourites.removeRoute', { route: 'Ecovía' }));
  await pressButton(page, t('favourites.done'));
  await capture('favourites-offline-undo');

  await page.evaluate(() => fakes.network.setCondition('serverError'));
  await expect(page.getByText(t('favourites.syncFailed'))).toBeVisible();
  await capture('favourites-sync-error');
});

test('a retired favourite', async ({ page, launchApp, server, index, capture, t }) => {
  const rider = await server.registerRider();
  const savedRoutes = [
    { routeId: findRoute(index, 'L2').id, label: null },
    { routeId: 'retired', label: '88 · Cosmópolis – Centro' },
  ];
  const byUserId = { [rider.user.id]: { savedRoutes, pendingChanges: [], hasSynced: true } };
  await launchApp({
    rider,
    network: 'offline',
    storage: { 'favourites.v1': JSON.stringify({ byUserId }) },
  });
  await openTab(page, t('common.tabs.Favourites'));
  await capture('favourites-retired');
});

test('no favourites', async ({ page, launchApp, server, index, capture, t }) => {
  await launchApp({
    rider: await server.registerRider(),
    network: 'serverError',
    storage: createRecentRoutesStorage(index),
  });
  await openTab(page, t('common.tabs.Favourites'));
  await capture('favourites-load-error');

  await page.evaluate(() => fakes.network.setCondition('online'));
  await pressButton(page, t('common.retry'));
  await capture('favourites-empty');
});

test('favourites of a guest', async ({ page, launchApp, capture, t }) => {
  await launchApp();
  await openTab(page, t('common.tabs.Favourites'));
  await capture('favourites-guest');
});
