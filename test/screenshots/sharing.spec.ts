import type { Page } from '@playwright/test';

import { getPositionAt } from '../../src/services/geometry/shape';
import { findTripRoute } from '../../src/services/trip/tripRoute';
import { completeTrip } from '../support/earnPoints';
import { test as screenshotTest, expect } from '../support/screenshotTest';

const CITY_CENTRE = { lat: 25.6745, lon: -100.315 };

const test = screenshotTest.extend({
  /** Bus 39 towards Tec, with the rider just past a stop downtown. */
  ride: async ({ index }, provide) => {
    const route = index.network.routes.find(
      ({ code, name }) => code === '39' && name.includes('Tec'),
    );
    const { directionId } =
      route.directions.find(({ headsign }) => /Tec/i.test(headsign)) ?? route.directions[0];
    const target = { routeId: route.id, directionId };
    const { direction, shape, stops } = findTripRoute(index, target);
    const { stop } = index.findNearestDirectionStop(direction, CITY_CENTRE);
    const { lat, lon } = getPositionAt(shape, stop.distanceAlongM + 40);
    await provide({
      target,
      position: { lat, lon },
      stopBeforeExit: stops[stop.index + 5],
      exitStop: stops[stop.index + 6],
    });
  },
  press: ({ page }, provide) =>
    provide((name: string) => page.getByRole('button', { name }).last().click()),
});

function moveTo(page: Page, { lat, lon }) {
  return page.evaluate((point) => fakes.location.setPosition(point), { lat, lon });
}

test('a first shared trip', async ({ page, capture, launchApp, press, ride, server, t }) => {
  const rider = await server.registerRider();
  await completeTrip(server, rider, { ...ride.target, ...ride.position }, 40);
  await launchApp({ rider, ...ride.target, position: ride.position });
  await press(t('map.shareTrip'));
  await capture('sharing-intro');

  await page.evaluate(() => fakes.location.setPermission('foreground', 'approximate'));
  await press(t('trip.intro.accept'));
  await capture('sharing-intro-imprecise');

  await page.evaluate(() => fakes.location.setPermission('foreground', 'granted'));
  await press(t('trip.intro.accept'));
  await expect(page.getByText(t('trip.riding.chooseExit'))).toBeVisible();
  await capture('sharing-started');

  await server.advanceClock(12 * 60);
  await press(t('trip.riding.chooseExit'));
  await page.getByRole('radio', { name: ride.exitStop.name }).first().click();
  await expect(page.getByText(t('common.pointsAwarded', { count: 12 }))).toBeVisible();
  await capture('sharing-riding');

  await press(t('trip.riding.exitAt', { stop: ride.exitStop.name }));
  await capture('sharing-exit-stop');
  await press(t('common.close'));

  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await capture('sharing-on-profile');
  await page.getByRole('tab', { name: t('common.tabs.Map') }).click();

  await moveTo(page, ride.stopBeforeExit);
  await expect(page.frameLocator('iframe').getByRole('button').first()).toBeInViewport();
  await capture('sharing-exit-near');

  await moveTo(page, ride.exitStop);
  await expect(page.getByText(t('trip.prompt.title'))).toBeVisible();
  await capture('sharing-got-off');

  await press(t('trip.prompt.finish'));
  await expect(page.getByText(t('profile.level', { level: 2 })).last()).toBeVisible();
  await capture('sharing-summary');

  // The celebration is shorter than a capture, so its timer is held back.
  await page.evaluate(() => {
    const { setTimeout: schedule } = window;
    window.setTimeout = (handler, delayMs, ...rest) =>
      schedule(handler, delayMs === 3000 ? 60_000 : delayMs, ...rest);
  });
  await press(t('trip.summary.done'));
  await expect(page.getByText(t('trip.levelUp.title', { level: 2 }))).toBeVisible();
  await capture('sharing-level-up');
});

test('a trip with warnings', async ({
  page,
  capture,
  index,
  launchApp,
  press,
  ride,
  server,
  t,
}) => {
  const rider = await server.registerRider();
  await rider.api.startTrip({ ...ride.target, ...ride.position });
  await page.clock.install();
  const otherRoute = index.network.routes.find(({ code }) => code === '214');
  await launchApp({ rider, routeId: otherRoute.id, position: ride.position });
  const captureStatus = async (status: string) => {
    await expect(page.getByText(t(`trip.hint.${status}`, { minutes: 3 }))).toBeVisible();
    await capture(`sharing-${status.replace('_', '-')}`);
  };
  const skipSeconds = async (seconds: number) => {
    await server.advanceClock(seconds);
    await page.clock.fastForward(seconds * 1000);
  };
  await captureStatus('paused');

  await press(t('map.shareTrip'));
  await capture('sharing-conflict');
  await press(t('trip.conflict.resume'));
  await captureStatus('foreground_only');

  await page.evaluate(() => fakes.location.setSignal(false));
  await skipSeconds(130);
  await captureStatus('weak_signal');

  await page.evaluate(() => fakes.location.setSignal(true));
  await captureStatus('interrupted');

  await moveTo(page, { lat: ride.position.lat, lon: ride.position.lon + 0.2 });
  await skipSeconds(20);
  await captureStatus('off_route');

  await skipSeconds(200);
  await expect(page.getByText(t('trip.summary.expiredTitle'))).toBeVisible();
  await capture('sharing-expired');
});

test('a trip without a connection', async ({
  page,
  capture,
  launchApp,
  press,
  ride,
  server,
  t,
}) => {
  const rider = await server.registerRider();
  await rider.api.startTrip({ ...ride.target, ...ride.position });
  await server.advanceClock(400);
  await launchApp({ rider, ...ride.target, position: ride.position });
  await press(t('trip.resume'));
  await page.evaluate(() => fakes.network.setCondition('offline'));
  await capture('sharing-offline');

  await press(t('trip.stop'));
  await capture('sharing-summary-offline');
});
