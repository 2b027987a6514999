import {
  createStorageWriter,
  type StorageWriter,
} from '../services/storage/createStorageWriter';
import {
  readStoredData,
  type StorageSnapshot,
} from '../services/storage/readStoredData';
import {storageKeys} from '../services/storage/storageFormat';
import type {KeyValueStorage} from '../services/types';
import {
  commitChanges,
  type AppStore,
  type PersistenceActions,
} from './appState';

export const READ_TIMEOUT_MS = 10_000;
export const WRITE_TIMEOUT_MS = 2_000;

export function createPersistenceActions(
  store: AppStore,
  storage: KeyValueStorage,
): PersistenceActions {
  // Null until a read succeeds, so that defaults never replace unread data.
  let writer: StorageWriter | null = null;
  let pendingLoad: Promise<void> | null = null;

  async function applySnapshot(snapshot: StorageSnapshot): Promise<void> {
    const {data, isFirstLaunch, damagedTexts, readOnlyKeys} = snapshot;
    if (readOnlyKeys.has(storageKeys.profiles)) {
      store.setState({loadStatus: 'newerVersion'});
      return;
    }
    writer = createStorageWriter(storage, snapshot);
    store.setState({
      ...data,
      isFirstLaunch,
      readOnlyKeys: [...readOnlyKeys],
      loadStatus: 'ready',
    });
    if (damagedTexts.size > 0) {
      const damagedKeys = new Set([
        ...data.damagedKeys,
        ...damagedTexts.keys(),
      ]);
      await commitChanges(store, {damagedKeys: [...damagedKeys]});
    }
  }

  return {
    async loadStoredData() {
      if (writer !== null) {
        return;
      }
      store.setState({loadStatus: 'loading'});
      pendingLoad ??= rejectAfterTimeout(
        readStoredData(storage),
        READ_TIMEOUT_MS,
      )
        .then(applySnapshot, () => store.setState({loadStatus: 'failed'}))
        .finally(() => {
          pendingLoad = null;
        });
      await pendingLoad;
    },

    async saveStoredData() {
      if (writer === null) {
        return;
      }
      // A write that succeeds after its timeout still clears saveFailed.
      const write = writer.writeData(store.getState()).then(
        () => setSaveFailed(false),
        () => setSaveFailed(true),
      );
      await rejectAfterTimeout(write, WRITE_TIMEOUT_MS).catch(() =>
        setSaveFailed(true),
      );
    },
  };

  function setSaveFailed(saveFailed: boolean): void {
    if (store.getState().saveFailed !== saveFailed) {
      store.setState({saveFailed});
    }
  }
}

function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Storage timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
