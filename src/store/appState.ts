import type {StoreApi} from 'zustand/vanilla';
import type {AssistantHistory} from '../domain/assistantHistory';
import type {LessonOutcome} from '../domain/lessonOutcome';
import type {GateQuestion} from '../domain/parentGate';
import type {ProfileDraft, ProfileOptions} from '../domain/profile';
import type {ExerciseScore} from '../domain/scoring';
import type {Settings} from '../domain/settings';
import type {StoredData} from '../services/storage/storageFormat';

/** The state that lasts until the app is closed. */
interface SessionState {
  /** `newerVersion`: a later version of the app wrote the profile list. */
  loadStatus: 'loading' | 'ready' | 'failed' | 'newerVersion';
  /** True from a launch without a `profiles` key until a profile is created. */
  isFirstLaunch: boolean;
  /** True while the storage lacks a change because a write failed or hangs. */
  saveFailed: boolean;
  /** The keys that are not saved, because a later version of the app wrote them. */
  readOnlyKeys: string[];
  isGateOpen: boolean;
}

export interface PersistenceActions {
  /** Does nothing once `loadStatus` is `ready`. Never rejects. */
  loadStoredData(): Promise<void>;
  /** Resolves after the write attempt or its timeout. Never rejects. */
  saveStoredData(): Promise<void>;
}

export interface ChildActions {
  selectProfile(profileId: string): void;
  /** Resolves after the write attempt or its timeout, even if the write failed. */
  finishLesson(
    profileId: string,
    lessonId: string,
    exerciseScores: readonly ExerciseScore[],
  ): Promise<LessonOutcome>;
  updateAssistantHistory(profileId: string, history: AssistantHistory): void;
}

export interface GateActions {
  /** Opens the gate or counts a wrong answer. Does nothing during the lock. */
  answerGateQuestion(question: GateQuestion, answer: number): void;
  endGateLock(): void;
  closeGate(): void;
}

/** Each action does nothing while the gate is closed, or for an invalid name. */
export interface AdultActions {
  /**
   * Returns the new id, or null when no profile was created. The first profile
   * of a first launch needs no gate.
   */
  createProfile(draft: ProfileDraft): string | null;
  updateProfile(
    profileId: string,
    changes: Partial<ProfileDraft & ProfileOptions>,
  ): void;
  deleteProfile(profileId: string): void;
  resetProgress(profileId: string): void;
  updateSettings(changes: Partial<Omit<Settings, 'lastProfileId'>>): void;
  dismissDamageNotice(): void;
}

export interface AppState
  extends StoredData,
    SessionState,
    PersistenceActions,
    ChildActions,
    GateActions,
    AdultActions {
  /** Closes the gate in the background, and retries failed writes in the foreground. */
  handleAppStateChange(isActive: boolean): void;
}

export type AppStore = StoreApi<AppState>;

/** Applies `changes`, and saves the stored data as `saveStoredData` does. */
export function commitChanges(
  store: AppStore,
  changes: Partial<StoredData & SessionState>,
): Promise<void> {
  store.setState(changes);
  return store.getState().saveStoredData();
}
