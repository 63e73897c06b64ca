import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { measureDistance } from '../../src/services/geometry/distance';
import { createMapBridge } from '../../src/services/map/mapBridge';
import { createPoint } from '../fixtures/catalogue';
import { createMapScene, createMapStop, createMapVehicle } from '../fixtures/mapScene';

const PAGE_URL = 'https://map.invalid/';
const SIZE = 320;
const CENTER = SIZE / 2;

const readAsset = (fileName) =>
  readFileSync(path.join(process.env.WEB_APP_DIRECTORY, 'city', fileName));

/** Runs the built page behind the app's bridge, with the events that react-native-webview sends. */
const test = base.extend({
  openMap: ({ page }, provide) =>
    provide(
      async (
        sceneOverrides = {},
        { eventTarget = 'document', tiles = readAsset('basemap.pmtiles') } = {},
      ) => {
        const events = [];
        const bridge = createMapBridge(async (offset, length) =>
          tiles.subarray(offset, offset + length),
        );
        const dispatchMessage = ([target, data]) =>
          globalThis[target].dispatchEvent(new MessageEvent('message', { data }));
        // A tile range can be answered after the test has closed the page.
        bridge.attachHost({
          postMessage: (data) =>
            page.evaluate(dispatchMessage, [eventTarget, data]).catch(() => {}),
        });
        const setScene = (overrides) =>
          bridge.setScene(createMapScene({ ...sceneOverrides, ...overrides }));
        const getEvents = (type) => events.filter((event) => event?.type === type);
        const waitForEvent = async (type) => {
          await expect.poll(() => getEvents(type)).not.toEqual([]);
          return getEvents(type).at(-1);
        };

        setScene();
        await page.exposeFunction('postToApp', (message) =>
          events.push(bridge.receiveMessage(message)),
        );
        await page.addInitScript(
          'window.ReactNativeWebView = { postMessage: (message) => postToApp(message) }',
        );
        await page.route(PAGE_URL, (route) =>
          route.fulfill({ contentType: 'text/html', body: readAsset('map.html') }),
        );
        await page.goto(PAGE_URL);
        return { setScene, getEvents, waitForEvent };
      },
    ),
});

test.use({ viewport: { width: SIZE, height: SIZE } });

const getVehicle = (page, name = 'Live') => page.getByRole('button', { name });

async function getVehicleCenter(page, name?) {
  const { x, y, width, height } = await getVehicle(page, name).boundingBox();
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

async function waitUntilDrawn(page, map) {
  await map.waitForEvent('loaded');
  await expect(page.locator('body')).toHaveAttribute('aria-busy', 'false');
}

for (const eventTarget of ['document', 'window']) {
  test(`a scene sent on ${eventTarget} is applied once`, async ({ page, openMap }) => {
    const map = await openMap({ vehicles: [createMapVehicle()] }, { eventTarget });
    await map.waitForEvent('loaded');

    await getVehicle(page).click();

    await expect(page.getByRole('button')).toHaveCount(1);
    await expect
      .poll(() => map.getEvents('vehiclePress'))
      .toEqual([{ type: 'vehiclePress', id: 'vehicle' }]);
    expect(map.getEvents('mapPress')).toEqual([]);
  });
}

test('both themes are drawn with no network request and no error', async ({ page, openMap }) => {
  const problems = [];
  page.on(
    'request',
    (request) =>
      request.url().startsWith('http') &&
      request.url() !== PAGE_URL &&
      problems.push(request.url()),
  );
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error));
  const map = await openMap();
  await waitUntilDrawn(page, map);

  map.setScene({ appearance: { ...createMapScene().appearance, isDark: true } });

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(21, 31, 39)');
  await waitUntilDrawn(page, map);
  expect(problems).toEqual([]);
});

test('a name with markup stays text, and its stop can be pressed', async ({ page, openMap }) => {
  const name = "O'Higgins </script><b>";
  const map = await openMap({
    stops: [createMapStop({ id: name, name, isSelected: true })],
    vehicles: [createMapVehicle({ label: name, ...createPoint(0, 200) })],
  });
  await waitUntilDrawn(page, map);

  await page.mouse.click(CENTER + 15, CENTER);

  expect(await map.waitForEvent('stopPress')).toEqual({ type: 'stopPress', id: name });
  await expect(getVehicle(page, name)).toHaveText(name);
  await expect(page.locator('b')).toHaveCount(0);
});

