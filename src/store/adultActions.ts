import uuid from 'react-native-uuid';
import {
  DEFAULT_PROFILE_OPTIONS,
  MAXIMUM_PROFILE_COUNT,
  type Profile,
} from '../domain/profile';
import {normalizeProfileName, validateProfileName} from '../domain/profileName';
import {createEmptyProgress} from '../domain/progress';
import {
  createEmptyProfileData,
  getProfileKeys,
} from '../services/storage/storageFormat';
import type {Clock} from '../services/types';
import {commitChanges, type AdultActions, type AppStore} from './appState';
import {commitProfileData} from './childActions';
import {getOtherProfileNames} from './selectors';

export function createAdultActions(
  store: AppStore,
  clock: Clock,
): AdultActions {
  function requireOpenGate<Parameters extends unknown[]>(
    action: (...parameters: Parameters) => void,
  ): (...parameters: Parameters) => void {
    return (...parameters) => {
      if (store.getState().isGateOpen) {
        action(...parameters);
      }
    };
  }

  function isNameValid(name: string, profileId?: string): boolean {
    const otherNames = getOtherProfileNames(
      store.getState().profiles,
      profileId,
    );
    return validateProfileName(name, otherNames) === null;
  }

  return {
    createProfile(draft) {
      const {profiles, dataByProfileId, isGateOpen, isFirstLaunch} =
        store.getState();
      const isAllowed =
        (isGateOpen || isFirstLaunch) &&
        profiles.length < MAXIMUM_PROFILE_COUNT &&
        isNameValid(draft.name);
      if (!isAllowed) {
        return null;
      }
      const profile: Profile = {
        id: uuid.v4(),
        ...draft,
        name: normalizeProfileName(draft.name),
        ...DEFAULT_PROFILE_OPTIONS,
        createdAt: clock.getCurrentTime().toISOString(),
      };
      commitChanges(store, {
        profiles: [...profiles, profile],
        dataByProfileId: {
          ...dataByProfileId,
          [profile.id]: createEmptyProfileData(profile.id),
        },
        isFirstLaunch: false,
      });
      return profile.id;
    },

    updateProfile: requireOpenGate((profileId, changes) => {
      if (changes.name !== undefined && !isNameValid(changes.name, profileId)) {
        return;
      }
      const profiles = store.getState().profiles.map(profile =>
        profile.id === profileId
          ? {
              ...profile,
              ...changes,
              name: normalizeProfileName(changes.name ?? profile.name),
            }
          : profile,
      );
      commitChanges(store, {profiles});
    }),

    deleteProfile: requireOpenGate(profileId => {
      const {profiles, dataByProfileId, settings, damagedKeys, readOnlyKeys} =
        store.getState();
      const deletedKeys = getProfileKeys(profileId);
      const remainingData = {...dataByProfileId};
      delete remainingData[profileId];
      commitChanges(store, {
        profiles: profiles.filter(profile => profile.id !== profileId),
        dataByProfileId: remainingData,
        settings:
          settings.lastProfileId === profileId
            ? {...settings, lastProfileId: null}
            : settings,
        damagedKeys: damagedKeys.filter(key => !deletedKeys.includes(key)),
        readOnlyKeys: readOnlyKeys.filter(key => !deletedKeys.includes(key)),
      });
    }),

    resetProgress: requireOpenGate(profileId => {
      commitProfileData(store, profileId, {
        progress: createEmptyProgress(profileId),
      });
    }),

    updateSettings: requireOpenGate(changes => {
      commitChanges(store, {
        settings: {...store.getState().settings, ...changes},
      });
    }),

    dismissDamageNotice: requireOpenGate(() => {
      commitChanges(store, {damagedKeys: []});
    }),
  };
}
