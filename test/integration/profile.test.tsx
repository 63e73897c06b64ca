import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { completeTrip, sendReports } from '../support/earnPoints';
import { launchApp, openTab, pressButton, server } from '../support/screenTest';

const ON_BUS_39 = { routeId: 'bus-39', directionId: 0, ...SAMPLE_POINTS.nearBus39 } as const;

async function openProfile(options = {}) {
  const app = await launchApp(options);
  await openTab('Profile');
  return app;
}

async function saveName(name: string) {
  await pressButton('Change name');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save');
}

test('a guest sees the sign-in options and that the catalogue is sample data', async () => {
  await openProfile();
  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(screen.getByText(/^Sample data:/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign out')).toBeNull();
});

test('the profile shows the level, the progress to the next one and the contributions', async () => {
  const rider = await server.registerRider();
  await completeTrip(server, rider, ON_BUS_39, 55);
  await sendReports(server, rider, ON_BUS_39, ['boarded']);

  await openProfile({ rider });

  expect(await screen.findByText('Shared trip')).toBeOnTheScreen();
  expect(screen.getByText(/· 55 min$/)).toBeOnTheScreen();
  expect(screen.getByText('Level 2')).toBeOnTheScreen();
  expect(screen.getByText('135 to level 3')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Progress to level 3' })).toHaveAccessibilityValue(
    { now: 10 },
  );
});

test('the history loads further pages', async () => {
  const rider = await server.registerRider();
  await completeTrip(server, rider, ON_BUS_39, 7);
  await sendReports(server, rider, ON_BUS_39, Array(21).fill('saw_pass'));
  expect((await rider.api.getContributions(null)).nextCursor).not.toBeNull();
  await openProfile({ rider });

  await pressButton('See full history');
  await waitFor(() => expect(screen.getAllByText('+5').length).toBeGreaterThan(10));
  fireEvent.scroll(screen.getAllByText('+5').at(-1), {
    nativeEvent: {
      contentOffset: { x: 0, y: 200 },
      contentSize: { width: 390, height: 1044 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });

  expect(await screen.findByText('+7')).toBeOnTheScreen();
});

test('offline, the stored points are shown and the history says that it needs a connection', async () => {
  await openProfile({ rider: await server.registerRider(), network: 'offline' });
  expect(await screen.findByText('Your history needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('0 points')).toBeOnTheScreen();
});

test('a new level is celebrated', async () => {
  const rider = await server.registerRider();
  const { poll } = await openProfile({ rider });
  await completeTrip(server, rider, ON_BUS_39, 50);

  await poll();

  expect(await screen.findByText('You reached level 2!')).toBeOnTheScreen();
});

test('a new name is trimmed, saved and shown', async () => {
  const rider = await server.registerRider();
  await openProfile({ rider });
  await saveName('  Regina <b>G ');
  expect(await screen.findByText('Regina <b>G')).toBeOnTheScreen();
  expect((await rider.api.getUser()).displayName).toBe('Regina <b>G');
});

test.each(['R', 'R'.repeat(31)])('the name %s is refused with the limits', async (name) => {
  await openProfile({ rider: await server.registerRider() });
  await saveName(name);
  expect(await screen.findByText('Enter 2 to 30 characters.')).toBeOnTheScreen();
});

test('a name that cannot be sent stays in the field', async () => {
  await openProfile({ rider: await server.registerRider(), network: 'offline' });
  await saveName('Regina G');
  await screen.findByText("Couldn't send, try again");
  expect(screen.getByDisplayValue('Regina G')).toBeOnTheScreen();
});

test('the language switch applies at once', async () => {
  await openProfile();
  fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));
  expect(await screen.findByText('Ayuda a quien espera')).toBeOnTheScreen();
});
