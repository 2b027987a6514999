import fc from 'fast-check';
import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {
  createDraft,
  launchStore,
  openGate,
} from '../../test/support/storeHelpers';
import {GRADES} from '../domain/grade';
import type {KeyValueStorage} from '../services/types';
import type {AppStore} from './appState';

/** The part of a profile that the test predicts without using the store. */
interface ProfileModel {
  name: string;
  grade: number;
  xp: number;
  attemptsByLessonId: Record<string, number>;
}
type Model = Record<string, ProfileModel>;

const NO_PROGRESS = {xp: 0, attemptsByLessonId: {}};
const profileIndex = fc.nat(7);
const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('finish' as const),
      profileIndex,
      lessonId: fc.constantFrom('first', 'second', 'third'),
    }),
  },
  fc.record({
    type: fc.constant('edit' as const),
    profileIndex,
    grade: fc.constantFrom(...GRADES),
  }),
  fc.record({type: fc.constantFrom('delete', 'reset'), profileIndex}),
  fc.record({type: fc.constantFrom('create', 'foreground')}),
  {weight: 2, arbitrary: fc.record({type: fc.constant('restart' as const)})},
);
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** Fails the calls whose zero-based indexes are listed, reads and writes apart. */
function createFaultyStorage(failedReads: number[], failedWrites: number[]) {
  const storage = createMemoryStorage(
    createStorageEntries([{name: 'Ana'}, {name: 'Matei'}]),
  );
  let readCount = 0;
  let writeCount = 0;
  const faultyStorage: KeyValueStorage = {
    getItem(key) {
      storage.failsReads = failedReads.includes(readCount++);
      return storage.getItem(key);
    },
    multiSet(entries) {
      storage.failsWrites = failedWrites.includes(writeCount++);
      return storage.multiSet(entries);
    },
    multiRemove(keys) {
      storage.failsWrites = failedWrites.includes(writeCount++);
      return storage.multiRemove(keys);
    },
  };
  return {faultyStorage, values: storage.values};
}

function readModel(store: AppStore): Model {
  const {profiles, dataByProfileId} = store.getState();
  return Object.fromEntries(
    profiles.map(({id, name, grade}) => {
      const {stats, results} = dataByProfileId[id].progress;
      const attemptsByLessonId = Object.fromEntries(
        Object.values(results).map(result => [
          result!.lessonId,
          result!.attempts,
        ]),
      );
      return [id, {name, grade, xp: stats.xp, attemptsByLessonId}];
    }),
  );
}

async function launchUntilReady(storage: KeyValueStorage) {
  const store = await launchStore(storage);
  while (store.getState().loadStatus === 'failed') {
    await store.getState().loadStoredData();
  }
  // Opening the gate saves, so it happens once and each step is one save.
  openGate(store);
  return store;
}

/** Runs `step` on the store, and returns the model that must result. */
function applyStep(store: AppStore, model: Model, step: Step, name: string) {
  const profileIds = Object.keys(model);
  if (step.type === 'create') {
    const id = store.getState().createProfile(createDraft(name));
    return id ? {...model, [id]: {name, grade: 1, ...NO_PROGRESS}} : model;
  }
  if (!('profileIndex' in step) || profileIds.length === 0) {
    store.getState().handleAppStateChange(true);
    return model;
  }
  const id = profileIds[step.profileIndex % profileIds.length];
  const {[id]: profile, ...otherProfiles} = model;
  switch (step.type) {
    case 'finish': {
      store.getState().finishLesson(id, step.lessonId, [1, 0.5]);
      const attemptsByLessonId = {
        ...profile.attemptsByLessonId,
        [step.lessonId]: (profile.attemptsByLessonId[step.lessonId] ?? 0) + 1,
      };
      return {
        ...model,
        [id]: {...profile, xp: profile.xp + 15, attemptsByLessonId},
      };
    }
    case 'edit':
      store.getState().updateProfile(id, {name, grade: step.grade});
      return {...model, [id]: {...profile, name, grade: step.grade}};
    case 'reset':
      store.getState().resetProgress(id);
      return {...model, [id]: {...profile, ...NO_PROGRESS}};
    case 'delete':
      store.getState().deleteProfile(id);
      return otherProfiles;
  }
}

/** A profile whose deletion was not fully saved can come back without progress. */
function expectSavedModel(actual: Model, saved: Model, unsaved: Model) {
  expect(Object.keys(actual)).toEqual(Object.keys(saved));
  for (const [id, profile] of Object.entries(saved)) {
    const allowedProfiles =
      id in unsaved ? [profile] : [profile, {...profile, ...NO_PROGRESS}];
    expect(allowedProfiles).toContainEqual(actual[id]);
  }
}

async function runSequence(
  steps: Step[],
  failedReads: number[],
  failedWrites: number[],
) {
  const {faultyStorage, values} = createFaultyStorage(
    failedReads,
    failedWrites,
  );
  let store = await launchUntilReady(faultyStorage);
  let model = readModel(store);
  let savedModel = model;

  for (const [index, step] of [
    ...steps,
    {type: 'restart' as const},
  ].entries()) {
    if (step.type === 'restart') {
      store = await launchUntilReady(faultyStorage);
      expectSavedModel(readModel(store), savedModel, model);
      savedModel = model = readModel(store);
    } else {
      model = applyStep(store, model, step, `Copil ${index}`);
      await jest.advanceTimersByTimeAsync(0);
      expect(readModel(store)).toEqual(model);
      savedModel = store.getState().saveFailed ? savedModel : model;
    }
  }

  const orphanKeys = [...values.keys()].filter(
    key => key.includes(':') && !(key.split(':')[1] in model),
  );
  expect(orphanKeys).toEqual([]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('loses no saved data and mixes no profiles in 1,000 sequences with failing reads and writes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 5, maxLength: 25, size: 'max'}),
      fc.uniqueArray(fc.nat(80), {maxLength: 8}),
      fc.uniqueArray(fc.nat(25), {maxLength: 20, size: 'max'}),
      runSequence,
    ),
    {seed: 2027, numRuns: 1000},
  );
});
