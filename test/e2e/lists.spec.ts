import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { expect, test } from '../support/browserTest';

test('acceptance check 1: "1" with the Metro filter lists only Metro routes containing "1"', async ({
  page,
  launchApp,
}) => {
  await launchApp();
  await page.getByRole('button', { name: 'Find your route' }).click();
  await page.getByRole('searchbox').fill('1');
  const results = page.getByLabel('Search results').getByRole('button');
  await expect(results.filter({ hasText: 'San Nicolás – Tecnológico' })).toBeVisible();

  await page.getByRole('radio', { name: 'Metro', exact: true }).click();
  await expect(results).toHaveText([/Línea 1/]);
});

test('acceptance check 8: routes 200 m and 600 m away are listed in distance order', async ({
  page,
  launchApp,
}) => {
  await launchApp({ position: SAMPLE_POINTS.betweenTwoRoutes });
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await expect(page.getByLabel('Nearby routes').getByRole('button')).toHaveText([
    /Camino Real – Tec.*200 m/,
    /Cumbres – Universidad.*600 m/,
    'Widen to 1,500 m',
  ]);
});

test('acceptance check 10: offline, the favourite is listed, the Map shows the banner and reporting is disabled', async ({
  page,
  launchApp,
  server,
}) => {
  await launchApp({
    rider: await server.registerRider(),
    position: SAMPLE_POINTS.betweenTwoRoutes,
  });
  await page.getByRole('tab', { name: 'Nearby' }).click();
  await page.getByLabel('Nearby routes').getByText('Camino Real – Tec').click();
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'See on the map' }).click();

  await page.evaluate(() => fakes.network.setCondition('offline'));
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByLabel('Saved routes').getByText('Camino Real – Tec')).toBeVisible();

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Offline – live reports paused' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'I saw it pass' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'I boarded' })).toBeDisabled();
});

test('a swipe removes a favourite, and undo returns it to its position', async ({
  page,
  launchApp,
  server,
}) => {
  const rider = await server.registerRider();
  for (const routeId of ['bus-39', 'metro-1']) await rider.api.addFavourite(routeId);
  await launchApp({ rider });
  await page.getByRole('tab', { name: 'Favourites' }).click();
  const rows = page.getByLabel('Saved routes').getByRole('button');

  const { x, y, width, height } = await rows.first().boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(rows).toHaveText([/Línea 1/]);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(rows).toHaveText([/Camino Real – Tec/, /Línea 1/]);
});
