// These tests run the JavaScript of react-native-sound over a mock of its native module.

const CLIP_DURATION_MS = 2000;

type Callback = (...values: unknown[]) => void;

function createNativeSoundMock(platform: 'android' | 'ios') {
  const players = new Map<
    number,
    {uri: string; speed: number; isPlaying: boolean}
  >();
  const state = {
    isCorrupt: false,
    shouldLoseCompletion: false,
    volume: 0.5 as unknown,
  };
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setCategory: jest.fn(),
    getDirectories: () => ({}),
    getSystemVolume: (callback: Callback) => callback(state.volume),
    prepare(uri: string, key: number, _options: object, callback: Callback) {
      setTimeout(() => {
        if (state.isCorrupt) {
          callback({code: -1}, null);
        } else {
          players.set(key, {uri, speed: 1, isPlaying: false});
          callback(null, {duration: CLIP_DURATION_MS / 1000});
        }
      });
    },
    play(key: number, callback: Callback) {
      const player = players.get(key)!;
      // Android drops the callback of a player that is already playing.
      if (!player.isPlaying && !state.shouldLoseCompletion) {
        setTimeout(() => players.has(key) && callback(true), CLIP_DURATION_MS);
      }
      player.isPlaying = true;
    },
    setSpeed(key: number, speed: number) {
      const player = players.get(key)!;
      player.speed = speed;
      player.isPlaying ||= platform === 'android';
    },
    release: (key: number) => players.delete(key),
  };
  return {nativeModule, players, state};
}

function setUpServices(platform: 'android' | 'ios') {
  jest.resetModules();
  const mock = createNativeSoundMock(platform);
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  NativeModules.RNSound = mock.nativeModule;
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    MainBundlePath: '/My Apps/Cubulici.app',
    existsAssets: async (path: string) => path === 'audio/ab/ab12.mp3',
    exists: async (path: string) =>
      path === '/My Apps/Cubulici.app/audio/ab/ab12.mp3',
  }));
  const {
    createSoundServices,
  }: typeof import('./createSoundServices') = require('./createSoundServices');
  return {...mock, ...createSoundServices()};
}

async function settlePromise<Value>(promise: Promise<Value>) {
  await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(1)]);
  return promise;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  {platform: 'android', audioUri: 'asset:/audio', expectedCategoryCalls: []},
  {
    platform: 'ios',
    audioUri: 'file:///My%20Apps/Cubulici.app/audio',
    expectedCategoryCalls: [['Playback', false]],
  },
] as const)('on $platform', ({platform, audioUri, expectedCategoryCalls}) => {
  it('sets the audio category on iOS only', () => {
    const {nativeModule} = setUpServices(platform);
    expect(nativeModule.setCategory.mock.calls).toEqual(expectedCategoryCalls);
  });

  it('plays a bundled clip at the requested rate', async () => {
    const {clipPlayer, players} = setUpServices(platform);
    const clip = await settlePromise(clipPlayer.loadClip('ab12'));
    clip.play(1.2, jest.fn());
    expect([...players.values()]).toEqual([
      {uri: `${audioUri}/ab/ab12.mp3`, speed: 1.2, isPlaying: true},
    ]);
  });

  it('reports the duration in milliseconds', async () => {
    const {clipPlayer} = setUpServices(platform);
    const clip = await settlePromise(clipPlayer.loadClip('ab12'));
    expect(clip.durationMs).toBe(CLIP_DURATION_MS);
  });

  it('reports the end of a clip at rate 0.8', async () => {
    const {clipPlayer} = setUpServices(platform);
    const onEnded = jest.fn();
    const clip = await settlePromise(clipPlayer.loadClip('ab12'));
    clip.play(0.8, onEnded);
    await jest.runAllTimersAsync();
    expect(onEnded).toHaveBeenCalledTimes(1);
  });

  it('frees the native player on release', async () => {
    const {clipPlayer, players} = setUpServices(platform);
    const clip = await settlePromise(clipPlayer.loadClip('ab12'));
    clip.release();
    expect(players.size).toBe(0);
  });

  it('rejects a missing clip', async () => {
    const {clipPlayer} = setUpServices(platform);
    await expect(clipPlayer.loadClip('cd34')).rejects.toThrow(
      'audio/cd/cd34.mp3',
    );
  });

  it('rejects an unreadable clip', async () => {
    const {clipPlayer, state} = setUpServices(platform);
    state.isCorrupt = true;
    await expect(settlePromise(clipPlayer.loadClip('ab12'))).rejects.toThrow(
      'Cannot load',
    );
  });

  it('plays an effect over a clip', async () => {
    const {clipPlayer, soundEffectPlayer, players} = setUpServices(platform);
    (await settlePromise(clipPlayer.loadClip('ab12'))).play(1, jest.fn());
    soundEffectPlayer.playEffect('star');
    await jest.advanceTimersByTimeAsync(1);
    expect([...players.values()]).toMatchObject([
      {uri: `${audioUri}/ab/ab12.mp3`, isPlaying: true},
      {uri: `${audioUri}/effects/star.mp3`, isPlaying: true},
    ]);
  });

  it.each([false, true])(
    'releases an effect (shouldLoseCompletion: %s)',
    async shouldLoseCompletion => {
      const {soundEffectPlayer, players, state} = setUpServices(platform);
      state.shouldLoseCompletion = shouldLoseCompletion;
      soundEffectPlayer.playEffect('tap');
      await jest.runAllTimersAsync();
      expect(players.size).toBe(0);
    },
  );

  it('reads the volume without keeping a player', async () => {
    const {volumeSource, players} = setUpServices(platform);
    await expect(settlePromise(volumeSource.getVolume())).resolves.toBe(0.5);
    expect(players.size).toBe(0);
  });
});

it('rejects the error object that Android returns as a volume', async () => {
  const {volumeSource, state} = setUpServices('android');
  state.volume = {code: -1};
  await expect(settlePromise(volumeSource.getVolume())).rejects.toThrow(
    'getSystemVolume',
  );
});
