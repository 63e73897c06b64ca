import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { App } from '../../app/App';
import { createServices } from '../../app/createServices';
import { createFakeMapHost } from '../../dev/adapters/fakeMapHost';
import { createFakeTokenStore, createMemoryStorage } from '../../dev/adapters/fakeStorage';
import { createFakes } from '../../dev/createFakes';
import type { Services } from '../../src/hooks/useServices';
import type { Catalogue } from '../../src/models/api';
import { nodeTransport, startDevServer, type DevServer } from './devServer';
import { createStorageEntries, type LaunchOptions } from './launchOptions';

export let server: DevServer;
export let catalogue: Catalogue;

let runningServices: Services | undefined;

/** Unmounts the app, as when the system ends its process. */
export async function closeApp() {
  await cleanupAsync();
  runningServices?.queryClient.clear();
}

beforeAll(async () => {
  // A real server answers at any time, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startDevServer();
  catalogue = await server.guestApi.getCatalogue('');
});
beforeEach(() => server.reset());
afterEach(closeApp);
afterAll(() => server.stop());

/** Renders the whole app, in English, against this file's server on the sample data. */
export async function launchApp(options: LaunchOptions = {}) {
  const fakes = createFakes({
    apiUrl: server.url,
    transport: nodeTransport,
    isLocationRepeating: false,
  });
  if (options.position) fakes.location.setPosition(options.position);
  if (options.permission) fakes.location.setPermission('foreground', options.permission);
  if (options.network) fakes.network.setCondition(options.network);

  const storageEntries = new Map(Object.entries(await createStorageEntries(options)));
  const storage = createMemoryStorage(storageEntries);
  const adapters = {
    ...fakes,
    device: {
      getLanguageCodes: () => ['en'],
      createUuid: randomUUID,
      openUrl: jest.fn(async () => {}),
    },
    mapHost: createFakeMapHost(),
    readBundledCatalogue: () => catalogue,
    storage,
    tokenStore: createFakeTokenStore(storage),
  };
  const services = createServices(adapters);
  runningServices = services;
  // A query that settles after its test would otherwise leave a garbage collection timer behind.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({ queries: { ...queries, gcTime: Infinity }, mutations });

  render(
    <>
      <App adapters={adapters} services={services} />
      <fakes.billing.Overlay />
      <fakes.googleSignIn.Overlay />
    </>,
  );
  await screen.findByText('Profile');

  return {
    ...adapters,
    services,
    /** Pass the result as `storage` to `launchApp`, after `closeApp`, to relaunch. */
    getStorageEntries: () => Object.fromEntries(storageEntries),
    /** Runs every poll now, in place of waiting for its interval. */
    poll: () => act(() => services.queryClient.invalidateQueries()),
  };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(title: 'Map' | 'Nearby' | 'Plan' | 'Favourites' | 'Profile') {
  fireEvent.press((await screen.findAllByText(title)).at(-1));
}
