import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {
  createDraft,
  getProgress,
  launchStore,
  openGate,
} from '../../test/support/storeHelpers';
import {createEmptyProgress} from '../domain/progress';
import {getActiveProfile, getInitialRouteName} from './selectors';

const ana = {
  id: 'ana',
  name: 'Ana',
  stats: {xp: 50, streakCount: 2, bestStreak: 4, lastActiveDate: '2027-03-09'},
  results: {first: {bestStars: 2}},
};
const matei = {id: 'matei', name: 'Matei'};
const createStorage = (seeds = [ana, matei]) =>
  createMemoryStorage(createStorageEntries(seeds, {lastProfileId: 'ana'}));
const question = {leftFactor: 6, rightFactor: 7};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('launch', () => {
  it.each([
    ['Welcome without a profiles key', createMemoryStorage(), 'Welcome'],
    ['the picker for an empty list', createStorage([]), 'ProfilePicker'],
    ['Home for one profile', createStorage([ana]), 'Home'],
    ['the picker for several profiles', createStorage(), 'ProfilePicker'],
  ])('opens %s', async (_title, storage, expectedRouteName) => {
    const store = await launchStore(storage);
    expect(getInitialRouteName(store.getState())).toBe(expectedRouteName);
  });

  it('activates the only profile when lastProfileId names a deleted one', async () => {
    const store = await launchStore(createStorage([matei]));
    expect(getActiveProfile(store.getState())?.name).toBe('Matei');
  });

  it('writes nothing on a first launch', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    await store.getState().saveStoredData();
    expect(storage.values.size).toBe(0);
  });
});

describe('profiles', () => {
  it('creates only the first profile of a first launch without the gate', async () => {
    const store = await launchStore(createMemoryStorage());
    store.getState().createProfile(createDraft('Ana'));
    store.getState().createProfile(createDraft('Matei'));
    expect(store.getState().profiles).toMatchObject([{name: 'Ana'}]);
  });

  it('needs the gate for a profile after all were deleted', async () => {
    const store = await launchStore(createStorage([]));
    expect(store.getState().createProfile(createDraft('Ana'))).toBeNull();
  });

  it('stores a name trimmed, with inner spaces collapsed', async () => {
    const store = await launchStore(createMemoryStorage());
    store.getState().createProfile(createDraft('  Ana   Maria '));
    expect(store.getState().profiles[0].name).toBe('Ana Maria');
  });

  it('rejects a ninth profile', async () => {
    const store = await launchStore(createMemoryStorage());
    [...'ABCDEFGHI'].forEach(name =>
      openGate(store).createProfile(createDraft(name)),
    );
    expect(store.getState().profiles).toHaveLength(8);
  });

  it('rejects renaming to the name of another profile', async () => {
    const store = await launchStore(createStorage());
    openGate(store).updateProfile('matei', {name: ' ana '});
    expect(store.getState().profiles[1].name).toBe('Matei');
  });

  it('keeps the results when the grade changes', async () => {
    const store = await launchStore(createStorage());
    openGate(store).updateProfile('ana', {grade: 4});
    expect(getProgress(store, 'ana').results.first?.bestStars).toBe(2);
  });

  it('resets results, XP and both streak counts', async () => {
    const storage = createStorage();
    const store = await launchStore(storage);
    openGate(store).resetProgress('ana');
    await store.getState().saveStoredData();
    expect(getProgress(await launchStore(storage), 'ana')).toEqual(
      createEmptyProgress('ana'),
    );
  });

  it('leaves no trace of a deleted profile, backups included', async () => {
    const storage = createStorage();
    storage.values.set('results:ana', '{"ana');
    const store = await launchStore(storage);
    openGate(store).deleteProfile('ana');
    await store.getState().saveStoredData();
    expect([...storage.values].join()).not.toMatch(/\bana\b/i);
  });
});

describe('gate', () => {
  it('blocks every adult action while closed', async () => {
    const store = await launchStore(createStorage());
    const initialState = store.getState();
    initialState.createProfile(createDraft('Ilinca'));
    initialState.updateProfile('ana', {allGrades: true});
    initialState.resetProgress('ana');
    initialState.deleteProfile('ana');
    initialState.updateSettings({sfxOn: false});
    initialState.dismissDamageNotice();
    expect(store.getState()).toBe(initialState);
  });

  it('closes when the app goes to the background', async () => {
    const store = await launchStore(createStorage());
    openGate(store).handleAppStateChange(false);
    expect(store.getState().isGateOpen).toBe(false);
  });

  it('closes when a child is selected', async () => {
    const store = await launchStore(createStorage());
    openGate(store).selectProfile('matei');
    expect(store.getState().isGateOpen).toBe(false);
  });

  it('counts wrong answers across restarts and then refuses a correct one', async () => {
    const storage = createStorage();
    for (const wrongAnswer of [1, 2, 3]) {
      const store = await launchStore(storage);
      store.getState().answerGateQuestion(question, wrongAnswer);
      await store.getState().saveStoredData();
    }
    expect(openGate(await launchStore(storage)).isGateOpen).toBe(false);
  });

  it('forgets wrong answers after a correct one', async () => {
    const store = await launchStore(createStorage());
    store.getState().answerGateQuestion(question, 1);
    expect(openGate(store).gateAttempts.wrongAnswerCount).toBe(0);
  });
});
