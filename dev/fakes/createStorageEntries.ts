import type {AssistantHistory} from '../../src/domain/assistantHistory';
import {DEFAULT_PROFILE_OPTIONS, type Profile} from '../../src/domain/profile';
import type {LessonResult, ProgressStats} from '../../src/domain/progress';
import type {Settings} from '../../src/domain/settings';
import {
  createEmptyProfileData,
  EMPTY_STORED_DATA,
  encodeValue,
  getValuesByKey,
  type ProfileData,
} from '../../src/services/storage/storageFormat';

/** A profile and its data. Every field but `name` has a default. */
export interface ProfileSeed extends Partial<Profile> {
  name: string;
  stats?: Partial<ProgressStats>;
  /** Keyed by lesson id. */
  results?: Record<string, Partial<LessonResult>>;
  assistantHistory?: Partial<AssistantHistory>;
}

const SEED_TIMESTAMP = '2026-09-07T08:00:00.000Z';

/** Returns the storage entries of `seeds`. The default ids are `profile-1`, `profile-2` and so on. */
export function createStorageEntries(
  seeds: ProfileSeed[],
  settings: Partial<Settings> = {},
): [string, string][] {
  const profiles: Profile[] = [];
  const dataByProfileId: Record<string, ProfileData> = {};
  seeds.forEach(({stats, results = {}, assistantHistory, ...fields}, index) => {
    const profile: Profile = {
      id: `profile-${index + 1}`,
      grade: 1,
      avatarColor: 'teal',
      narratorOn: true,
      ...DEFAULT_PROFILE_OPTIONS,
      createdAt: SEED_TIMESTAMP,
      ...fields,
    };
    const defaults = createEmptyProfileData(profile.id);
    profiles.push(profile);
    dataByProfileId[profile.id] = {
      progress: {
        stats: {...defaults.progress.stats, ...stats},
        results: Object.fromEntries(
          Object.entries(results).map(([lessonId, result]) => [
            lessonId,
            createLessonResult({profileId: profile.id, lessonId, ...result}),
          ]),
        ),
      },
      assistantHistory: {...defaults.assistantHistory, ...assistantHistory},
    };
  });
  const values = getValuesByKey({
    ...EMPTY_STORED_DATA,
    profiles,
    dataByProfileId,
    settings: {...EMPTY_STORED_DATA.settings, ...settings},
  });
  return [...values].map(([key, value]) => [key, encodeValue(value)]);
}

export function createLessonResult(
  fields: Pick<LessonResult, 'lessonId'> & Partial<LessonResult>,
): LessonResult {
  return {
    profileId: 'profile-1',
    bestStars: 3,
    lastScore: 100,
    attempts: 1,
    completedAt: SEED_TIMESTAMP,
    ...fields,
  };
}
