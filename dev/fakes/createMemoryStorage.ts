import type {KeyValueStorage} from '../../src/services/types';

interface MemoryStorage extends KeyValueStorage {
  /** The stored text by key. */
  readonly values: Map<string, string>;
  /** While true, `getItem` rejects. */
  failsReads: boolean;
  /** While true, `multiSet` and `multiRemove` reject and change nothing. */
  failsWrites: boolean;
}

export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  function throwIfFailing(isFailing: boolean, methodName: string): void {
    if (isFailing) {
      throw new Error(`Simulated ${methodName} failure.`);
    }
  }

  const storage: MemoryStorage = {
    values: new Map(initialEntries),
    failsReads: false,
    failsWrites: false,

    async getItem(key) {
      throwIfFailing(storage.failsReads, 'getItem');
      return storage.values.get(key) ?? null;
    },

    async multiSet(entries) {
      throwIfFailing(storage.failsWrites, 'multiSet');
      entries.forEach(([key, value]) => storage.values.set(key, value));
    },

    async multiRemove(keys) {
      throwIfFailing(storage.failsWrites, 'multiRemove');
      keys.forEach(key => storage.values.delete(key));
    },
  };
  return storage;
}
