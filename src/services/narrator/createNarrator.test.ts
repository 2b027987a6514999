import fc from 'fast-check';
import {
  createFakeAudio,
  type FakeAudioBehavior,
} from '../../../dev/fakes/createFakeAudio';
import type {NarrationLine} from '../../domain/content/narration';
import {createNarrator, type NarratorEvent} from './createNarrator';

const LINE: NarrationLine = {
  text: 'Spune 21: cat',
  spokenSegments: [
    {language: 'ro', text: 'Spune douăzeci și unu:', wordIndexes: [0, 1, 1, 1]},
    {language: 'en', text: 'cat', wordIndexes: [2]},
  ],
  wordTimings: [
    [0, 200],
    [200, 400],
    [800, 900],
  ],
};

function setUpNarrator(behavior: Partial<FakeAudioBehavior> = {}) {
  const audio = createFakeAudio(behavior);
  const narrator = createNarrator({
    ...audio.services,
    findLine: audioId => (audioId === 'unknown' ? undefined : LINE),
  });
  const events: NarratorEvent[] = [];
  const unsubscribe = narrator.subscribe(event => events.push(event));
  const getOutcomes = () =>
    events.filter(({type}) => type === 'ended' || type === 'failed');
  const getWordIndexes = () =>
    events.flatMap(event =>
      event.type === 'wordChanged' ? [event.wordIndex] : [],
    );
  return {audio, narrator, events, unsubscribe, getOutcomes, getWordIndexes};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a line with a clip', () => {
  it('plays the clip at the requested rate and does not use the engine', async () => {
    const {audio, narrator} = setUpNarrator();
    narrator.play('a', 1.2);
    await jest.runAllTimersAsync();
    expect(audio.playedClips).toEqual([{audioId: 'a', rate: 1.2}]);
    expect(audio.spokenSegments).toEqual([]);
  });

  it('reports each word, and null in each pause', async () => {
    const {narrator, getWordIndexes} = setUpNarrator();
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(getWordIndexes()).toEqual([0, 1, null, 2, null]);
  });

  it('scales the word timings by the rate', async () => {
    const {narrator, getWordIndexes} = setUpNarrator();
    narrator.play('a', 0.8);
    await jest.advanceTimersByTimeAsync(249);
    expect(getWordIndexes()).toEqual([0]);
    await jest.advanceTimersByTimeAsync(1);
    expect(getWordIndexes()).toEqual([0, 1]);
  });

  it('ends once at rate 0.8, after the slowed clip', async () => {
    const {narrator, getOutcomes} = setUpNarrator({clipDurationMs: 20000});
    narrator.play('a', 0.8);
    await jest.advanceTimersByTimeAsync(24999);
    expect(getOutcomes()).toEqual([]);
    await jest.runAllTimersAsync();
    expect(getOutcomes()).toEqual([{type: 'ended', audioId: 'a'}]);
  });

  it('ends once when the completion callback is lost', async () => {
    const {narrator, getOutcomes} = setUpNarrator({shouldLoseCompletion: true});
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(getOutcomes()).toEqual([{type: 'ended', audioId: 'a'}]);
  });

  it('leaves no timer after the end', async () => {
    const {narrator} = setUpNarrator();
    narrator.play('a', 1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('a line without a usable clip', () => {
  it('speaks the segments in order with the engine', async () => {
    const {audio, narrator, events} = setUpNarrator({shouldFailClip: true});
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(audio.spokenSegments.map(({segment}) => segment)).toEqual(
      LINE.spokenSegments,
    );
    expect(events[0]).toEqual({
      type: 'started',
      audioId: 'a',
      source: 'engine',
    });
  });

  it('maps the progress of the engine to displayed words', async () => {
    const {narrator, getWordIndexes} = setUpNarrator({shouldFailClip: true});
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(getWordIndexes()).toEqual([0, 1, 1, 1, null, 2, null]);
  });

  it('uses the engine after a load timeout and never plays the late clip', async () => {
    const {audio, narrator} = setUpNarrator({loadDelayMs: 2100});
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(audio.spokenSegments).toHaveLength(2);
    expect(audio.playedClips).toEqual([]);
  });

  it('ends once when the engine never reports completion', async () => {
    const {narrator, getOutcomes} = setUpNarrator({
      shouldFailClip: true,
      shouldLoseCompletion: true,
    });
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(getOutcomes()).toEqual([{type: 'ended', audioId: 'a'}]);
  });

  it('fails asynchronously when the engine fails too', async () => {
    const {narrator, events, getOutcomes} = setUpNarrator({
      shouldFailClip: true,
      shouldFailEngine: true,
    });
    narrator.play('a', 1);
    expect(events).toEqual([]);
    await jest.runAllTimersAsync();
    expect(getOutcomes()).toEqual([{type: 'failed', audioId: 'a'}]);
  });

  it('fails when no pack file has the line', async () => {
    const {narrator, events} = setUpNarrator({shouldFailClip: true});
    narrator.play('unknown', 1);
    await jest.runAllTimersAsync();
    expect(events).toEqual([{type: 'failed', audioId: 'unknown'}]);
  });
});

describe('cancellation', () => {
  it('plays only the last of three requests made during one load', async () => {
    const {audio, narrator} = setUpNarrator({loadDelayMs: 300});
    for (const audioId of ['a', 'b', 'c']) {
      narrator.play(audioId, 1);
      await jest.advanceTimersByTimeAsync(100);
    }
    await jest.runAllTimersAsync();
    expect(audio.playedClips).toEqual([{audioId: 'c', rate: 1}]);
  });

  it.each([false, true])(
    'stays silent after a stop during the load (shouldFailClip: %s)',
    async shouldFailClip => {
      const {audio, narrator, events} = setUpNarrator({
        loadDelayMs: 300,
        shouldFailClip,
      });
      narrator.play('a', 1);
      narrator.stop();
      await jest.runAllTimersAsync();
      expect([
        ...audio.playedClips,
        ...audio.spokenSegments,
        ...events,
      ]).toEqual([]);
    },
  );

  it('does not use the engine when a listener stops on started', async () => {
    const {audio, narrator} = setUpNarrator({shouldFailClip: true});
    narrator.subscribe(() => narrator.stop());
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(audio.spokenSegments).toEqual([]);
  });

  it('lets a listener play the next line on ended', async () => {
    const {narrator, getOutcomes} = setUpNarrator();
    narrator.subscribe(({type, audioId}) => {
      if (type === 'ended' && audioId === 'a') {
        narrator.play('b', 1);
      }
    });
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(getOutcomes().map(({audioId}) => audioId)).toEqual(['a', 'b']);
  });

  it('releases every player of 200 clips, half of them interrupted', async () => {
    const {audio, narrator} = setUpNarrator();
    for (let index = 0; index < 200; index += 1) {
      narrator.play(`line-${index}`, 1);
      await jest.advanceTimersByTimeAsync(index % 2 === 0 ? 300 : 1000);
    }
    expect(audio.playedClips).toHaveLength(200);
    expect(audio.getUnreleasedPlayerCount()).toBe(0);
  });

  it('sends no event to an unsubscribed listener', async () => {
    const {narrator, events, unsubscribe} = setUpNarrator();
    unsubscribe();
    narrator.play('a', 1);
    await jest.runAllTimersAsync();
    expect(events).toEqual([]);
  });
});

describe('random sequences of play, stop and late callbacks', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      action: fc.constantFrom('play', 'play', 'stop'),
      rate: fc.constantFrom(0.8, 1, 1.2),
      behavior: fc.record({
        shouldFailClip: fc.boolean(),
        shouldFailEngine: fc.boolean(),
        shouldLoseCompletion: fc.boolean(),
        loadDelayMs: fc.constantFrom(0, 50, 700, 2000, 2100, 9000),
      }),
      waitMs: fc.constantFrom(0, 30, 250, 1000, 2050, 30000),
    }),
    {minLength: 1, maxLength: 15},
  );
  type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value>
    ? Value
    : never;

  async function runSteps(steps: Steps) {
    const {audio, narrator, getOutcomes} = setUpNarrator();
    let currentAudioId: string | null = null;
    let maxVoiceCount = 0;
    const staleAudioIds: string[] = [];
    const checkAudioId = (audioId: string) => {
      if (audioId !== currentAudioId) {
        staleAudioIds.push(audioId);
      }
    };
    narrator.subscribe(({audioId}) => {
      checkAudioId(audioId);
      maxVoiceCount = Math.max(maxVoiceCount, audio.getActiveVoiceCount());
    });
    for (const [index, step] of steps.entries()) {
      audio.setBehavior(step.behavior);
      currentAudioId = step.action === 'play' ? `line-${index}` : null;
      if (currentAudioId) {
        narrator.play(currentAudioId, step.rate);
      } else {
        narrator.stop();
      }
      await jest.advanceTimersByTimeAsync(step.waitMs);
      audio.playedClips.splice(0).forEach(clip => checkAudioId(clip.audioId));
    }
    await jest.runAllTimersAsync();
    const lastOutcomes = getOutcomes().filter(
      ({audioId}) => audioId === currentAudioId,
    );
    return {audio, maxVoiceCount, staleAudioIds, lastOutcomes};
  }

  function assertProperty(checkSteps: (steps: Steps) => Promise<void>) {
    return fc.assert(fc.asyncProperty(stepsArbitrary, checkSteps), {
      seed: 20270111,
      numRuns: 100,
    });
  }

  it('never overlaps two lines', () =>
    assertProperty(async steps => {
      const {maxVoiceCount} = await runSteps(steps);
      expect(maxVoiceCount).toBeLessThanOrEqual(1);
    }));

  it('never starts or reports a cancelled line', () =>
    assertProperty(async steps => {
      const {staleAudioIds} = await runSteps(steps);
      expect(staleAudioIds).toEqual([]);
    }));

  it('releases every player', () =>
    assertProperty(async steps => {
      const {audio} = await runSteps(steps);
      expect(audio.getUnreleasedPlayerCount()).toBe(0);
    }));

  it('reports exactly one outcome for a line that is not cancelled', () =>
    assertProperty(async steps => {
      const {lastOutcomes} = await runSteps(steps);
      expect(lastOutcomes).toHaveLength(
        steps.at(-1)?.action === 'play' ? 1 : 0,
      );
    }));
});
