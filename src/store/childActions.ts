import {recordLesson} from '../domain/lessonOutcome';
import type {ProfileData} from '../services/storage/storageFormat';
import type {Clock} from '../services/types';
import {commitChanges, type AppStore, type ChildActions} from './appState';

/** Does nothing when `profileId` has been deleted. */
export async function commitProfileData(
  store: AppStore,
  profileId: string,
  changes: Partial<ProfileData>,
): Promise<void> {
  const {dataByProfileId} = store.getState();
  if (profileId in dataByProfileId) {
    await commitChanges(store, {
      dataByProfileId: {
        ...dataByProfileId,
        [profileId]: {...dataByProfileId[profileId], ...changes},
      },
    });
  }
}

export function createChildActions(
  store: AppStore,
  clock: Clock,
): ChildActions {
  return {
    selectProfile(profileId) {
      commitChanges(store, {
        settings: {...store.getState().settings, lastProfileId: profileId},
        isGateOpen: false,
      });
    },

    async finishLesson(profileId, lessonId, exerciseScores) {
      const {progress, outcome} = recordLesson(
        store.getState().dataByProfileId[profileId].progress,
        lessonId,
        exerciseScores,
        clock.getCurrentTime(),
      );
      await commitProfileData(store, profileId, {progress});
      return outcome;
    },

    updateAssistantHistory(profileId, assistantHistory) {
      commitProfileData(store, profileId, {assistantHistory});
    },
  };
}
