import { locateBeforeRider, reportAt, shareTripAt } from '../support/contributions';
import { DOWNTOWN, findBus39, findMetroLine1 } from '../support/cityRoutes';
import { expect, test } from '../support/screenshotTest';

const Y_GRIEGA = { lat: 25.6835, lon: -100.2795 };

test('picking a route and watching it come', async ({
  page,
  launchApp,
  server,
  index,
  t,
  capture,
}) => {
  const bus = findBus39(index);
  const locate = (stopsAway) => locateBeforeRider(index, bus.id, DOWNTOWN, stopsAway);
  await reportAt(server, locate(4), 'boarded', 'medium');
  await shareTripAt(server, locate(4));
  await reportAt(server, locate(11), 'saw_pass', 'low');
  await reportAt(server, locate(-3));
  await reportAt(server, locateBeforeRider(index, findMetroLine1(index).id, DOWNTOWN, 2));
  await server.advanceClock(20);

  await launchApp({ position: DOWNTOWN });
  await expect(page.getByText(t('map.suggestions.liveNearby'))).toBeVisible();
  await capture('map-home');

  await page.getByRole('button', { name: bus.name }).click();
  await expect(page.getByText(/\d+–\d+ min/).first()).toBeVisible();
  await capture('map-route');

  await page.getByRole('button', { name: t('map.alert.enable') }).click();
  await capture('map-alert');

  await page.getByRole('button', { name: t('common.expandPanel') }).click();
  await capture('map-vehicles');

  await page.getByRole('button', { name: t('map.passed') }).click();
  await capture('map-vehicle-explained');
});

test('the Metro, with an old report', async ({ page, launchApp, server, index, t, capture }) => {
  const routeId = findMetroLine1(index).id;
  await reportAt(server, locateBeforeRider(index, routeId, Y_GRIEGA, 7), 'saw_pass', 'high');
  await server.advanceClock(330);
  await shareTripAt(server, locateBeforeRider(index, routeId, Y_GRIEGA, 2));
  await launchApp({ routeId, directionId: 0, position: Y_GRIEGA });
  await expect(page.getByText(/\d+–\d+ min/).first()).toBeVisible();
  await capture('map-metro');

  await page.getByRole('button', { name: t('map.switchDirection') }).click();
  await capture('map-other-direction');
});

test('no reports, a server error and no connection', async ({
  page,
  launchApp,
  index,
  t,
  capture,
}) => {
  const longestRoute = index.network.routes.toSorted((a, b) => b.name.length - a.name.length)[0];
  const position = index.getDirectionStops(longestRoute.directions[0])[8];
  await launchApp({ routeId: longestRoute.id, position: { lat: position.lat, lon: position.lon } });
  await expect(page.getByText(t('map.empty'))).toBeVisible();
  await capture('map-empty-longest-name');

  await page.evaluate(() => fakes.network.setCondition('serverError'));
  await expect(page.getByText(t('map.pollFailed'))).toBeVisible();
  await capture('map-error');

  await page.evaluate(() => fakes.network.setCondition('offline'));
  await capture('map-offline');
});

test('without a location', async ({ page, launchApp, server, index, capture }) => {
  const line = findMetroLine1(index);
  await shareTripAt(server, locateBeforeRider(index, line.id, DOWNTOWN, 3));
  await launchApp({ permission: 'undetermined' });
  await capture('map-first-launch');

  await page.getByRole('button', { name: line.name }).click();
  await capture('map-no-location');
});

test('the map cannot be drawn, then the app crashes', async ({
  page,
  launchApp,
  index,
  t,
  capture,
}) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await launchApp({ routeId: findBus39(index).id, position: DOWNTOWN });
  await expect(page.getByText(t('transitMap.failedTitle'))).toBeVisible();
  await capture('map-no-webgl');

  await page.route('**/reports?*', (route) =>
    route.fulfill({ json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  await capture('crash');
});
