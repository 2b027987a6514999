import * as v from 'valibot';
import {assistantHistorySchema} from '../../domain/assistantHistory';
import {gateAttemptsSchema} from '../../domain/parentGate';
import {profileSchema} from '../../domain/profile';
import {lessonResultsSchema, progressStatsSchema} from '../../domain/progress';
import {settingsSchema} from '../../domain/settings';
import type {KeyValueStorage} from '../types';
import {
  createEmptyProfileData,
  decodeValue,
  EMPTY_STORED_DATA,
  storageKeys,
  type ProfileData,
  type StoredData,
} from './storageFormat';

export interface StorageSnapshot {
  /** Holds a default for each missing, damaged or newer value. */
  data: StoredData;
  /** True when the `profiles` key is missing. */
  isFirstLaunch: boolean;
  /** The stored text of each key whose value did not parse. */
  damagedTexts: Map<string, string>;
  /** The keys that must not be written, because a newer version owns them. */
  readOnlyKeys: Set<string>;
}

const profilesSchema = v.array(profileSchema);

/** Reads every key and writes none. Rejects when a read fails. */
export async function readStoredData(
  storage: KeyValueStorage,
): Promise<StorageSnapshot> {
  const missingKeys = new Set<string>();
  const damagedTexts = new Map<string, string>();
  const readOnlyKeys = new Set<string>();

  /** Resolves to null when the value is missing, damaged or newer. */
  async function readValue<Data>(
    key: string,
    schema: v.GenericSchema<unknown, Data>,
  ): Promise<Data | null> {
    const text = await storage.getItem(key);
    if (text === null) {
      missingKeys.add(key);
      return null;
    }
    const decoded = decodeValue(text, schema);
    switch (decoded.status) {
      case 'valid':
        return decoded.data;
      case 'damaged':
        damagedTexts.set(key, text);
        return null;
      case 'newerVersion':
        readOnlyKeys.add(key);
        return null;
    }
  }

  async function readProfileData(profileId: string): Promise<ProfileData> {
    const statsKey = storageKeys.getStatsKey(profileId);
    const resultsKey = storageKeys.getResultsKey(profileId);
    const [stats, results, assistantHistory] = await Promise.all([
      readValue(statsKey, progressStatsSchema),
      readValue(resultsKey, lessonResultsSchema),
      readValue(storageKeys.getAssistantKey(profileId), assistantHistorySchema),
    ]);
    // Stats and results are written together or not at all.
    if (readOnlyKeys.has(statsKey) || readOnlyKeys.has(resultsKey)) {
      readOnlyKeys.add(statsKey).add(resultsKey);
    }
    const defaults = createEmptyProfileData(profileId);
    return {
      progress: {
        stats: stats ?? defaults.progress.stats,
        results: results ?? defaults.progress.results,
      },
      assistantHistory: assistantHistory ?? defaults.assistantHistory,
    };
  }

  const [profileList, profilesCopy, settings, gateAttempts, reportedKeys] =
    await Promise.all([
      readValue(storageKeys.profiles, profilesSchema),
      readValue(storageKeys.profilesCopy, profilesSchema),
      readValue(storageKeys.settings, settingsSchema),
      readValue(storageKeys.gateAttempts, gateAttemptsSchema),
      readValue(storageKeys.damagedKeys, v.array(v.string())),
    ]);
  const profiles = profileList ?? profilesCopy ?? [];
  const profileEntries = await Promise.all(
    profiles.map(async ({id}) => [id, await readProfileData(id)] as const),
  );

  return {
    data: {
      profiles,
      dataByProfileId: Object.fromEntries(profileEntries),
      settings: settings ?? EMPTY_STORED_DATA.settings,
      gateAttempts: gateAttempts ?? EMPTY_STORED_DATA.gateAttempts,
      damagedKeys: reportedKeys ?? EMPTY_STORED_DATA.damagedKeys,
    },
    isFirstLaunch:
      missingKeys.has(storageKeys.profiles) && profiles.length === 0,
    damagedTexts,
    readOnlyKeys,
  };
}
