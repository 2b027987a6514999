import {useStore} from 'zustand';
import type {Profile} from '../domain/profile';
import type {Progress} from '../domain/progress';
import {createRequiredContext} from '../services/createRequiredContext';
import type {AppState, AppStore} from './appState';
import {getActiveProfile} from './selectors';

export const [AppStoreContext, useAppStoreApi] =
  createRequiredContext<AppStore>('AppStoreContext');

/** `selector` must return a stable reference for an unchanged state. */
export function useAppStore<Selection>(
  selector: (state: AppState) => Selection,
): Selection {
  return useStore(useAppStoreApi(), selector);
}

/** For the screens that are mounted only while a profile is active. */
export function useActiveProfile(): Profile {
  const profile = useAppStore(getActiveProfile);
  if (profile === undefined) {
    throw new Error('useActiveProfile requires an active profile.');
  }
  return profile;
}

export function useActiveProgress(): Progress {
  const {id} = useActiveProfile();
  return useAppStore(state => state.dataByProfileId[id].progress);
}
