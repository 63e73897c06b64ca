import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import type { Fakes } from '../../dev/createFakes';
import { i18n } from '../../src/i18n';
import type { CatalogueIndex } from '../../src/models/catalogue';
import { createCatalogueIndex } from '../../src/services/catalogue/catalogueIndex';
import { startDevServer, type DevServer } from './devServer';
import { createStorageEntries, type LaunchOptions } from './launchOptions';

declare global {
  /** The running app's stand-ins, for use inside `page.evaluate`. */
  var fakes: Fakes;
}

interface WorkerFixtures {
  server: DevServer;
  webAppUrl: string;
  index: CatalogueIndex;
}

interface TestFixtures {
  /** Translates into the project's language. */
  t: TFunction;
  /** Opens the app in `page`, or in `targetPage` for a second rider. */
  launchApp: (options?: LaunchOptions & { path?: string }, targetPage?: Page) => Promise<void>;
}

function installAutomation({ apiUrl, entries, position, permission, network }) {
  if (window !== window.top) return;
  // A reload stands for a relaunch, so it keeps what the app has stored since.
  if (localStorage.length === 0) Object.assign(localStorage, entries);
  globalThis.automation = {
    apiUrl,
    configureFakes(fakes) {
      globalThis.fakes = fakes;
      if (position) fakes.location.setPosition(position);
      if (permission) fakes.location.setPermission('foreground', permission);
      if (network) fakes.network.setCondition(network);
    },
  };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, provide, { config }) => {
      const server = await startDevServer(config.metadata.cityDirectory);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  webAppUrl: [
    async ({}, provide) => {
      const fileServer = createServer(
        sirv(process.env.WEB_APP_DIRECTORY, { single: true, dotfiles: true }),
      );
      await once(fileServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${(fileServer.address() as AddressInfo).port}`);
      fileServer.close();
    },
    { scope: 'worker' },
  ],

  index: [
    async ({ server }, provide) =>
      provide(createCatalogueIndex(await server.guestApi.getCatalogue(''))),
    { scope: 'worker' },
  ],

  t: ({ locale }, provide) => provide(i18n.getFixedT(locale.slice(0, 2))),

  launchApp: async ({ page, server, webAppUrl, t }, provide) => {
    await server.reset();
    const pageErrors: Error[] = [];
    await provide(async (options = {}, targetPage = page) => {
      const { position, permission, network, path = '/' } = options;
      const entries = await createStorageEntries(options);
      targetPage.on('pageerror', (error) => pageErrors.push(error));
      await targetPage.addInitScript(installAutomation, {
        apiUrl: server.url,
        entries,
        position,
        permission,
        network,
      });
      await targetPage.goto(webAppUrl + path);
      await expect(targetPage.getByRole('tab', { name: t('common.tabs.Profile') })).toBeVisible();
    });
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
