import { randomUUID } from 'node:crypto';

import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { expect, test } from '../support/browserTest';
import { locateBeforeRider, reportAt } from '../support/contributions';
import { PASSWORD } from '../support/devServer';

const WAITING = { routeId: 'bus-39', directionId: 0, position: SAMPLE_POINTS.nearBus39 } as const;

const getMarker = (page, name) => page.frameLocator('iframe').getByRole('button', { name });

async function sendBoarded(page) {
  await page.getByRole('button', { name: 'I boarded' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

test('acceptance check 2: a guest who reports signs in and returns to the report sheet', async ({
  page,
  launchApp,
  server,
}) => {
  const rider = await server.registerRider();
  await launchApp(WAITING);
  await page.getByRole('button', { name: 'I saw it pass' }).click();
  await page.getByLabel('E-mail').fill(rider.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('dialog', { name: 'I saw it pass' })).toBeInViewport({ ratio: 0.99 });
});

test('acceptance check 3: boarding 50 m from the route adds a marker and 10 points', async ({
  page,
  launchApp,
  server,
}) => {
  const rider = await server.registerRider();
  await launchApp({ ...WAITING, rider });
  await sendBoarded(page);
  await expect(page.getByText('+10 points')).toBeVisible();
  await expect(getMarker(page, 'Boarded · just now')).toBeInViewport();
  expect((await rider.api.getUser()).points).toBe(10);
});

test('acceptance check 4: a second report after 1 minute gets a wait message and no points', async ({
  page,
  launchApp,
  server,
}) => {
  const rider = await server.registerRider();
  await launchApp({ ...WAITING, rider });
  await rider.api.createReport({
    id: randomUUID(),
    routeId: 'bus-39',
    directionId: 0,
    type: 'saw_pass',
    ...WAITING.position,
  });
  await server.advanceClock(60);
  await sendBoarded(page);
  await expect(page.getByText(/Wait (1:0\d|0:\d\d) to send another/)).toBeVisible();
  expect((await rider.api.getUser()).points).toBe(5);
});

test('acceptance check 5: a report 400 m from the route gets the off-route message', async ({
  page,
  launchApp,
  server,
}) => {
  const rider = await server.registerRider();
  await launchApp({ ...WAITING, rider, position: SAMPLE_POINTS.offBus39 });
  await sendBoarded(page);
  await expect(page.getByText('You seem to be off this route')).toBeVisible();
  expect((await rider.api.getUser()).points).toBe(0);
});

test('acceptance check 6: a report that is 11 minutes old has no marker', async ({
  page,
  launchApp,
  server,
  index,
}) => {
  await reportAt(server, locateBeforeRider(index, 'bus-39', WAITING.position, 4));
  await launchApp(WAITING);
  await expect(getMarker(page, /^Seen/)).toBeVisible();
  await server.advanceClock(11 * 60);
  await expect(page.getByText('No recent reports on this route. Be the first.')).toBeVisible();
  await expect(getMarker(page, /^Seen/)).toHaveCount(0);
});

test('a deep link opens its route', async ({ page, launchApp }) => {
  await launchApp({ path: '/route/metro-2' });
  await expect(page.getByRole('button', { name: 'Close route' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Línea 2/ })).toBeVisible();
});
