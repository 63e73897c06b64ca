import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getAppConfig from '../../app.config';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'app-config-'));
const RELEASE_ENV = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  CITY_DATA_DIR: 'data/city',
};

function readConfig(env) {
  Object.assign(process.env, env);
  return getAppConfig({ config: { name: 'Ahí Viene' }, projectRoot });
}

beforeAll(() => {
  const assetsDirectory = path.join(projectRoot, 'assets/generated');
  mkdirSync(assetsDirectory, { recursive: true });
  writeFileSync(
    path.join(assetsDirectory, 'city-directory.txt'),
    path.join(projectRoot, 'data/city'),
  );
});
afterAll(() => rmSync(projectRoot, { recursive: true }));

test('a development build needs no settings', () => {
  expect(
    readConfig({ NODE_ENV: 'development', EXPO_PUBLIC_API_URL: '', CITY_DATA_DIR: '' }).name,
  ).toBe('Ahí Viene');
});

test("a release build accepts an HTTPS address and the city's assets", () => {
  expect(readConfig(RELEASE_ENV).name).toBe('Ahí Viene');
});

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'a release build refuses the address "%s"',
  (url) => {
    expect(() => readConfig({ ...RELEASE_ENV, EXPO_PUBLIC_API_URL: url })).toThrow('https://');
  },
);

test('a release build requires CITY_DATA_DIR', () => {
  expect(() => readConfig({ ...RELEASE_ENV, CITY_DATA_DIR: '' })).toThrow('requires CITY_DATA_DIR');
});

test("a release build refuses another city's assets", () => {
  expect(() => readConfig({ ...RELEASE_ENV, CITY_DATA_DIR: 'data/other' })).toThrow('build:assets');
});
