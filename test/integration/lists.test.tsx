import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { SAMPLE_POINTS } from '../fixtures/samplePoints';
import { reportAt } from '../support/contributions';
import { catalogue, launchApp, openTab, pressButton, server } from '../support/screenTest';

const getListedNames = () => {
  const routeNames = catalogue.network.routes.map(({ name }) => name);
  return screen
    .queryAllByText(/./)
    .map((text) => text.props.children)
    .filter((text) => routeNames.includes(text));
};

function reportOnBus39(position, crowding = null) {
  return reportAt(server, { routeId: 'bus-39', directionId: 0, ...position }, 'boarded', crowding);
}

describe('Route Search', () => {
  async function searchFor(query: string) {
    await pressButton('Find your route');
    fireEvent.changeText(await screen.findByLabelText('Search routes'), query);
  }

  test('acceptance check 1: "1" with the Metro filter lists only Metro routes containing "1"', async () => {
    await launchApp();
    await searchFor('1');
    await screen.findByText('San Nicolás – Tecnológico');
    fireEvent.press(screen.getByRole('radio', { name: 'Metro' }));
    await screen.findByText('1 route');
    expect(getListedNames()).toEqual(['Línea 1']);
  });

  test('a result shows its mode and both terminals, on a first launch offline', async () => {
    await launchApp({ network: 'offline' });
    await searchFor('LINEA 2');
    const row = within(await screen.findByRole('button', { name: /Línea 2/ }));
    for (const text of ['L2', 'Metro', 'Sendero', 'General I. Zaragoza'])
      expect(row.getByText(text)).toBeVisible();
  });

  test('a result selects its route on the Map and becomes a recent route', async () => {
    await launchApp();
    await searchFor('ruta 214');
    await screen.findByText('1 route');
    await pressButton(/Guadalupe – San Pedro/);
    await pressButton('Search another route');
    await screen.findByText('Recent');
    expect(getListedNames()[0]).toBe('Guadalupe – San Pedro');
  });

  test('offers the other modes when the filter hides every match', async () => {
    await launchApp();
    await searchFor('39');
    fireEvent.press(screen.getByRole('radio', { name: 'Metro' }));
    await pressButton('Search all types');
    expect(getListedNames()).toEqual(['Camino Real – Tec']);
  });
});

describe('Nearby', () => {
  async function launchNearby(options = {}) {
    const app = await launchApp({ position: SAMPLE_POINTS.betweenTwoRoutes, ...options });
    await openTab('Nearby');
    return app;
  }
  const findRow = async (name: RegExp) => within(await screen.findByRole('button', { name }));

  test('acceptance check 8: routes 200 m and 600 m away are listed in distance order', async () => {
    await launchNearby();
    await screen.findByText('2 routes within 800 m');
    expect(getListedNames()).toEqual(['Camino Real – Tec', 'Cumbres – Universidad']);
    expect(screen.getAllByText(/^\d+ m$/).map((text) => text.props.children)).toEqual([
      '200 m',
      '600 m',
    ]);
  });

  test("shows the age of each route's latest report", async () => {
    await reportOnBus39(SAMPLE_POINTS.nearBus39);
    await server.advanceClock(180);
    await launchNearby();
    expect(await (await findRow(/Camino Real/)).findByText('3 min ago')).toBeVisible();
    expect((await findRow(/Cumbres/)).getByText('No reports')).toBeVisible();
  });

  test('widens to 1,500 m from a filter that matches nothing', async () => {
    await launchNearby();
    fireEvent.press(await screen.findByRole('radio', { name: 'Metro' }));
    await pressButton('Widen to 1,500 m');
    expect(getListedNames()).toEqual(['Línea 1']);
  });

  test('keeps its rows while touched, and follows the rider afterwards', async () => {
    const { location } = await launchNearby();
    fireEvent(await screen.findByLabelText('Nearby routes'), 'touchStart');
    await act(() => location.setPosition({ lat: 25.72803, lon: -100.32556 }));
    expect(getListedNames()).toEqual(['Camino Real – Tec', 'Cumbres – Universidad']);

    fireEvent(screen.getByLabelText('Nearby routes'), 'touchEnd');

    // A recycled row keeps its position in the tree, so the distance identifies the order.
    expect(await (await findRow(/Cumbres/)).findByText('200 m')).toBeVisible();
  });

  test('opens the settings when location is denied', async () => {
    const { location } = await launchNearby({ permission: 'blocked' });
    await pressButton('Open settings');
    expect(location.getSettingsOpenCount()).toBe(1);
  });

  test('marks distances as approximate when the position is imprecise', async () => {
    await launchNearby({ position: { ...SAMPLE_POINTS.betweenTwoRoutes, accuracyM: 900 } });
    expect(await screen.findByText('~200 m')).toBeVisible();
    expect(screen.getByText(/Your location is approximate/)).toBeVisible();
  });

  test('tells a rider in another city that they are outside Monterrey', async () => {
    await launchNearby({ position: { lat: 19.43, lon: -99.13 } });
    expect(await screen.findByText('You are outside Monterrey')).toBeVisible();
  });
});

describe('Route Detail', () => {
  async function launchRouteDetail(options = {}) {
    await launchApp({ position: SAMPLE_POINTS.betweenTwoRoutes, ...options });
    await openTab('Nearby');
    await screen.findByText('2 routes within 800 m');
    await pressButton(/Camino Real – Tec/);
    fireEvent.press(await screen.findByRole('radio', { name: 'To Tec' }));
  }

  test('shows the fare, its date, payment methods and transfer rule while offline', async () => {
    await launchRouteDetail({ network: 'offline' });
    for (const text of [
      '$17.00',
      'Fare in effect since August 2026',
      'Me Muevo',
      'QR',
      'No cash',
      '50% off when you transfer.',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('lists the stops of the chosen direction', async () => {
    await launchRouteDetail();
    fireEvent.press(screen.getByRole('radio', { name: 'To Camino Real' }));
    expect(await screen.findByText('Av. Garza Sada / Av. del Estado')).toBeVisible();
    expect(screen.queryByText('Camino Real / Av. Luis Donaldo Colosio')).toBeNull();
  });

  test("a tapped stop becomes the rider's stop", async () => {
    await launchRouteDetail();
    await pressButton('Camino Real / Av. Solidaridad');
    expect(screen.getAllByRole('button', { name: /Your stop/ })[0]).toHaveTextContent(
      /Av. Solidaridad/,
    );
  });

  test('shows a report in the feed and as a vehicle among the stops', async () => {
    await reportOnBus39({ lat: 25.7745, lon: -100.3717 }, 'high');
    await launchRouteDetail();
    expect(await screen.findByText('Someone boarded')).toBeVisible();
    expect(screen.getByText(/^Camino Real \/ .* · To Tec · Packed$/)).toBeVisible();
    expect(screen.getByText('Boarded · just now')).toBeVisible();
  });

  test('a failed poll is an error, not an empty feed', async () => {
    await launchRouteDetail({ network: 'serverError' });
    expect(await screen.findByText("We couldn't load the reports.")).toBeVisible();
    expect(screen.queryByText(/No recent reports/)).toBeNull();
  });

  test('"See on the map" selects the route in the viewed direction', async () => {
    await launchRouteDetail();
    fireEvent.press(screen.getByRole('radio', { name: 'To Camino Real' }));
    await pressButton('See on the map');
    await screen.findByRole('button', { name: 'I saw it pass' });
    expect(screen.getByText('To Camino Real')).toBeOnTheScreen();
  });
});
