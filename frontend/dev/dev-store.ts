import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Unsubscribe } from '@/services/subscription';

import { DEV_STATE_KEY, type DevState, INITIAL_DEV_STATE } from './dev-state';

export interface DevStore {
  getState(): DevState;
  updateState(changes: Partial<DevState>): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createDevStore(overrides: Partial<DevState> = {}): DevStore {
  let state = { ...INITIAL_DEV_STATE, ...overrides };
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      [...listeners].forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Returns a store that survives a restart of the app, as a phone's own state does. */
export async function loadDevStore(): Promise<DevStore> {
  const storedState = await AsyncStorage.getItem(DEV_STATE_KEY);
  const store = createDevStore(JSON.parse(storedState ?? '{}'));
  store.subscribe(
    () =>
      void AsyncStorage.setItem(
        DEV_STATE_KEY,
        JSON.stringify(store.getState()),
      ),
  );
  return store;
}

/** Calls `listener` now and after every update. */
export function observeState(
  store: DevStore,
  listener: (state: DevState) => void,
): Unsubscribe {
  const unsubscribe = store.subscribe(() => listener(store.getState()));
  listener(store.getState());
  return unsubscribe;
}
