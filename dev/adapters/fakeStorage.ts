import type { KeyValueStorage, TokenStore } from '../../src/models/storage';

const TOKEN_KEY = 'token';

export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => void entries.set(key, value),
    remove: (key) => void entries.delete(key),
  };
}

export const browserStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
};

/** Keeps the token in `storage`, unencrypted. */
export function createFakeTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    read: async () => storage.getString(TOKEN_KEY) ?? null,
    write: async (token) => storage.set(TOKEN_KEY, token),
    remove: async () => storage.remove(TOKEN_KEY),
  };
}
