import type {ProfileDraft} from '../../src/domain/profile';
import type {KeyValueStorage} from '../../src/services/types';
import type {AppStore} from '../../src/store/appState';
import {createAppStore} from '../../src/store/createAppStore';

const LAUNCH_TIME = new Date(2027, 2, 10, 10);

/** Starts a store on `storage`, as an app launch does. */
export async function launchStore(
  storage: KeyValueStorage,
  getCurrentTime = () => LAUNCH_TIME,
) {
  const store = createAppStore({storage, clock: {getCurrentTime}});
  await store.getState().loadStoredData();
  return store;
}

/** Answers the gate correctly, and returns the state with its actions. */
export function openGate(store: AppStore) {
  store.getState().answerGateQuestion({leftFactor: 7, rightFactor: 8}, 56);
  return store.getState();
}

export function createDraft(name: string): ProfileDraft {
  return {name, grade: 1, avatarColor: 'blue', narratorOn: true};
}

export function getProgress(store: AppStore, profileId: string) {
  return store.getState().dataByProfileId[profileId].progress;
}
