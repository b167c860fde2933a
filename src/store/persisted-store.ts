import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

interface PersistedStoreOptions<State> {
  name: string;
  /** Stored data that fails the schema is replaced by `initialState`. */
  schema: ZodType<State>;
  initialState: State;
  /** An account's store is reset at sign-out, and a device's store is kept. */
  scope: 'account' | 'device';
  storage?: StateStorage;
}

/** Raise it, and give `persist` a `migrate` function, when a stored shape changes incompatibly. */
export const STORAGE_VERSION = 1;

const registeredStores: {
  scope: 'account' | 'device';
  hydrate: () => unknown;
  reset: () => unknown;
}[] = [];

export function createPersistedStore<State extends object>({
  name,
  schema,
  initialState,
  scope,
  storage = AsyncStorage,
}: PersistedStoreOptions<State>) {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      // Spreading first lets data from an earlier release gain a field that was added later.
      merge: (stored) =>
        schema.safeParse({ ...initialState, ...(stored as object) }).data ?? initialState,
    }),
  );
  registeredStores.push({
    scope,
    hydrate: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
}

export async function resetStores(scope: 'account' | 'device'): Promise<void> {
  await Promise.all(
    registeredStores.filter((store) => store.scope === scope).map((store) => store.reset()),
  );
}