test('markers follow the polls [T], [] and [T moved]', async ({ page, openMap }) => {
  const map = await openMap({ vehicles: [createMapVehicle()] });
  await expect(getVehicle(page)).toHaveCount(1);

  map.setScene({ vehicles: [] });
  await expect(getVehicle(page)).toHaveCount(0);
  map.setScene({ vehicles: [createMapVehicle({ ...createPoint(100, 0), bearing: 90 })] });

  await expect(page.locator('.vehicle-arrow')).toHaveAttribute('style', /rotate\(90deg\)/);
  expect((await getVehicleCenter(page)).x).toBeGreaterThan(CENTER);
});

test('a trip marker glides around a corner of its path', async ({ page, openMap }) => {
  await page.clock.install();
  const appearance = { ...createMapScene().appearance, isMotionReduced: false };
  const map = await openMap({ appearance, vehicles: [createMapVehicle()] });
  await waitUntilDrawn(page, map);
  await page.clock.pauseAt(Date.now() + 60_000);
  const path = [
    [0, 0],
    [200, 0],
    [200, 100],
  ].map(([east, north]) => ({ ...createPoint(east, north), distanceAlongM: east + north }));

  map.setScene({
    vehicles: [createMapVehicle({ ...createPoint(200, 100), path, label: 'Moved' })],
  });
  await getVehicle(page, 'Moved').waitFor();
  await page.clock.fastForward(1500);

  const halfway = await getVehicleCenter(page, 'Moved');
  expect(halfway.y).toBe(CENTER);
  expect(halfway.x).toBeGreaterThan(CENTER);
});

test('the camera and the attribution use the area that a panel leaves free', async ({
  page,
  openMap,
}) => {
  const panelHeight = 120;
  const point = createPoint(500, 500);
  const map = await openMap({
    insets: { top: 0, right: 0, bottom: panelHeight, left: 0 },
    camera: { type: 'fit', points: [point], maxZoom: 15 },
    vehicles: [createMapVehicle(point)],
  });
  await map.waitForEvent('loaded');

  const attribution = await page.locator('.attribution').boundingBox();
  expect(attribution.y + attribution.height).toBeLessThan(SIZE - panelHeight);
  expect(await getVehicleCenter(page)).toEqual({ x: CENTER, y: (SIZE - panelHeight) / 2 });
  expect(measureDistance((await map.waitForEvent('cameraIdle')).center, point)).toBeLessThan(1);
});

test('a rider who is abroad is left out of the frame', async ({ page, openMap }) => {
  const vehicle = createMapVehicle();
  const camera = { type: 'fit', points: [vehicle, { lat: 40.4, lon: -3.7 }], maxZoom: 15 };
  const map = await openMap({ camera, vehicles: [vehicle] });
  await map.waitForEvent('loaded');

  expect(await getVehicleCenter(page)).toEqual({ x: CENTER, y: CENTER });
});

test('after a drag, a change of the panel does not move the camera', async ({ page, openMap }) => {
  const map = await openMap({ vehicles: [createMapVehicle()] });
  await map.waitForEvent('loaded');
  await page.mouse.move(40, 40);
  await page.mouse.down();
  await page.mouse.move(100, 40, { steps: 3 });
  await map.waitForEvent('userMove');

  const vehicles = [createMapVehicle({ label: 'Updated' })];
  map.setScene({ vehicles, insets: { top: 0, right: 0, bottom: 120, left: 0 } });

  expect((await getVehicleCenter(page, 'Updated')).y).toBe(CENTER);
});

test('a change of the panel over a still map reports the new centre', async ({ openMap }) => {
  const map = await openMap({ camera: null });
  await map.waitForEvent('loaded');
  const { center } = await map.waitForEvent('cameraIdle');

  map.setScene({ insets: { top: 0, right: 0, bottom: 120, left: 0 } });

  await expect
    .poll(() => map.getEvents('cameraIdle').at(-1).center.lat)
    .toBeGreaterThan(center.lat);
});

test('the page reports a failure in a WebView that cannot run it', async ({ page, openMap }) => {
  await page.addInitScript('delete window.AbortController; delete window.TextDecoder');
  const map = await openMap();

  expect(await map.waitForEvent('failed')).toEqual({ type: 'failed' });
});

test('the page reports a failure without WebGL', async ({ page, openMap }) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  const map = await openMap();

  expect(await map.waitForEvent('failed')).toEqual({ type: 'failed' });
});

test('the page reports a failure when the archive is unreadable', async ({ openMap }) => {
  const map = await openMap({}, { tiles: Buffer.alloc(200) });

  expect(await map.waitForEvent('failed')).toEqual({ type: 'failed' });
});
