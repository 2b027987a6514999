// These tests run the JavaScript of react-native-tts over a mock of its native module.
import type {SpokenSegment} from '../domain/content/narration';

const SEGMENT: SpokenSegment = {
  language: 'ro',
  text: 'Bună ziua',
  wordIndexes: [0, 1],
};

const VOICES = [
  {
    id: 'com.apple.speech.synthesis.voice.Bells',
    language: 'en-US',
    quality: 300,
  },
  {id: 'english', language: 'en-GB', quality: 300},
  {id: 'romanian-basic', language: 'ro-RO', quality: 300},
  {id: 'romanian-enhanced', language: 'ro-RO', quality: 500},
];

function setUpEngine(platform: 'android' | 'ios') {
  jest.resetModules();
  const utteranceId = platform === 'android' ? '-1742' : 1742;
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitStatus: jest.fn().mockResolvedValue('success'),
    voices: jest.fn().mockResolvedValue(VOICES),
    setDefaultVoice: jest.fn().mockResolvedValue('success'),
    setDefaultRate: jest.fn().mockResolvedValue('success'),
    speak: jest.fn().mockResolvedValue(utteranceId),
    stop: jest.fn().mockResolvedValue(true),
  };
  const {DeviceEventEmitter, NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  NativeModules.TextToSpeech = nativeModule;
  const {
    createSpeechEngine,
  }: typeof import('./createSpeechEngine') = require('./createSpeechEngine');
  const engine = createSpeechEngine();
  const onProgress = jest.fn();
  const onResolved = jest.fn();
  const onRejected = jest.fn();
  return {
    engine,
    nativeModule,
    onProgress,
    onResolved,
    onRejected,
    getListenerCount: (eventName: string) =>
      DeviceEventEmitter.listenerCount(eventName),
    async startSpeech(segment = SEGMENT, rate: 0.8 | 1 | 1.2 = 1) {
      engine.speak(segment, rate, onProgress).then(onResolved, onRejected);
      await jest.runAllTimersAsync();
    },
    async emitEvent(eventName: string, fields = {}) {
      DeviceEventEmitter.emit(eventName, {utteranceId, ...fields});
      await jest.runAllTimersAsync();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  {platform: 'android', progressFields: {start: 5, end: 9}},
  {platform: 'ios', progressFields: {location: 5, length: 4}},
] as const)('on $platform', ({platform, progressFields}) => {
  it('speaks Romanian with the best Romanian voice', async () => {
    const {startSpeech, nativeModule} = setUpEngine(platform);
    await startSpeech();
    expect(nativeModule.setDefaultVoice).toHaveBeenCalledWith(
      'romanian-enhanced',
    );
    expect(nativeModule.speak).toHaveBeenCalledWith('Bună ziua', {});
  });

  it('speaks English with a natural English voice', async () => {
    const {startSpeech, nativeModule} = setUpEngine(platform);
    await startSpeech({language: 'en', text: 'cat', wordIndexes: [0]});
    expect(nativeModule.setDefaultVoice).toHaveBeenCalledWith('english');
  });

  it.each([
    [0.8, 0.4],
    [1, 0.5],
    [1.2, 0.55],
  ] as const)('passes rate %s as %s', async (rate, expectedRate) => {
    const {startSpeech, nativeModule} = setUpEngine(platform);
    await startSpeech(SEGMENT, rate);
    expect(nativeModule.setDefaultRate).toHaveBeenCalledWith(
      expectedRate,
      false,
    );
  });

  it('reports the character offset of each word', async () => {
    const {startSpeech, emitEvent, onProgress} = setUpEngine(platform);
    await startSpeech();
    await emitEvent('tts-progress', progressFields);
    expect(onProgress.mock.calls).toEqual([[5]]);
  });

  it('resolves on tts-finish and unsubscribes', async () => {
    const {startSpeech, emitEvent, onResolved, getListenerCount} =
      setUpEngine(platform);
    await startSpeech();
    await emitEvent('tts-finish');
    expect(onResolved).toHaveBeenCalled();
    expect(getListenerCount('tts-progress')).toBe(0);
  });

  it('ignores tts-cancel and the end of another utterance', async () => {
    const {startSpeech, emitEvent, onResolved} = setUpEngine(platform);
    await startSpeech();
    await emitEvent('tts-cancel');
    await emitEvent('tts-finish', {utteranceId: 7});
    expect(onResolved).not.toHaveBeenCalled();
  });

  it('does not speak after a stop during voice selection', async () => {
    const {engine, startSpeech, nativeModule} = setUpEngine(platform);
    const speech = startSpeech();
    engine.stop();
    await speech;
    expect(nativeModule.speak).not.toHaveBeenCalled();
  });

  it('reports no progress after a stop', async () => {
    const {engine, startSpeech, emitEvent, onProgress} = setUpEngine(platform);
    await startSpeech();
    engine.stop();
    await emitEvent('tts-progress', progressFields);
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('rejects when the phone lists no voice', async () => {
    const {startSpeech, nativeModule, onRejected} = setUpEngine(platform);
    nativeModule.voices.mockResolvedValue([]);
    await startSpeech();
    expect(onRejected).toHaveBeenCalledWith(
      new Error('No offline voice is installed for language "ro"'),
    );
  });
});

describe('on android only', () => {
  it.each(['networkConnectionRequired', 'notInstalled'])(
    'never uses a voice with %s',
    async flag => {
      const {startSpeech, nativeModule, onRejected} = setUpEngine('android');
      nativeModule.voices.mockResolvedValue([
        {id: 'remote', language: 'ro-RO', quality: 500, [flag]: true},
      ]);
      await startSpeech();
      expect(nativeModule.speak).not.toHaveBeenCalled();
      expect(onRejected).toHaveBeenCalled();
    },
  );

  it('rejects when the phone has no engine', async () => {
    const {startSpeech, nativeModule, onRejected} = setUpEngine('android');
    nativeModule.getInitStatus.mockRejectedValue({code: 'no_engine'});
    nativeModule.stop.mockRejectedValue({code: 'no_engine'});
    await startSpeech();
    expect(onRejected).toHaveBeenCalledWith({code: 'no_engine'});
  });

  it('rejects when the engine never starts', async () => {
    const {startSpeech, nativeModule, onRejected} = setUpEngine('android');
    nativeModule.getInitStatus.mockReturnValue(new Promise(() => {}));
    await startSpeech();
    expect(onRejected).toHaveBeenCalledWith(
      new Error('The speech engine did not start within 3000 ms'),
    );
  });

  it('rejects on tts-error', async () => {
    const {startSpeech, emitEvent, onRejected} = setUpEngine('android');
    await startSpeech();
    await emitEvent('tts-error');
    expect(onRejected).toHaveBeenCalled();
  });
});

describe('on ios only', () => {
  it('does not subscribe to the unsupported tts-error event', async () => {
    const {startSpeech, getListenerCount} = setUpEngine('ios');
    await startSpeech();
    expect([
      getListenerCount('tts-finish'),
      getListenerCount('tts-error'),
    ]).toEqual([1, 0]);
  });

  it('passes an explicit boolean to stop', () => {
    const {engine, nativeModule} = setUpEngine('ios');
    engine.stop();
    expect(nativeModule.stop).toHaveBeenCalledWith(false);
  });
});
