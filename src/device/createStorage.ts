import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/types';

/** Changing this name would hide the progress stored on every phone. */
const DATABASE_NAME = 'cubulici';

/** Stores values in SQLite, with one transaction per batch. */
export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getItem: key => database.getItem(key),
    multiSet: entries => database.setMany(Object.fromEntries(entries)),
    multiRemove: keys => database.removeMany(keys),
  };
}
