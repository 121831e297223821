import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  create,
  type Mutate,
  type StateCreator,
  type StoreApi,
  type UseBoundStore,
} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type UserStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

interface UserStoreOptions<State> {
  /** Selects the fields to store. The default is all of them. */
  partialize?: (state: State) => Partial<State>;
}

interface RegisteredStore {
  restore: () => Promise<void> | void;
  reset: () => void;
}

const STORAGE_KEY_PREFIX = 'user:';
const registeredStores: RegisteredStore[] = [];

/**
 * Creates a persisted store that belongs to the signed-in user. It is restored
 * before the first screen, survives a 401, and is reset at sign-out and when
 * another user signs in.
 */
export function createUserStore<State>(
  name: string,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
  {partialize = (state): Partial<State> => state}: UserStoreOptions<State> = {},
): UserStore<State> {
  const store = create<State>()(
    persist(initializer, {
      name: STORAGE_KEY_PREFIX + name,
      storage: createJSONStorage(() => AsyncStorage),
      partialize,
    }),
  );
  registeredStores.push({
    restore: () => store.persist.rehydrate(),
    reset: () => store.setState(store.getInitialState(), true),
  });
  return store;
}

export async function restoreUserStores(): Promise<void> {
  await Promise.all(registeredStores.map(store => store.restore()));
}

export async function clearUserStores(): Promise<void> {
  registeredStores.forEach(store => store.reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter(key => key.startsWith(STORAGE_KEY_PREFIX)),
  );
}
