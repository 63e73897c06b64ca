import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { PASSWORD } from '../support/devServer';
import { closeApp, launchApp, openTab, pressButton, server } from '../support/screenTest';

async function createRiderWithFavourites(...routeIds: string[]) {
  const rider = await server.registerRider();
  for (const routeId of routeIds) await rider.api.addFavourite(routeId);
  return rider;
}

async function launchFavourites(options) {
  const app = await launchApp(options);
  await openTab('Favourites');
  return app;
}

async function expectServerFavourites(rider, expectedRouteIds: string[]) {
  await waitFor(async () => {
    const { routes } = await rider.api.getFavourites();
    expect(routes.map(({ routeId }) => routeId).sort()).toEqual(expectedRouteIds);
  });
}

async function signIn(rider) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), rider.email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await pressButton('Sign in');
}

async function removeLine1() {
  await pressButton('Edit');
  await pressButton('Remove L1 · Línea 1');
}

test('acceptance check 10: offline, the favourite is listed, the Map shows the banner and reporting is disabled', async () => {
  const firstLaunch = await launchFavourites({ rider: await createRiderWithFavourites('bus-39') });
  await screen.findByText('1 saved route');
  const storage = firstLaunch.getStorageEntries();
  await closeApp();

  await launchFavourites({ storage, network: 'offline' });
  expect(await screen.findByRole('button', { name: /Camino Real – Tec/ })).toBeVisible();
  await openTab('Map');
  expect(await screen.findByRole('button', { name: 'I saw it pass' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'I boarded' })).toBeDisabled();
  expect(screen.getByText('Offline – live reports paused')).toBeVisible();
});

test('a guest who stars a route signs in, returns to it and has it saved', async () => {
  const rider = await server.registerRider();
  await launchApp({ position: SAMPLE_POINTS.betweenTwoRoutes });
  await openTab('Nearby');
  await screen.findByText('2 routes within 800 m');
  await pressButton(/Camino Real – Tec/);
  await pressButton('Add to favourites');
  await signIn(rider);
  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeVisible();
  await expectServerFavourites(rider, ['bus-39']);
});

test('a guest signs in from Favourites and returns to the empty state', async () => {
  const rider = await server.registerRider();
  await launchFavourites({});
  await pressButton('Sign in');
  await signIn(rider);
  expect(await screen.findByText('Star a route to keep it here.')).toBeVisible();
});

test('a first load that fails is an error, not an empty list', async () => {
  await launchFavourites({
    rider: await createRiderWithFavourites('bus-39'),
    network: 'serverError',
  });
  expect(await screen.findByText("Couldn't load your favourites")).toBeVisible();
});

test('undo restores a removed route on the server', async () => {
  const rider = await createRiderWithFavourites('metro-1', 'bus-39');
  await launchFavourites({ rider });
  await removeLine1();
  await expectServerFavourites(rider, ['bus-39']);
  await pressButton('Undo');
  await expectServerFavourites(rider, ['bus-39', 'metro-1']);
});

test("a screen reader's action removes a route", async () => {
  const rider = await createRiderWithFavourites('metro-1');
  await launchFavourites({ rider });
  await screen.findByText('1 saved route');
  fireEvent(screen.getByRole('button', { name: /Línea 1/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await expectServerFavourites(rider, []);
});

describe('a removal made offline', () => {
  async function removeOffline() {
    const rider = await createRiderWithFavourites('metro-1', 'bus-39');
    const app = await launchFavourites({ rider });
    await screen.findByText('2 saved routes');
    await act(async () => app.network.setCondition('offline'));
    await removeLine1();
    await screen.findByText('Your changes will be sent when you are back online.');
    return { rider, app };
  }

  test('is sent on reconnection', async () => {
    const { rider, app } = await removeOffline();
    await act(async () => app.network.setCondition('online'));
    await expectServerFavourites(rider, ['bus-39']);
  });

  test('waits for its own user, across launches and another user', async () => {
    const { rider, app } = await removeOffline();
    await closeApp();
    const otherRider = await createRiderWithFavourites('metro-1');
    const otherApp = await launchFavourites({
      rider: otherRider,
      storage: app.getStorageEntries(),
    });
    await screen.findByRole('button', { name: /Línea 1/ });
    await expectServerFavourites(otherRider, ['metro-1']);
    await closeApp();

    await launchApp({ rider, storage: otherApp.getStorageEntries() });
    await expectServerFavourites(rider, ['bus-39']);
  });
});

test('a route that left the catalogue reads "No longer available" under its last name', async () => {
  const rider = await server.registerRider();
  const savedRoutes = [{ routeId: 'bus-88', label: '88 · Cosmópolis' }];
  const byUserId = { [rider.user.id]: { savedRoutes, pendingChanges: [], hasSynced: true } };
  await launchFavourites({
    rider,
    network: 'offline',
    storage: { 'favourites.v1': JSON.stringify({ byUserId }) },
  });
  expect(await screen.findByText('No longer available')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Remove 88 · Cosmópolis' })).toBeVisible();
});
