import * as v from 'valibot';
import {
  EMPTY_ASSISTANT_HISTORY,
  type AssistantHistory,
} from '../../domain/assistantHistory';
import {NO_GATE_ATTEMPTS, type GateAttempts} from '../../domain/parentGate';
import type {Profile} from '../../domain/profile';
import {createEmptyProgress, type Progress} from '../../domain/progress';
import {DEFAULT_SETTINGS, type Settings} from '../../domain/settings';

const STORAGE_FORMAT_VERSION = 1;

export const storageKeys = {
  profiles: 'profiles',
  /** The same list as `profiles`, without which no other key can be found. */
  profilesCopy: 'profilesCopy',
  settings: 'settings',
  gateAttempts: 'gateAttempts',
  damagedKeys: 'damagedKeys',
  getStatsKey: (profileId: string): string => `stats:${profileId}`,
  getResultsKey: (profileId: string): string => `results:${profileId}`,
  getAssistantKey: (profileId: string): string => `assistant:${profileId}`,
  getBackupKey: (key: string, index: number): string =>
    `backup:${index}:${key}`,
};

export function getProfileKeys(profileId: string): string[] {
  return [
    storageKeys.getStatsKey(profileId),
    storageKeys.getResultsKey(profileId),
    storageKeys.getAssistantKey(profileId),
  ];
}

export interface ProfileData {
  progress: Progress;
  assistantHistory: AssistantHistory;
}

/** Everything that the app persists. It is replaced, never mutated. */
export interface StoredData {
  profiles: Profile[];
  /** Has an entry for each element of `profiles`. */
  dataByProfileId: Record<string, ProfileData>;
  settings: Settings;
  gateAttempts: GateAttempts;
  /** The keys whose values did not parse, until an adult dismisses the notice. */
  damagedKeys: string[];
}

export const EMPTY_STORED_DATA: StoredData = {
  profiles: [],
  dataByProfileId: {},
  settings: DEFAULT_SETTINGS,
  gateAttempts: NO_GATE_ATTEMPTS,
  damagedKeys: [],
};

export function createEmptyProfileData(profileId: string): ProfileData {
  return {
    progress: createEmptyProgress(profileId),
    assistantHistory: EMPTY_ASSISTANT_HISTORY,
  };
}

/** Maps each storage key to its part of `data`. */
export function getValuesByKey(data: StoredData): Map<string, unknown> {
  const values = new Map<string, unknown>([
    [storageKeys.profiles, data.profiles],
    [storageKeys.profilesCopy, data.profiles],
    [storageKeys.settings, data.settings],
    [storageKeys.gateAttempts, data.gateAttempts],
    [storageKeys.damagedKeys, data.damagedKeys],
  ]);
  for (const {id} of data.profiles) {
    const {progress, assistantHistory} = data.dataByProfileId[id];
    values.set(storageKeys.getStatsKey(id), progress.stats);
    values.set(storageKeys.getResultsKey(id), progress.results);
    values.set(storageKeys.getAssistantKey(id), assistantHistory);
  }
  return values;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, data});
}

type DecodedValue<Data> =
  | {status: 'valid'; data: Data}
  | {status: 'damaged'}
  | {status: 'newerVersion'};

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    formatVersion: v.pipe(v.number(), v.minValue(STORAGE_FORMAT_VERSION)),
    data: v.optional(v.unknown()),
  }),
);

export function decodeValue<Data>(
  text: string,
  schema: v.GenericSchema<unknown, Data>,
): DecodedValue<Data> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    return {status: 'damaged'};
  }
  if (envelope.output.formatVersion > STORAGE_FORMAT_VERSION) {
    return {status: 'newerVersion'};
  }
  const data = v.safeParse(schema, envelope.output.data);
  return data.success
    ? {status: 'valid', data: data.output}
    : {status: 'damaged'};
}
