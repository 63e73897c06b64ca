import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createCatalogueIndex } from '../../src/services/catalogue/catalogueIndex';
import { findTripRoute } from '../../src/services/trip/tripRoute';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { PASSWORD } from '../support/devServer';
import {
  catalogue,
  closeApp,
  launchApp,
  openTab,
  pressButton,
  server,
} from '../support/screenTest';

const TARGET = { routeId: 'bus-39', directionId: 0 } as const;

async function launchAtStop(options = {}) {
  const rider = await server.registerRider();
  const app = await launchApp({ rider, ...TARGET, position: SAMPLE_POINTS.nearBus39, ...options });
  return { ...app, rider };
}

async function launchSharing(consentLabel = 'Agree and share') {
  const app = await launchAtStop();
  await pressButton('Share my trip');
  await pressButton(consentLabel);
  await screen.findByText('Sharing');
  const { activeTrip } = await app.rider.api.getUser();
  return { ...app, tripId: activeTrip.id };
}

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  const subscriptions = AppState.addEventListener.mock.calls.filter(
    ([event]) => event === 'change',
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

test('acceptance check 7: stopping a trip after 5 minutes ends it and adds 5 points', async () => {
  const { rider, tripId } = await launchSharing();
  await server.advanceClock(300);

  await pressButton('Stop');

  expect(await screen.findByText('+5')).toBeOnTheScreen();
  expect(await screen.findByText('5 points')).toBeOnTheScreen();
  expect(await rider.api.getTrip(tripId)).toMatchObject({ state: 'ended', pointsEarned: 5 });
});

test('background location and the awake screen last only as long as the trip', async () => {
  const { location, keepAwake } = await launchSharing();
  expect([location.isBackgroundRunning(), keepAwake.isActive()]).toEqual([true, true]);

  await pressButton('Stop');

  await screen.findByText('Thanks for sharing!');
  expect([location.isBackgroundRunning(), keepAwake.isActive()]).toEqual([false, false]);
});

test('a rider who declines background location is told that the app must stay open', async () => {
  const { location } = await launchSharing('Only while the app is open');
  expect(await screen.findByText('Shared only while the app is open.')).toBeOnTheScreen();
  expect(await location.getBackgroundPermission()).toMatchObject({ status: 'undetermined' });
});

test('a denied location permission keeps the explanation open and offers Settings', async () => {
  const { location } = await launchAtStop({ permission: 'blocked' });
  await pressButton('Share my trip');
  await pressButton('Agree and share');
  await screen.findByText('Allow location access to share your trip.');

  await pressButton('Open settings');

  expect(location.getSettingsOpenCount()).toBe(1);
});

test('a guest signs in and continues to the explanation', async () => {
  const { email } = await server.registerRider();
  await launchAtStop({ rider: undefined });
  await pressButton('Share my trip');

  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText('Nobody knows it is you')).toBeOnTheScreen();
});

test('a trip that starts on a locked phone is paused until the next foreground', async () => {
  const { location } = await launchAtStop();
  location.setLocked(true);
  await pressButton('Share my trip');
  await pressButton('Agree and share');
  await screen.findByText('Paused');
  await setAppState('background');

  location.setLocked(false);
  await setAppState('active');

  await screen.findByText('Sharing');
  expect(location.isBackgroundRunning()).toBe(true);
});

test('a rider 400 m from the route starts no trip', async () => {
  const { rider } = await launchAtStop({ position: SAMPLE_POINTS.offBus39 });
  await pressButton('Share my trip');
  await pressButton('Agree and share');
  expect(await screen.findByText('You seem to be off this route')).toBeOnTheScreen();
  expect((await rider.api.getUser()).activeTrip).toBeNull();
});

test('the trip continues after a relaunch', async () => {
  const { getStorageEntries } = await launchSharing();
  await closeApp();

  await launchApp({ storage: getStorageEntries() });

  expect(await screen.findByText('Sharing')).toBeOnTheScreen();
});

test('an offline Stop reaches the server on reconnection, with the shorter duration', async () => {
  const { rider, tripId, network } = await launchSharing();
  act(() => network.setCondition('offline'));
  await pressButton('Stop');
  await screen.findByText(/Your points are added as soon as you reconnect/);
  await server.advanceClock(1800);

  act(() => network.setCondition('online'));

  await waitFor(() => expect(screen.queryAllByText(/as soon as you reconnect/).length).toBe(0));
  expect(await rider.api.getTrip(tripId)).toMatchObject({ state: 'ended', pointsEarned: 0 });
});

test('a second trip offers to switch, which ends the first', async () => {
  const rider = await server.registerRider();
  const firstTrip = await rider.api.startTrip({
    ...TARGET,
    directionId: 1,
    ...SAMPLE_POINTS.nearBus39,
  });
  await launchApp({ rider, ...TARGET, position: SAMPLE_POINTS.nearBus39 });
  await screen.findByText('Paused');

  await pressButton('Share my trip');
  await pressButton('Switch to the new trip');

  await screen.findByText('Sharing');
  expect(await rider.api.getTrip(firstTrip.id)).toMatchObject({ state: 'ended' });
  expect((await rider.api.getUser()).activeTrip).toMatchObject(TARGET);
});

test('the rider is asked at the chosen exit stop, and confirming ends the trip', async () => {
  const { rider, tripId, location } = await launchSharing();
  const exitStop = findTripRoute(createCatalogueIndex(catalogue), TARGET).stops.at(-2);
  await pressButton(/Where do you get off\?/);
  fireEvent.press(await screen.findByText(exitStop.name));
  await screen.findByText(`Get off at ${exitStop.name}`);

  await act(() => location.setPosition({ lat: exitStop.lat, lon: exitStop.lon }));
  await pressButton('Yes, end trip');

  await screen.findByText('Thanks for sharing!');
  await waitFor(async () => expect((await rider.api.getTrip(tripId)).state).toBe('ended'));
});

test('signing out stops the trip', async () => {
  const { location } = await launchSharing();
  await openTab('Profile');

  await pressButton('Sign out');

  await screen.findByText('Help whoever is waiting');
  expect(location.isBackgroundRunning()).toBe(false);
  expect((await server.guestApi.getRouteActivity(TARGET.routeId)).vehicles).toEqual([]);
});
