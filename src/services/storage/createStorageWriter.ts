import type {KeyValueStorage} from '../types';
import type {StorageSnapshot} from './readStoredData';
import {
  encodeValue,
  getValuesByKey,
  storageKeys,
  type StoredData,
} from './storageFormat';

export interface StorageWriter {
  /**
   * Brings the storage up to `data`, after every earlier call has settled.
   * Rejects on failure; the next call then includes the unwritten changes.
   */
  writeData(data: StoredData): Promise<void>;
}

/** Marks a key whose stored value has to be rewritten whatever the data holds. */
const STALE_VALUE = Symbol('stale value');

/** `snapshot` describes what `storage` holds now. */
export function createStorageWriter(
  storage: KeyValueStorage,
  snapshot: StorageSnapshot,
): StorageWriter {
  const damagedTexts = new Map(snapshot.damagedTexts);
  // Data is immutable, so a changed value is detected by its identity.
  const savedValues = getValuesByKey(snapshot.data);
  damagedTexts.forEach((_text, key) => savedValues.set(key, STALE_VALUE));
  let lastWrite: Promise<unknown> = Promise.resolve();

  /** Returns the existing backup keys of `key`, which are numbered from 0. */
  async function listBackupKeys(key: string): Promise<string[]> {
    const backupKeys: string[] = [];
    let backupKey = storageKeys.getBackupKey(key, 0);
    while ((await storage.getItem(backupKey)) !== null) {
      backupKeys.push(backupKey);
      backupKey = storageKeys.getBackupKey(key, backupKeys.length);
    }
    return backupKeys;
  }

  /** Removes the keys of deleted profiles and their backups in one batch. */
  async function removeDeletedKeys(
    values: Map<string, unknown>,
  ): Promise<void> {
    const keys = [...savedValues.keys()].filter(key => !values.has(key));
    if (keys.length === 0) {
      return;
    }
    const backupKeys = await Promise.all(keys.map(listBackupKeys));
    await storage.multiRemove([...keys, ...backupKeys.flat()]);
    keys.forEach(key => savedValues.delete(key));
  }

  /** Writes the changed values, and a backup of each damaged one, in one batch. */
  async function setChangedValues(values: Map<string, unknown>): Promise<void> {
    const changes = [...values].filter(
      ([key, value]) =>
        savedValues.get(key) !== value && !snapshot.readOnlyKeys.has(key),
    );
    if (changes.length === 0) {
      return;
    }
    const entries: [string, string][] = [];
    for (const [key, value] of changes) {
      const damagedText = damagedTexts.get(key);
      if (damagedText !== undefined) {
        const backupCount = (await listBackupKeys(key)).length;
        entries.push([storageKeys.getBackupKey(key, backupCount), damagedText]);
      }
      entries.push([key, encodeValue(value)]);
    }
    await storage.multiSet(entries);
    for (const [key, value] of changes) {
      savedValues.set(key, value);
      damagedTexts.delete(key);
    }
  }

  return {
    writeData(data) {
      const values = getValuesByKey(data);
      const write = lastWrite.then(async () => {
        // Removal comes first: once a profile has left the stored list, no
        // later launch could find its keys.
        await removeDeletedKeys(values);
        await setChangedValues(values);
      });
      // The caller receives the failure; the queue only needs the order.
      lastWrite = write.catch(() => undefined);
      return write;
    },
  };
}
