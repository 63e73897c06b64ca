import type { Page } from '@playwright/test';

import { getPositionAt } from '../../src/services/geometry/shape';
import { findTripRoute } from '../../src/services/trip/tripRoute';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { expect, test } from '../support/browserTest';

const TARGET = { routeId: 'bus-39', directionId: 0 } as const;

async function shareTrip(page: Page) {
  await page.getByRole('button', { name: 'Share my trip' }).click();
  await page.getByRole('button', { name: 'Agree and share' }).click();
  await expect(page.getByText('Sharing', { exact: true })).toBeVisible();
}

test('acceptance check 7: stopping a trip after 5 minutes ends it and adds 5 points', async ({
  page,
  launchApp,
  server,
}) => {
  const rider = await server.registerRider();
  await launchApp({ rider, ...TARGET, position: SAMPLE_POINTS.nearBus39 });
  await shareTrip(page);
  const { activeTrip } = await rider.api.getUser();
  await server.advanceClock(300);

  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expect(page.getByText('+5', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Shared trip')).toBeVisible();
  await expect(page.getByText('5 points', { exact: true })).toBeVisible();
  expect(await rider.api.getTrip(activeTrip.id)).toMatchObject({ state: 'ended', pointsEarned: 5 });
});

test('a waiting guest watches the vehicle of a sharing rider approach', async ({
  page,
  browser,
  launchApp,
  server,
  index,
}) => {
  const { shape, stops } = findTripRoute(index, TARGET);
  const waitingStop = stops[12];
  const getPointBefore = (stopsAway: number) => {
    const { lat, lon } = getPositionAt(
      shape,
      stops[waitingStop.index - stopsAway].distanceAlongM + 60,
    );
    return { lat, lon };
  };
  await launchApp({
    rider: await server.registerRider('Regina'),
    ...TARGET,
    position: getPointBefore(5),
  });
  await shareTrip(page);

  const guestPage = await browser.newPage();
  await launchApp(
    { ...TARGET, position: { lat: waitingStop.lat, lon: waitingStop.lon } },
    guestPage,
  );
  await expect(guestPage.getByText('5 stops away').first()).toBeVisible();

  await server.advanceClock(240);
  await page.evaluate((point) => fakes.location.setPosition(point), getPointBefore(2));

  // The position waits for the next upload (15 s), and then for the guest's next poll (10 s).
  await expect(guestPage.getByText('2 stops away').first()).toBeVisible({ timeout: 45_000 });
  await expect(guestPage.frameLocator('iframe').getByRole('button', { name: /^Live/ })).toHaveCount(
    1,
  );
  await expect(guestPage.getByText('Regina')).toHaveCount(0);
  await guestPage.close();
});
