import {createStore} from 'zustand/vanilla';
import {EMPTY_STORED_DATA} from '../services/storage/storageFormat';
import type {Services} from '../services/types';
import {createAdultActions} from './adultActions';
import type {AppState, AppStore} from './appState';
import {createChildActions} from './childActions';
import {createGateActions} from './gateActions';
import {createPersistenceActions} from './persistenceActions';

/** The store is empty until `loadStoredData` succeeds. */
export function createAppStore({
  storage,
  clock,
}: Pick<Services, 'storage' | 'clock'>): AppStore {
  return createStore<AppState>((_setState, getState, store) => ({
    ...EMPTY_STORED_DATA,
    loadStatus: 'loading',
    isFirstLaunch: false,
    saveFailed: false,
    readOnlyKeys: [],
    isGateOpen: false,

    ...createPersistenceActions(store, storage),
    ...createChildActions(store, clock),
    ...createGateActions(store, clock),
    ...createAdultActions(store, clock),

    handleAppStateChange(isActive) {
      if (isActive) {
        getState().saveStoredData();
      } else {
        getState().closeGate();
      }
    },
  }));
}
