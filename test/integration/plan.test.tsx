import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { BackHandler } from 'react-native';

import type { LatLon } from '../../src/models/geo';
import { measureDistance } from '../../src/services/geometry/distance';
import { decodeShape, getPositionAt } from '../../src/services/geometry/shape';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import type { LaunchOptions } from '../support/launchOptions';
import {
  catalogue,
  closeApp,
  launchApp,
  openTab,
  pressButton,
  server,
} from '../support/screenTest';

const { transferOrigin, transferDestination, nearBus39, offBus39 } = SAMPLE_POINTS;
const TWO_TRANSFER_DESTINATION = { lat: 25.659, lon: -100.229 };
const MOUNTAIN = { lat: 25.55, lon: -100.45 };
const TRANSFER_OPTION = /\$34\.00/;

type App = Awaited<ReturnType<typeof launchApp>>;

async function openPlan(options: LaunchOptions = {}) {
  const app = await launchApp({ position: transferOrigin, ...options });
  await openTab('Plan');
  await screen.findByRole('button', { name: 'Go here' });
  return app;
}

function dragMapTo({ mapHost }: App, center: LatLon) {
  act(() => mapHost.emit({ type: 'userMove' }));
  act(() => mapHost.emit({ type: 'cameraIdle', center, zoom: 14 }));
}

async function planTo(destination: LatLon, options?: LaunchOptions) {
  const app = await openPlan(options);
  dragMapTo(app, destination);
  await pressButton('Go here');
  return app;
}

/** Returns a function that presses Android's back button. Call it before `launchApp`. */
function mockBackButton() {
  let handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
  });
  return () => act(() => void handlers.some((handler) => handler()));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 9: a one-transfer option shows both legs, the summed fare and the payment methods', async () => {
  await planTo(transferDestination);

  const option = within(await screen.findByRole('button', { name: TRANSFER_OPTION }));
  for (const text of ['39', '214', '1 transfer', '$34.00', 'Me Muevo', 'QR', 'No cash']) {
    expect(option.getByText(text)).toBeOnTheScreen();
  }
  expect(option.getByText('$25.50 with the transfer discount')).toBeOnTheScreen();
});

test('planning works offline', async () => {
  await planTo(transferDestination, { network: 'offline' });

  await pressButton(TRANSFER_OPTION);

  expect(await screen.findByText('Reports paused')).toBeOnTheScreen();
});

describe('picking', () => {
  test('the crosshair is labelled with the nearest stop', async () => {
    dragMapTo(await openPlan(), nearBus39);

    expect(screen.getByText('Near Juárez / Washington')).toBeOnTheScreen();
  });

  test('a point cannot be confirmed while the map moves', async () => {
    const { mapHost } = await openPlan();

    act(() => mapHost.emit({ type: 'userMove' }));

    expect(screen.getByRole('button', { name: 'Go here' })).toBeDisabled();
  });

  test('without location the origin is picked on the map', async () => {
    const app = await planTo(transferDestination, { permission: 'blocked' });

    dragMapTo(app, transferOrigin);
    await pressButton('Start here');

    expect(await screen.findByRole('button', { name: TRANSFER_OPTION })).toBeOnTheScreen();
  });

  test('granting location completes the trip', async () => {
    await planTo(transferDestination, { permission: 'undetermined' });

    await pressButton(/Use my location/);

    expect(await screen.findByRole('button', { name: TRANSFER_OPTION })).toBeOnTheScreen();
  });

  test('swap exchanges the endpoints', async () => {
    await planTo(nearBus39);

    await pressButton('Swap origin and destination');

    expect(screen.getByLabelText('Origin: Near Juárez / Washington')).toBeOnTheScreen();
    expect(screen.getByLabelText('Destination: My location')).toBeOnTheScreen();
  });

  test('a picked point is offered after a relaunch', async () => {
    const { getStorageEntries } = await planTo(nearBus39);
    await closeApp();
    await openPlan({ storage: getStorageEntries() });

    await pressButton('Near Juárez / Washington');

    expect(screen.getByLabelText('Destination: Near Juárez / Washington')).toBeOnTheScreen();
  });
});

test('the options stay as the rider moves, until they ask for an update', async () => {
  const { location } = await planTo(transferDestination);

  await act(() => location.setPosition(transferDestination));
  expect(screen.getByRole('button', { name: TRANSFER_OPTION })).toBeOnTheScreen();

  await pressButton('Update my location');
  expect(screen.queryByRole('button', { name: TRANSFER_OPTION })).toBeNull();
});

describe('an opened option', () => {
  test('draws each ride between the walks that lead to and from it', async () => {
    const { mapHost } = await planTo(transferDestination);
    await pressButton(TRANSFER_OPTION);

    const { lines } = mapHost.getScene();
    const rides = lines.filter(({ kind }) => kind === 'route');
    const walks = lines.filter(({ kind }) => kind === 'walk');
    expect([rides.length, walks.length]).toEqual([2, 3]);
    rides.forEach(({ points }, legIndex) => {
      expect(measureDistance(points[0], walks[legIndex].points[1])).toBeLessThan(30);
      expect(measureDistance(points.at(-1), walks[legIndex + 1].points[0])).toBeLessThan(30);
    });
  });

  test('shows the vehicles of the leg in view only', async () => {
    const { polyline } = catalogue.network.routes.find(({ id }) => id === 'bus-39').directions[0];
    const { lat, lon } = getPositionAt(decodeShape(polyline), 2000);
    const { api } = await server.registerRider();
    await api.createReport({
      id: randomUUID(),
      routeId: 'bus-39',
      directionId: 0,
      type: 'boarded',
      lat,
      lon,
    });
    const { mapHost } = await planTo(transferDestination);

    await pressButton(TRANSFER_OPTION);
    await waitFor(() => expect(mapHost.getScene().vehicles).toHaveLength(1));

    fireEvent.press(screen.getByRole('radio', { name: 'Leg 2: 214' }));
    await screen.findByText('No reports on the way');
    expect(mapHost.getScene().vehicles).toEqual([]);
  });

  test('opens the route of a leg on the Map tab', async () => {
    await planTo(transferDestination);
    await pressButton(TRANSFER_OPTION);

    fireEvent.press(screen.getByHintText('Opens the route on the map'));

    expect(await screen.findByRole('button', { name: 'I saw it pass' })).toBeOnTheScreen();
  });

  test('closes with the back button', async () => {
    const pressBack = mockBackButton();
    await planTo(transferDestination);
    await pressButton(TRANSFER_OPTION);

    pressBack();

    expect(screen.getByRole('button', { name: TRANSFER_OPTION })).toBeOnTheScreen();
  });
});

test('a short trip suggests walking', async () => {
  await planTo(offBus39, { position: nearBus39 });

  expect(await screen.findByText('You can walk there')).toBeOnTheScreen();
});

describe('with no option', () => {
  test('the rider can search with two transfers', async () => {
    await planTo(TWO_TRANSFER_DESTINATION);
    await screen.findByText('No route found within walking distance');

    await pressButton('Search with two transfers');

    expect(screen.getAllByText('2 transfers')).not.toHaveLength(0);
  });

  test('the message names the endpoint that has no stop nearby', async () => {
    await planTo(MOUNTAIN);

    expect(
      screen.getByText('There are no stops within 800 m of your destination.'),
    ).toBeOnTheScreen();
  });
});
