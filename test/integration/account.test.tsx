import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSelectionStore } from '../../src/stores/selectionStore';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { PASSWORD } from '../support/devServer';
import { launchApp, openTab, pressButton, server } from '../support/screenTest';

async function openConfirmation() {
  await openTab('Profile');
  await pressButton(/Delete my data/);
  await pressButton('Delete my account');
}

async function deleteAccount() {
  await openConfirmation();
  await pressButton('Yes, delete for good');
  await screen.findByText(/We'll remove your data within 30 days/);
}

async function chooseGoogleAccount(choice: string) {
  await openTab('Profile');
  await pressButton('Sign in');
  await pressButton('Continue with Google');
  await pressButton(choice);
}

async function launchWithFavourite() {
  const rider = await server.registerRider();
  await rider.api.addFavourite('bus-39');
  const app = await launchApp({ rider, routeId: 'bus-39' });
  await waitFor(() => expect(app.getStorageEntries()['favourites.v1']).toContain('bus-39'));
  return { rider, app };
}

describe('deletion', () => {
  test('acceptance check 12: deletion signs out, and signing in again says "account disabled"', async () => {
    const { rider } = await launchWithFavourite();

    await deleteAccount();
    await pressButton('Sign in');
    fireEvent.changeText(await screen.findByLabelText('E-mail'), rider.email);
    fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
    await pressButton('Sign in');

    expect(
      await screen.findByText('Account disabled. Deletion of its data was requested.'),
    ).toBeOnTheScreen();
  });

  test('nothing of the rider stays on the device', async () => {
    const { rider, app } = await launchWithFavourite();

    await deleteAccount();

    const entries = Object.entries(app.getStorageEntries()).filter(
      ([key]) => !key.startsWith('catalogue'),
    );
    const riderValues = [rider.token, rider.email, rider.user.id, 'bus-39'];
    expect(riderValues.filter((value) => JSON.stringify(entries).includes(value))).toEqual([]);
  });

  test('an active trip stops using the location', async () => {
    const rider = await server.registerRider();
    const { location } = await launchApp({
      rider,
      routeId: 'bus-39',
      position: SAMPLE_POINTS.nearBus39,
    });
    await pressButton('Share my trip');
    await pressButton('Agree and share');
    await waitFor(() => expect(location.isBackgroundRunning()).toBe(true));

    await deleteAccount();

    await waitFor(() => expect(location.isBackgroundRunning()).toBe(false));
  });

  test('a failed request keeps the rider signed in and says so', async () => {
    const { rider, app } = await launchWithFavourite();
    await openConfirmation();
    app.network.setCondition('serverError');

    await pressButton('Yes, delete for good');

    expect(await screen.findByText(/you're still signed in/)).toBeOnTheScreen();
    expect(await app.tokenStore.read()).toBe(rider.token);
  });

  test('declining the confirmation keeps the account', async () => {
    const { rider } = await launchWithFavourite();
    await openConfirmation();

    await pressButton('Keep my account');

    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
    expect((await rider.api.getFavourites()).routes).toHaveLength(1);
  });

  test('a deleted Google account is disabled too', async () => {
    await launchApp();
    await chooseGoogleAccount('ana@example.com');
    await deleteAccount();

    await chooseGoogleAccount('ana@example.com');

    expect(
      await screen.findByText('Account disabled. Deletion of its data was requested.'),
    ).toBeOnTheScreen();
  });
});

describe('Google sign-in', () => {
  test('choosing an account signs in', async () => {
    await launchApp();

    await chooseGoogleAccount('ana@example.com');

    expect(await screen.findByText('Ana')).toBeOnTheScreen();
  });

  test('cancelling is not an error', async () => {
    await launchApp();

    await chooseGoogleAccount('Close the chooser');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled(),
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failure suggests the e-mail form', async () => {
    await launchApp();

    await chooseGoogleAccount('Fail the sign-in');

    expect(await screen.findByText(/Couldn't sign in with Google/)).toBeOnTheScreen();
  });

  test('a platform without a client ID has no Google button', async () => {
    const { googleSignIn } = await launchApp();
    googleSignIn.isConfigured = false;

    await openTab('Profile');
    await pressButton('Sign in');

    await screen.findByLabelText('E-mail');
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });
});

describe('push', () => {
  async function launchRegistered() {
    const app = await launchApp({ rider: await server.registerRider() });
    await waitFor(() => expect(app.push.getRegisteredToken()).toBe('fake-token-1'));
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    return app;
  }

  test('a replaced token is sent to the server', async () => {
    const { push, services } = await launchRegistered();
    const registerPushToken = jest.spyOn(services.api, 'registerPushToken');

    act(() => push.replaceToken());

    await waitFor(() =>
      expect(registerPushToken).toHaveBeenCalledWith({
        token: 'fake-token-2',
        platform: 'android',
      }),
    );
  });

  test('signing out unregisters the token', async () => {
    const { push } = await launchRegistered();

    await openTab('Profile');
    await pressButton(/Sign out/);

    await waitFor(() => expect(push.getRegisteredToken()).toBeNull());
  });

  test('a message that names a route opens it on the map', async () => {
    const { push } = await launchApp();
    await openTab('Profile');

    act(() => push.emitMessage({ routeId: 'bus-39' }));

    expect(await screen.findByRole('button', { name: 'I boarded' })).toBeOnTheScreen();
    expect(screen.getByText('Camino Real – Tec')).toBeOnTheScreen();
  });

  test('a message that names an unknown route keeps the selection', async () => {
    const { push } = await launchApp({ routeId: 'bus-39' });

    act(() => push.emitMessage({ routeId: 'retired' }));

    expect(useSelectionStore.getState().routeId).toBe('bus-39');
  });
});
