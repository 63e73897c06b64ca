import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Button } from 'react-native';

import { createFakeMapHost } from '../../dev/adapters/fakeMapHost';
import { TransitMap } from '../../src/components/map/TransitMap';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import { i18n } from '../../src/i18n';
import { createPoint } from '../fixtures/catalogue';
import { createMapScene, createMapVehicle, ROUTE_COLOR } from '../fixtures/mapScene';

const FAILED_TITLE = "Couldn't show the map";
const ROUTE_PROPS = {
  lines: [
    {
      id: 'route',
      kind: 'route',
      color: ROUTE_COLOR,
      points: [createPoint(0, 0), createPoint(2000, 0)],
    },
  ],
  vehicles: [createMapVehicle({ id: 'a' }), createMapVehicle({ id: 'b', ...createPoint(900, 0) })],
  camera: createMapScene().camera,
};

function renderMap() {
  const mapHost = createFakeMapHost();
  const onPanelPress = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <AdaptersContext value={{ mapHost }}>
        <TransitMap {...ROUTE_PROPS} />
        <Button title="Report" onPress={onPanelPress} />
      </AdaptersContext>
    </I18nextProvider>,
  );
  function killPage(killCount = 1) {
    for (let index = 0; index < killCount; index++) act(() => mapHost.terminate());
  }
  return { mapHost, killPage, onPanelPress };
}

beforeAll(() => i18n.changeLanguage('en'));
afterEach(() => jest.useRealTimers());

test('a killed render process is replaced by a page with the route, camera and markers', () => {
  const { mapHost, killPage } = renderMap();
  const firstPageMessages = mapHost.getMessages();

  killPage();

  expect(mapHost.getMessages()).not.toBe(firstPageMessages);
  expect(mapHost.getScene()).toMatchObject(ROUTE_PROPS);
});

test('the fourth kill within a minute shows an error, and the panel keeps working', () => {
  const { killPage, onPanelPress } = renderMap();

  killPage(4);
  fireEvent.press(screen.getByRole('button', { name: /report/i }));

  expect(screen.getByText(FAILED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(onPanelPress).toHaveBeenCalled();
});

test('kills that are minutes apart do not add up', () => {
  jest.useFakeTimers();
  const { killPage } = renderMap();
  killPage(3);
  jest.advanceTimersByTime(61_000);

  killPage();

  expect(screen.getAllByTestId('map-vehicle')).toHaveLength(2);
});

test('a page that failed to start is loaded again by the retry button', () => {
  const { mapHost } = renderMap();
  act(() => mapHost.emit({ type: 'failed' }));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText(FAILED_TITLE)).toBeNull();
  expect(screen.getAllByTestId('map-vehicle')).toHaveLength(2);
});
