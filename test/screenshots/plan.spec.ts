import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import { describePoint } from '../../src/components/plan/planText';
import type { CatalogueIndex } from '../../src/models/catalogue';
import type { LatLon } from '../../src/models/geo';
import { getPositionAt } from '../../src/services/geometry/shape';
import { planTrip } from '../../src/services/planner/planTrip';
import { createRecentPointsStorage } from '../support/recentPoints';
import { test } from '../support/screenshotTest';

const Y_GRIEGA = { lat: 25.6848, lon: -100.2785 };
const UNIVERSITY = { lat: 25.7255, lon: -100.31 };
const TEC = { lat: 25.6515, lon: -100.2905 };
const CAMINO_REAL = { lat: 25.772, lon: -100.369 };
const GUADALUPE = { lat: 25.677, lon: -100.226 };
const NEAR_Y_GRIEGA = { lat: 25.6845, lon: -100.2845 };
const MOUNTAIN = { lat: 25.63, lon: -100.235 };

function createPlanPage(page: Page, t: TFunction, index: CatalogueIndex) {
  const press = (name: string) => page.getByRole('button', { name }).first().click();
  return {
    press,
    open: () => page.getByRole('tab', { name: t('common.tabs.Plan') }).click(),
    chooseRecent: (point: LatLon) =>
      page.getByRole('button', { name: describePoint(t, index, point).title, exact: true }).click(),
    openFirstOption: () => page.getByRole('button').filter({ hasText: '→' }).first().click(),
  };
}

/** Returns the first stop that two transfers reach from `origin`, and one does not. */
function findTwoTransferStop(index: CatalogueIndex, origin: LatLon) {
  return index.network.stops.find(
    (stop) => planTrip(index, origin, stop, 2).options[0]?.legs.length === 3,
  )!;
}

test('picking, options and steps', async ({ page, launchApp, capture, server, index, t }) => {
  const plan = createPlanPage(page, t, index);
  await launchApp({
    position: Y_GRIEGA,
    storage: createRecentPointsStorage(UNIVERSITY, TEC, GUADALUPE),
  });

  const [{ route, direction, boardStop }] = planTrip(index, Y_GRIEGA, UNIVERSITY).options[0].legs;
  const { lat, lon } = getPositionAt(index.getShape(direction), boardStop.distanceAlongM - 900);
  const rider = await server.registerRider();
  await rider.api.createReport({
    id: randomUUID(),
    routeId: route.id,
    directionId: direction.directionId,
    type: 'boarded',
    lat,
    lon,
  });

  await plan.open();
  await capture('plan-pick-destination');
  await plan.chooseRecent(UNIVERSITY);
  await capture('plan-options');
  await plan.openFirstOption();
  await capture('plan-steps');
  await plan.press(t('common.expandPanel'));
  await capture('plan-steps-expanded');
});

test('a trip with a transfer', async ({ page, launchApp, capture, index, t }) => {
  const plan = createPlanPage(page, t, index);
  await launchApp({ position: CAMINO_REAL, storage: createRecentPointsStorage(GUADALUPE) });
  await plan.open();
  await plan.chooseRecent(GUADALUPE);
  await capture('plan-transfer-options');
  await plan.openFirstOption();
  // A real click would scroll the panel's clipped area if the panel were still sliding in.
  await page.getByRole('radio').last().dispatchEvent('click');
  await capture('plan-second-leg');
  await page.evaluate(() => fakes.network.setCondition('offline'));
  await capture('plan-offline');
  await plan.press(t('plan.backToOptions'));
  await page.evaluate((position) => fakes.location.setPosition(position), UNIVERSITY);
  await capture('plan-rider-moved');
});

test('a short trip', async ({ page, launchApp, capture, index, t }) => {
  const plan = createPlanPage(page, t, index);
  await launchApp({ position: Y_GRIEGA, storage: createRecentPointsStorage(NEAR_Y_GRIEGA) });
  await plan.open();
  await plan.chooseRecent(NEAR_Y_GRIEGA);
  await capture('plan-walk');
});

test('no route, then two transfers', async ({ page, launchApp, capture, index, t }) => {
  const plan = createPlanPage(page, t, index);
  const { lat, lon } = findTwoTransferStop(index, CAMINO_REAL);
  await launchApp({ position: CAMINO_REAL, storage: createRecentPointsStorage({ lat, lon }) });
  await plan.open();
  await plan.chooseRecent({ lat, lon });
  await capture('plan-no-route');
  await plan.press(t('plan.searchTwoTransfers'));
  await capture('plan-two-transfers');
  await plan.press(t('common.expandPanel'));
  await capture('plan-options-expanded');
});

test('no stop near the destination', async ({ page, launchApp, capture, index, t }) => {
  const plan = createPlanPage(page, t, index);
  await launchApp({ position: Y_GRIEGA, storage: createRecentPointsStorage(MOUNTAIN) });
  await plan.open();
  await plan.chooseRecent(MOUNTAIN);
  await capture('plan-no-stop-nearby');
  await plan.press(t('plan.change.destination'));
  await capture('plan-change-destination');
});

test('first use without location', async ({ page, launchApp, capture, index, t }) => {
  const plan = createPlanPage(page, t, index);
  await launchApp({ permission: 'blocked' });
  await plan.open();
  await capture('plan-first-use');
  await plan.press(t('plan.confirm.destination'));
  await capture('plan-pick-origin');
});
