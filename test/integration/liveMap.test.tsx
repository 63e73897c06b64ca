import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCatalogueIndex } from '../../src/services/catalogue/catalogueIndex';
import { selectRoute } from '../../src/stores/selectionStore';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { locateBeforeRider, reportAt, shareTripAt } from '../support/contributions';
import {
  catalogue,
  closeApp,
  launchApp,
  openTab,
  pressButton,
  server,
} from '../support/screenTest';

const EMPTY_MESSAGE = 'No recent reports on this route. Be the first.';
const OFFLINE_MESSAGE = 'Offline – live reports paused';
const WAITING = { routeId: 'bus-39', directionId: 0, position: SAMPLE_POINTS.nearBus39 } as const;

const locate = (stopsAway, directionId?) =>
  locateBeforeRider(
    createCatalogueIndex(catalogue),
    'bus-39',
    WAITING.position,
    stopsAway,
    directionId,
  );
const countMarkers = () => screen.queryAllByTestId('map-vehicle').length;
const waitForMarkerCount = (count) => waitFor(() => expect(countMarkers()).toBe(count));

afterEach(() => jest.restoreAllMocks());

describe('with no route selected', () => {
  test('the map shows the rail lines and the rider', async () => {
    const app = await launchApp({ position: WAITING.position });
    await waitFor(() => expect(app.mapHost.getScene().rider).toMatchObject(WAITING.position));
    expect(app.mapHost.getScene().lines.map(({ id }) => id)).toEqual([
      'metro-1',
      'metro-2',
      'metro-3',
    ]);
  });

  test('a nearby route with reports is one tap from its vehicles', async () => {
    await reportAt(server, locate(4));
    await launchApp({ position: WAITING.position });
    await screen.findByText('With reports near you');
    await pressButton(/Camino Real/);
    expect(await screen.findByText('4 stops away')).toBeOnTheScreen();
  });

  test('the location prompt appears only after the rider asks for it', async () => {
    await launchApp({ position: WAITING.position, permission: 'undetermined' });
    await pressButton('Use my location');
    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });

  test('a relaunch restores the last route', async () => {
    const app = await launchApp({ position: WAITING.position });
    await pressButton(/Camino Real/);
    await closeApp();
    await launchApp({ storage: app.getStorageEntries() });
    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe('arrivals', () => {
  test('the panel leads with the next incoming vehicle', async () => {
    await reportAt(server, locate(8));
    await reportAt(server, locate(3), 'saw_pass', 'high');
    await reportAt(server, locate(-2));
    await launchApp(WAITING);
    expect(await screen.findByText('3 stops away')).toBeOnTheScreen();
    expect(screen.getByText('Estimate for Juárez / Washington')).toBeOnTheScreen();
  });

  test('tapping a stop makes it the rider’s stop', async () => {
    await reportAt(server, locate(3));
    const app = await launchApp(WAITING);
    await screen.findByText('3 stops away');
    const { stops } = app.mapHost.getScene();
    const laterStop = stops[stops.findIndex((stop) => stop.isSelected) + 2];
    fireEvent.press(screen.getByTestId(`map-stop-${laterStop.id}`));
    expect(await screen.findByText('5 stops away')).toBeOnTheScreen();
  });

  test('switching direction shows that direction’s vehicles', async () => {
    await reportAt(server, locate(2, 1));
    await launchApp(WAITING);
    await screen.findByText('1 is going the other way.');
    await pressButton(/Switch direction/);
    expect(await screen.findByText('2 stops away')).toBeOnTheScreen();
  });

  test('without a location, vehicles are listed by the stop that they are near', async () => {
    await reportAt(server, locate(3));
    await launchApp({ ...WAITING, permission: 'blocked' });
    expect(await screen.findByText('1 vehicle on its way')).toBeOnTheScreen();
    expect(screen.getByText(/^Near \S/)).toBeOnTheScreen();
  });

  test('an estimate that has run out says that the vehicle may have passed', async () => {
    await reportAt(server, locate(1));
    await server.advanceClock(480);
    await launchApp(WAITING);
    expect(await screen.findByText(/^Last reported 8 min ago/)).toBeOnTheScreen();
  });

  test('tapping a marker explains it', async () => {
    await reportAt(server, locate(3));
    await launchApp(WAITING);
    fireEvent.press(await screen.findByTestId('map-vehicle'));
    expect(await screen.findByText('Someone saw it pass')).toBeOnTheScreen();
  });

  test('the camera stops following once the rider moves the map', async () => {
    const app = await launchApp(WAITING);
    await screen.findByText(EMPTY_MESSAGE);
    act(() => app.mapHost.emit({ type: 'userMove' }));
    expect(app.mapHost.getScene().camera).toBeNull();
    await pressButton('Centre the map');
    expect(app.mapHost.getScene().camera).toMatchObject({ type: 'fit' });
  });

  test('the alert keeps the screen on, since it needs the app open', async () => {
    const app = await launchApp(WAITING);
    await pressButton("Tell me when it's close");
    await waitFor(() => expect(app.keepAwake.isActive()).toBe(true));
  });

  test('the alert notifies once, from another tab, when a vehicle comes within three stops', async () => {
    await reportAt(server, locate(4));
    const app = await launchApp(WAITING);
    await pressButton("Tell me when it's close");
    await screen.findByText(/Keep the app open/);
    await openTab('Profile');
    expect(app.notifier.shown).toEqual([]);

    await reportAt(server, locate(3));
    await app.poll();
    await app.poll();
    await waitFor(() =>
      expect(app.notifier.shown).toMatchObject([{ title: 'Here comes your 39!' }]),
    );
  });
});

describe('markers', () => {
  test('acceptance check 6: a report that is 11 minutes old has no marker', async () => {
    await reportAt(server, locate(5));
    const app = await launchApp(WAITING);
    await waitForMarkerCount(1);
    await server.advanceClock(11 * 60);
    await app.poll();
    await waitForMarkerCount(0);
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test('a marker fades at 5 minutes', async () => {
    await reportAt(server, locate(9));
    await server.advanceClock(300);
    const app = await launchApp(WAITING);
    await waitForMarkerCount(1);
    expect(app.mapHost.getScene().vehicles).toMatchObject([
      { label: 'Seen · 5 min ago', isFaded: true },
    ]);
  });

  test.each([9, -13])(
    'ages follow the server when the device clock is off by %i minutes',
    async (minutes) => {
      await reportAt(server, locate(9));
      await server.advanceClock(180);
      const { serverTime } = await server.guestApi.getLatestActivity();
      const skewMs = Date.parse(serverTime) + minutes * 60_000 - Date.now();
      const readClock = Date.now;
      jest.spyOn(Date, 'now').mockImplementation(() => readClock() + skewMs);
      const app = await launchApp(WAITING);
      await waitForMarkerCount(1);
      expect(app.mapHost.getScene().vehicles).toMatchObject([
        { label: 'Seen · 3 min ago', isFaded: false },
      ]);
    },
  );

  test('markers expire on the device while offline', async () => {
    await reportAt(server, locate(5));
    const app = await launchApp(WAITING);
    await waitForMarkerCount(1);
    act(() => app.network.setCondition('offline'));
    await openTab('Profile');
    const readClock = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => readClock() + 11 * 60_000);
    await openTab('Map');
    await waitForMarkerCount(0);
  });

  test('a vehicle that vanishes for one poll returns with its new bearing', async () => {
    await shareTripAt(server, locate(5));
    const app = await launchApp(WAITING);
    await waitForMarkerCount(1);
    const activity = await server.guestApi.getRouteActivity('bus-39');
    const getRouteActivity = jest.spyOn(app.services.api, 'getRouteActivity');

    getRouteActivity.mockResolvedValue({ ...activity, vehicles: [] });
    await app.poll();
    await waitForMarkerCount(0);

    getRouteActivity.mockResolvedValue({
      ...activity,
      vehicles: [{ ...activity.vehicles[0], bearing: 42 }],
    });
    await app.poll();
    await waitFor(() => expect(app.mapHost.getScene().vehicles).toMatchObject([{ bearing: 42 }]));
  });

  test('a late answer for the previous route draws no marker', async () => {
    await reportAt(server, locate(5));
    const lateActivity = await server.guestApi.getRouteActivity('bus-39');
    const app = await launchApp({ position: WAITING.position });
    let deliverAnswer;
    jest
      .spyOn(app.services.api, 'getRouteActivity')
      .mockReturnValueOnce(new Promise((resolve) => (deliverAnswer = resolve)));
    act(() => selectRoute('bus-39', 0));
    act(() => selectRoute('metro-1', 0));
    await act(async () => deliverAnswer(lateActivity));
    await screen.findByText(EMPTY_MESSAGE);
    expect(countMarkers()).toBe(0);
  });

  test('the route is not polled while another tab is open', async () => {
    const app = await launchApp(WAITING);
    await screen.findByText(EMPTY_MESSAGE);
    await openTab('Profile');
    const getRouteActivity = jest.spyOn(app.services.api, 'getRouteActivity');
    await app.poll();
    expect(getRouteActivity).not.toHaveBeenCalled();
  });
});

test('a rendering error shows a screen that recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await launchApp(WAITING);
  await screen.findByText(EMPTY_MESSAGE);
  jest.spyOn(app.services.api, 'getRouteActivity').mockResolvedValue({ serverTime: '' });
  await app.poll();
  await screen.findByText('Something went wrong');
  await pressButton('Try again');
  expect(await screen.findByText('Find your route')).toBeOnTheScreen();
});

describe('a failing connection', () => {
  test('a failed first poll is an error, not an empty route', async () => {
    await launchApp({ ...WAITING, network: 'serverError' });
    expect(await screen.findByText("We couldn't load the reports.")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  test.each(['timeout', 'captivePortal'] as const)(
    '%s shows the offline banner and keeps the session',
    async (network) => {
      const rider = await server.registerRider();
      const app = await launchApp({ ...WAITING, rider, network });
      expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
      expect(JSON.parse(app.getStorageEntries()['session.v1']).user.id).toBe(rider.user.id);
    },
  );

  test('the map recovers by itself when the connection returns', async () => {
    await reportAt(server, locate(5));
    const app = await launchApp({ ...WAITING, network: 'offline' });
    await screen.findByText(OFFLINE_MESSAGE);
    act(() => app.network.setCondition('online'));
    await waitForMarkerCount(1);
    expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
  });
});
