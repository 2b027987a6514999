import {createStorage} from './createStorage';

const mockDatabase = {
  getItem: jest.fn(),
  setMany: jest.fn(),
  removeMany: jest.fn(),
};

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

beforeEach(() => jest.resetAllMocks());

it('reads a value by key', async () => {
  mockDatabase.getItem.mockImplementation(async key => `value of ${key}`);
  await expect(createStorage().getItem('profiles')).resolves.toBe(
    'value of profiles',
  );
});

it('writes a batch in one transaction', async () => {
  await createStorage().multiSet([
    ['stats:1', 'a'],
    ['results:1', 'b'],
  ]);
  expect(mockDatabase.setMany.mock.calls).toEqual([
    [{'stats:1': 'a', 'results:1': 'b'}],
  ]);
});

it('removes a batch in one transaction', async () => {
  await createStorage().multiRemove(['stats:1', 'results:1']);
  expect(mockDatabase.removeMany.mock.calls).toEqual([
    [['stats:1', 'results:1']],
  ]);
});

it('rejects when the write fails', async () => {
  mockDatabase.setMany.mockRejectedValue(new Error('SQLITE_FULL'));
  await expect(createStorage().multiSet([['key', 'a']])).rejects.toThrow(
    'SQLITE_FULL',
  );
});
