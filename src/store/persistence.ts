import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Options for a store that survives restarts. A change to its shape needs a higher `version` and
 * a `migrate` function. The store is empty until `persist.rehydrate()` is awaited.
 */
export function buildPersistOptions<State>(name: string, version: number): PersistOptions<State> {
  return { name, version, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
