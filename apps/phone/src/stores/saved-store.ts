import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod/mini';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

export type StorageProblem = 'unreadable' | 'unsaved';

export interface SavedStore<Value> {
  useValue: UseBoundStore<StoreApi<Value>>;
  useProblem: UseBoundStore<StoreApi<StorageProblem | null>>;
  load(): Promise<void>;
  /** Takes effect at once, and is written behind. */
  change(changes: Partial<Value>): Promise<void>;
  /** Writes what is in memory, even over something unreadable. Only a user's tap may ask for this. */
  overwrite(): Promise<void>;
}

const FORMAT_VERSION = 1;

/**
 * A zustand store kept as one versioned JSON document. What cannot be read, such as a later release's
 * format, stays on the device untouched while the app carries on from `initial` in memory.
 */
export function savedStore<Value extends object>(
  key: string,
  schema: z.ZodMiniType<Value>,
  initial: Value,
): SavedStore<Value> {
  const useValue = create<Value>(() => initial);
  const useProblem = create<StorageProblem | null>(() => null);

  async function load(): Promise<void> {
    try {
      const text = await AsyncStorage.getItem(key);
      const { version, ...stored } =
        text === null ? { version: FORMAT_VERSION, ...initial } : JSON.parse(text);
      if (version !== FORMAT_VERSION) throw new Error(`Unknown format version of ${key}`);
      useValue.setState(schema.parse(stored), true);
      useProblem.setState(null);
    } catch {
      useValue.setState(initial, true);
      useProblem.setState('unreadable');
    }
  }

  async function overwrite(): Promise<void> {
    try {
      await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...useValue.getState() }));
      useProblem.setState(null);
    } catch {
      useProblem.setState('unsaved');
    }
  }

  async function change(changes: Partial<Value>): Promise<void> {
    useValue.setState(changes);
    if (useProblem.getState() !== 'unreadable') await overwrite();
  }

  return { useValue, useProblem, load, change, overwrite };
}
