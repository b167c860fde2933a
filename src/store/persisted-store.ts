import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/**
 * `cache` is what the server can send again, and is reset when the session expires. `account` is
 * reset at sign-out, and `device` is kept.
 */
type StoreScope = 'cache' | 'account' | 'device';

interface PersistedStoreOptions<State> {
  name: string;
  /** Stored data that fails the schema is replaced by `initialState`. */
  schema: ZodType<State>;
  initialState: State;
  scope: StoreScope;
  storage?: StateStorage;
}

/** Raise it, and give `persist` a `migrate` function, when a stored shape changes incompatibly. */
export const STORAGE_VERSION = 1;

const registeredStores: {
  scope: StoreScope;
  hydrate(): Promise<void>;
  reset(): Promise<void>;
}[] = [];

export function createPersistedStore<State extends object>({
  name,
  schema,
  initialState,
  scope,
  storage = AsyncStorage,
}: PersistedStoreOptions<State>) {
  let hydrationError: unknown;
  const store = create<State>()(
    persist(() => initialState, {
      name,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        hydrationError = error;
      },
      // Spreading first lets data from an earlier release gain a field that was added later.
      merge: (stored) =>
        schema.safeParse({ ...initialState, ...(stored as object) }).data ?? initialState,
    }),
  );
  registeredStores.push({
    scope,
    async hydrate() {
      await store.persist.rehydrate();
      // Invalid JSON is lost for good. Unread data may be intact, and the next write would replace it.
      const isReadFailure = hydrationError && !(hydrationError instanceof SyntaxError);
      if (isReadFailure && scope !== 'cache') throw hydrationError;
    },
    async reset() {
      // A full disk refuses the write and allows the removal.
      await Promise.allSettled([store.setState(initialState, true)]);
      await storage.removeItem(name);
    },
  });
  return store;
}

/** Rejects when the storage of an `account` or `device` store cannot be read. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
}

export async function resetStores(...scopes: StoreScope[]): Promise<void> {
  await Promise.all(
    registeredStores.filter(({ scope }) => scopes.includes(scope)).map((store) => store.reset()),
  );
}
