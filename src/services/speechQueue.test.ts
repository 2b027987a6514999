import fc from 'fast-check';
import {createFakeAudio} from '../../dev/fakes/createFakeAudio';
import {createNarrator} from './narrator/createNarrator';
import {createSpeechQueue} from './speechQueue';
import {createSpeechStore} from './speechState';

beforeEach(() => jest.useFakeTimers());

function createQueue(behavior = {}) {
  const audio = createFakeAudio(behavior);
  const speechStore = createSpeechStore();
  const queue = createSpeechQueue(
    createNarrator({...audio.services, findLine: () => undefined}),
    speechStore,
  );
  function playLines(...audioIds) {
    const onFinished = jest.fn();
    const lines = audioIds.map(audioId => ({audioId, text: audioId}));
    return {
      onFinished,
      cancel: queue.playLines({
        lines,
        rate: 1,
        onLineStarted: () => {},
        onFinished,
      }),
    };
  }
  return {
    audio,
    speechStore,
    queue,
    playLines,
    getPlayedIds: () => audio.playedClips.map(clip => clip.audioId),
  };
}

test('lines play one after another', async () => {
  const {playLines, getPlayedIds} = createQueue();
  playLines('first', 'second');
  await jest.runAllTimersAsync();
  expect(getPlayedIds()).toEqual(['first', 'second']);
});

test('cancelling a replaced request leaves the new one playing', async () => {
  const {playLines, getPlayedIds} = createQueue();
  const {cancel} = playLines('replaced');
  playLines('current');
  cancel();
  await jest.runAllTimersAsync();
  expect(getPlayedIds()).toEqual(['current']);
});

test('a line without a voice is highlighted, and the next line follows', async () => {
  const {playLines, speechStore} = createQueue({shouldFailClip: true});
  playLines('first', 'second');
  await jest.advanceTimersByTimeAsync(1500);
  expect(speechStore.getState()).toMatchObject({
    audioId: 'second',
    isVoiceless: true,
  });
});

test('a request made while suspended is never played', async () => {
  const {queue, playLines, getPlayedIds} = createQueue();
  queue.setSuspended(true);
  playLines('line');
  queue.setSuspended(false);
  await jest.runAllTimersAsync();
  expect(getPlayedIds()).toEqual([]);
});

test('no sequence of play, stop, background and late loads overlaps lines, starts a cancelled line or leaks a player', async () => {
  const step = fc.record({
    action: fc.constantFrom('play', 'play', 'stop', 'background', 'foreground'),
    loadDelayMs: fc.constantFrom(0, 200, 2500),
    shouldLoseCompletion: fc.boolean(),
    waitMs: fc.integer({min: 0, max: 1500}),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 20}), async steps => {
      const {audio, queue, playLines} = createQueue();
      const requests = [];
      let isInBackground = false;
      let audibleId = null;
      for (const [index, {action, waitMs, ...behavior}] of steps.entries()) {
        audio.setBehavior(behavior);
        if (action === 'play') {
          audibleId = isInBackground ? null : `line-${index}`;
          requests.push(playLines(`line-${index}`, `line-${index}`));
        } else if (action === 'stop') {
          audibleId = null;
          requests.at(-1)?.cancel();
        } else {
          isInBackground = action === 'background';
          audibleId = isInBackground ? null : audibleId;
          queue.setSuspended(isInBackground);
        }
        await jest.advanceTimersByTimeAsync(waitMs);
        expect(audio.getActiveVoiceCount()).toBeLessThanOrEqual(1);
        expect(
          audio.playedClips
            .splice(0)
            .filter(clip => clip.audioId !== audibleId),
        ).toEqual([]);
      }
      await jest.runAllTimersAsync();
      expect(audio.getUnreleasedPlayerCount()).toBe(0);
      requests.forEach(({onFinished}) =>
        expect(onFinished).toHaveBeenCalledTimes(1),
      );
    }),
    {seed: 3, numRuns: 200},
  );
});
