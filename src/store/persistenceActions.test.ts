import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import version1Values from '../../test/fixtures/storage/version-1.json';
import {
  getProgress,
  launchStore,
  openGate,
} from '../../test/support/storeHelpers';
import {EMPTY_ASSISTANT_HISTORY} from '../domain/assistantHistory';
import type {AppStore} from './appState';
import {READ_TIMEOUT_MS, WRITE_TIMEOUT_MS} from './persistenceActions';

const createStorage = () =>
  createMemoryStorage(
    createStorageEntries([
      {id: 'ana', name: 'Ana', stats: {xp: 50}, results: {removed: {}}},
      {id: 'matei', name: 'Matei', stats: {xp: 70}, results: {first: {}}},
    ]),
  );
const finishLesson = (store: AppStore, profileId = 'ana') =>
  store.getState().finishLesson(profileId, 'first', [1, 1, 1, 1, 1]);
const flushWrites = () => jest.advanceTimersByTimeAsync(0);

/** Changes the value of every key of Ana and of the device. */
async function changeEveryValue(store: AppStore) {
  const state = openGate(store);
  state.updateProfile('ana', {grade: 2});
  state.updateSettings({sfxOn: false});
  state.dismissDamageNotice();
  state.updateAssistantHistory('ana', {...EMPTY_ASSISTANT_HISTORY});
  await finishLesson(store);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('writing', () => {
  it('writes stats and results in one batch before finishLesson resolves', async () => {
    const storage = createStorage();
    const multiSet = jest.spyOn(storage, 'multiSet');
    await finishLesson(await launchStore(storage));
    expect(
      multiSet.mock.calls.map(([entries]) => entries.map(([key]) => key)),
    ).toEqual([['stats:ana', 'results:ana']]);
  });

  it('keeps the result of a lesson that no longer exists', async () => {
    const storage = createStorage();
    await finishLesson(await launchStore(storage));
    const {results} = getProgress(await launchStore(storage), 'ana');
    expect(Object.keys(results)).toEqual(['removed', 'first']);
  });

  it('does not start a write before the previous one settles', async () => {
    const storage = createStorage();
    const store = await launchStore(storage);
    const multiSet = jest
      .spyOn(storage, 'multiSet')
      .mockReturnValue(new Promise(() => {}));
    finishLesson(store);
    finishLesson(store, 'matei');
    await flushWrites();
    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('resolves finishLesson and sets saveFailed when a write hangs', async () => {
    const storage = createStorage();
    const store = await launchStore(storage);
    jest.spyOn(storage, 'multiSet').mockReturnValue(new Promise(() => {}));
    const outcome = finishLesson(store);
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);
    await expect(outcome).resolves.toMatchObject({starCount: 3});
    expect(store.getState().saveFailed).toBe(true);
  });
});

describe('a failed write', () => {
  async function failLessonWrite() {
    const storage = createStorage();
    const store = await launchStore(storage);
    storage.failsWrites = true;
    await finishLesson(store);
    storage.failsWrites = false;
    return {storage, store};
  }

  it('keeps the new state in memory and sets saveFailed', async () => {
    const {store} = await failLessonWrite();
    expect(getProgress(store, 'ana').stats.xp).toBe(100);
    expect(store.getState().saveFailed).toBe(true);
  });

  it('is retried with the next write', async () => {
    const {storage, store} = await failLessonWrite();
    await finishLesson(store, 'matei');
    expect(getProgress(await launchStore(storage), 'ana').stats.xp).toBe(100);
  });

  it('is retried on return to the foreground', async () => {
    const {storage, store} = await failLessonWrite();
    store.getState().handleAppStateChange(true);
    await flushWrites();
    expect(getProgress(await launchStore(storage), 'ana').stats.xp).toBe(100);
    expect(store.getState().saveFailed).toBe(false);
  });

  it('is not discarded by a second load', async () => {
    const {store} = await failLessonWrite();
    await store.getState().loadStoredData();
    expect(getProgress(store, 'ana').stats.xp).toBe(100);
  });
});

describe('a failed read', () => {
  it('sets loadStatus to failed until a retry succeeds', async () => {
    const storage = createStorage();
    storage.failsReads = true;
    const store = await launchStore(storage);
    expect(store.getState().loadStatus).toBe('failed');

    storage.failsReads = false;
    await store.getState().loadStoredData();
    expect(store.getState().profiles).toHaveLength(2);
  });

  it('includes a read that hangs', async () => {
    const storage = createStorage();
    jest.spyOn(storage, 'getItem').mockReturnValue(new Promise(() => {}));
    const launch = launchStore(storage);
    await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);
    expect((await launch).getState().loadStatus).toBe('failed');
  });

  it('prevents every write', async () => {
    const storage = createStorage();
    storage.failsReads = true;
    const store = await launchStore(storage);
    store.getState().selectProfile('ana');
    await flushWrites();
    expect(storage.values).toEqual(createStorage().values);
  });
});

const testedKeys = [...createStorage().values.keys()].filter(
  key => !key.endsWith(':matei'),
);
const damagedTexts = [
  ['a truncated', '{"formatVersion":1,"data":[{"id":"a'],
  ['an empty', ''],
  ['a null', 'null'],
  ['an unversioned', '[]'],
  ['a wrong-shaped', '{"formatVersion":1,"data":[7]}'],
];
const NEWER_TEXT = '{"formatVersion":2,"payload":"unknown"}';

async function launchWithText(key: string, text: string) {
  const storage = createStorage();
  storage.values.set(key, text);
  return {storage, store: await launchStore(storage)};
}

describe.each(testedKeys)('under %s', key => {
  describe.each(damagedTexts)('%s value', (_title, text) => {
    it('is kept under a backup key', async () => {
      const {storage, store} = await launchWithText(key, text);
      await changeEveryValue(store);
      expect(storage.values.get(`backup:0:${key}`)).toBe(text);
    });

    it('does not affect another profile', async () => {
      const {store} = await launchWithText(key, text);
      expect(getProgress(store, 'matei').stats.xp).toBe(70);
    });

    it('is still reported after a restart', async () => {
      const {storage} = await launchWithText(key, text);
      expect((await launchStore(storage)).getState().damagedKeys).toEqual([
        key,
      ]);
    });
  });
});

describe('a damaged value', () => {
  it('does not replace the backup of an earlier one', async () => {
    const {storage} = await launchWithText('stats:ana', 'first');
    storage.values.set('stats:ana', 'second');
    await launchStore(storage);
    expect(storage.values.get('backup:0:stats:ana')).toBe('first');
    expect(storage.values.get('backup:1:stats:ana')).toBe('second');
  });

  it('is not reported again after the notice is dismissed', async () => {
    const {storage, store} = await launchWithText('stats:ana', '{');
    openGate(store).dismissDamageNotice();
    await flushWrites();
    expect((await launchStore(storage)).getState().damagedKeys).toEqual([]);
  });

  it('in both profile lists is not taken for a first launch', async () => {
    const store = await launchStore(
      createMemoryStorage([
        ['profiles', '{'],
        ['profilesCopy', '{'],
      ]),
    );
    expect(store.getState().isFirstLaunch).toBe(false);
  });
});

describe('a value of a newer format version', () => {
  it.each(testedKeys.filter(key => key !== 'profiles'))(
    'under %s is never overwritten',
    async key => {
      const {storage, store} = await launchWithText(key, NEWER_TEXT);
      await changeEveryValue(store);
      expect(storage.values.get(key)).toBe(NEWER_TEXT);
    },
  );

  it('under profiles stops the launch and every write', async () => {
    const {storage, store} = await launchWithText('profiles', NEWER_TEXT);
    openGate(store).updateSettings({sfxOn: false});
    await flushWrites();
    expect(store.getState().loadStatus).toBe('newerVersion');
    expect(storage.values).toEqual(
      createStorage().values.set('profiles', NEWER_TEXT),
    );
  });

  it('under results keeps the stats of that profile unwritten too', async () => {
    const {storage, store} = await launchWithText('results:ana', NEWER_TEXT);
    await finishLesson(store);
    expect(getProgress(await launchStore(storage), 'ana').stats.xp).toBe(50);
  });

  it('does not stop the progress of another profile from being saved', async () => {
    const {storage, store} = await launchWithText('results:ana', NEWER_TEXT);
    await finishLesson(store, 'matei');
    expect(getProgress(await launchStore(storage), 'matei').stats.xp).toBe(120);
  });
});

it('opens the committed fixture of format version 1', async () => {
  const store = await launchStore(
    createMemoryStorage(
      Object.entries(version1Values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
  const {profiles, dataByProfileId} = store.getState();

  expect(store.getState()).toMatchObject({
    profiles: [
      {name: 'Ana', grade: 1, avatarColor: 'pink', religionHidden: true},
      {name: 'Ștefan', grade: 4, narratorOn: false, allGrades: true},
    ],
    settings: {narratorRate: 0.8, sfxOn: false, lastProfileId: profiles[0].id},
    gateAttempts: {wrongAnswerCount: 1},
    damagedKeys: [],
    readOnlyKeys: [],
  });
  expect(dataByProfileId[profiles[0].id]).toMatchObject({
    progress: {
      stats: {xp: 165, streakCount: 2, bestStreak: 5},
      results: {'first-lesson': {bestStars: 3, lastScore: 75, attempts: 2}},
    },
    assistantHistory: {introducedGrades: [1], demonstratedTypes: ['choice']},
  });
});
