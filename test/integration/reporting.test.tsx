import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { NetworkError } from '../../src/services/api/errors';
import { createCatalogueIndex } from '../../src/services/catalogue/catalogueIndex';
import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { findOneWayStop } from '../support/contributions';
import { PASSWORD } from '../support/devServer';
import { catalogue, launchApp, openTab, pressButton, server } from '../support/screenTest';

const WAITING = { routeId: 'bus-39', directionId: 0, position: SAMPLE_POINTS.nearBus39 } as const;

const getPoints = async (rider) => (await rider.api.getUser()).points;
const querySendButton = () => screen.queryByRole('button', { name: 'Send report' });

async function launchSignedIn(options = {}) {
  const rider = await server.registerRider();
  return { rider, app: await launchApp({ ...WAITING, rider, ...options }) };
}

async function sendReport(buttonName = 'I boarded') {
  await pressButton(buttonName);
  await pressButton('Send report');
}

async function signIn(email, password = PASSWORD) {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

afterEach(() => jest.restoreAllMocks());

describe('signing in', () => {
  test('acceptance check 2: a guest who reports signs in and returns to the report sheet', async () => {
    const rider = await server.registerRider();
    await launchApp(WAITING);
    await pressButton('I saw it pass');
    await signIn(rider.email);
    expect(await screen.findByRole('heading', { name: 'I saw it pass' })).toBeOnTheScreen();
    expect(await getPoints(rider)).toBe(0);
  });

  test('a guest can register instead', async () => {
    await launchApp(WAITING);
    await pressButton('I boarded');
    fireEvent.press(await screen.findByRole('radio', { name: "I'm new here" }));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Regina');
    fireEvent.changeText(screen.getByLabelText('E-mail'), ' Regina@Example.com ');
    fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
    await pressButton('Create account');
    expect(await screen.findByRole('heading', { name: 'I boarded' })).toBeOnTheScreen();
  });

  test('a wrong password is explained and the typed e-mail stays', async () => {
    const rider = await server.registerRider();
    await launchApp(WAITING);
    await pressButton('I boarded');
    await signIn(rider.email, 'not-the-password');
    expect(await screen.findByText("That e-mail and password don't match.")).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(rider.email);
  });

  test('a malformed e-mail is explained beside its field', async () => {
    await launchApp(WAITING);
    await pressButton('I boarded');
    await signIn('regina@');
    expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  });

  test('a revoked session leads to sign-in and back to the sheet, with nothing sent', async () => {
    const { rider } = await launchSignedIn();
    await pressButton('I boarded');
    await rider.api.logOut();
    await pressButton('Send report');
    await screen.findByText(/Your session has ended/);
    await signIn(rider.email);
    expect(await screen.findByRole('heading', { name: 'I boarded' })).toBeOnTheScreen();
    expect((await server.guestApi.getRouteActivity('bus-39')).reports).toEqual([]);
  });
});

test('a 401 that races a sign-out does not open sign-in', async () => {
  const { api } = (await launchSignedIn()).app.services;
  const { logOut } = api;
  jest.spyOn(api, 'logOut').mockImplementation(async () => {
    await logOut();
    await api.getUser();
  });
  await openTab('Profile');
  await pressButton('Sign out');
  await screen.findByText('Help whoever is waiting');
  expect(screen.queryAllByText(/Your session has ended/).length).toBe(0);
});

describe('an accepted report', () => {
  test('acceptance check 3: boarding 50 m from the route adds a marker and 10 points', async () => {
    const { rider } = await launchSignedIn();
    await sendReport();
    expect(await screen.findByText('+10 points')).toBeOnTheScreen();
    expect(await screen.findByTestId('map-vehicle')).toHaveTextContent('Boarded · just now');
    expect(await getPoints(rider)).toBe(10);
  });

  test('it is confirmed by touch', async () => {
    const { app } = await launchSignedIn();
    await sendReport('I saw it pass');
    await screen.findByText('+5 points');
    expect(app.haptics.events).toEqual(['success']);
  });

  test('the chosen direction and crowding are stored, and the Map turns to that direction', async () => {
    await launchSignedIn();
    await pressButton('I saw it pass');
    fireEvent.press(await screen.findByRole('radio', { name: 'To Camino Real' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Packed' }));
    await pressButton('Send report');
    await screen.findByRole('button', { name: 'To Camino Real. Switch direction' });
    const { reports } = await server.guestApi.getRouteActivity('bus-39');
    expect(reports).toMatchObject([{ directionId: 1, crowding: 'high' }]);
  });

  test('a moving rider’s heading suggests the direction', async () => {
    await launchSignedIn({ position: { ...WAITING.position, headingDeg: 5, speedMps: 8 } });
    await screen.findByText(/^Your stop/);
    await pressButton('I boarded');
    expect(await screen.findByRole('radio', { name: 'To Camino Real' })).toBeChecked();
  });

  test('boarding offers to share the trip', async () => {
    await launchSignedIn();
    await sendReport();
    expect(await screen.findByText('Have a good ride!')).toBeOnTheScreen();
  });

  test('a wrong direction offers the other, which is then accepted', async () => {
    const { routeId, position, directions } = findOneWayStop(createCatalogueIndex(catalogue));
    await launchSignedIn({ routeId, position });
    await pressButton('I boarded');
    fireEvent.press(await screen.findByRole('radio', { name: `To ${directions[1].headsign}` }));
    await pressButton('Send report');
    await pressButton(`Send towards ${directions[0].headsign}`);
    expect(await screen.findByText('+10 points')).toBeOnTheScreen();
  });

  test('trying again after a lost answer counts once', async () => {
    const { rider, app } = await launchSignedIn();
    const { createReport } = app.services.api;
    jest.spyOn(app.services.api, 'createReport').mockImplementationOnce(async (request) => {
      await createReport(request);
      throw new NetworkError('timeout');
    });
    await sendReport();
    await screen.findByText("Couldn't send, try again");
    await pressButton('Send report');
    await screen.findByText('+10 points');
    expect(await getPoints(rider)).toBe(10);
  });
});

describe('a refused report keeps the sheet open', () => {
  afterEach(() => expect(querySendButton()).toBeOnTheScreen());

  test('acceptance check 4: a second report after 1 minute gets a wait message and no points', async () => {
    const { rider } = await launchSignedIn();
    await rider.api.createReport({
      id: randomUUID(),
      routeId: 'bus-39',
      directionId: 0,
      type: 'saw_pass',
      ...WAITING.position,
    });
    await server.advanceClock(60);
    await sendReport();
    expect(await screen.findByText(/Wait (1:0\d|0:\d\d) to send another/)).toBeOnTheScreen();
    expect(await getPoints(rider)).toBe(5);
  });

  test('acceptance check 5: a report 400 m from the route gets the off-route message', async () => {
    const { rider } = await launchSignedIn({ position: SAMPLE_POINTS.offBus39 });
    await sendReport();
    expect(await screen.findByText(/^You seem to be off this route/)).toBeOnTheScreen();
    expect(await getPoints(rider)).toBe(0);
  });

  test.each(['serverError', 'timeout'] as const)(
    '%s shows "Couldn\'t send, try again"',
    async (condition) => {
      const { app } = await launchSignedIn();
      await pressButton('I boarded');
      app.network.setCondition(condition);
      await pressButton('Send report');
      expect(await screen.findByText("Couldn't send, try again")).toBeOnTheScreen();
    },
  );

  test('an imprecise position is not called off route', async () => {
    await launchSignedIn({ position: { lat: 25.6745, lon: -100.3062, accuracyM: 2000 } });
    await sendReport();
    expect(await screen.findByText(/isn't precise enough/)).toBeOnTheScreen();
  });

  test('a denied permission offers the settings', async () => {
    const { app } = await launchSignedIn({ permission: 'blocked' });
    await sendReport();
    await pressButton('Open settings');
    await waitFor(() => expect(app.location.getSettingsOpenCount()).toBe(1));
  });

  test('a failed position request is explained', async () => {
    const { app } = await launchSignedIn();
    await pressButton('I boarded');
    jest.spyOn(app.location, 'getCurrentPosition').mockRejectedValue(new Error('services are off'));
    await pressButton('Send report');
    expect(await screen.findByText(/couldn't find your location/)).toBeOnTheScreen();
  });
});
