import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { KeyValueStorage } from '../models/storage';

type Store<State> = UseBoundStore<StoreApi<State>>;

const storeLoaders: (() => void)[] = [];
let attachedStorage: KeyValueStorage | null = null;

function readStoredState<State>(key: string, schema: ZodType<State>): State | undefined {
  try {
    return schema.parse(JSON.parse(attachedStorage?.getString(key) ?? 'null'));
  } catch {
    return undefined;
  }
}

/** Creates a store that lives in memory and returns to `initialState` at each launch. */
export function createMemoryStore<State extends object>(initialState: State): Store<State> {
  const store = create<State>(() => initialState);
  storeLoaders.push(() => store.setState(initialState, true));
  return store;
}

/**
 * Creates a store that is saved under `key` on every change. `key` ends in the format version.
 * A stored value that is missing or fails `schema` yields `initialState`.
 */
export function createPersistedStore<State extends object>(
  key: string,
  schema: ZodType<State>,
  initialState: State,
): Store<State> {
  const loadState = () => readStoredState(key, schema) ?? initialState;
  const store = create<State>(loadState);
  store.subscribe((state) => attachedStorage?.set(key, JSON.stringify(state)));
  storeLoaders.push(() => store.setState(loadState(), true));
  return store;
}

/** Loads every store from `storage`, synchronously, and saves later changes to it. */
export function attachStorage(storage: KeyValueStorage): void {
  attachedStorage = storage;
  storeLoaders.forEach((loadStore) => loadStore());
}
