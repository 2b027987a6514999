import {assembleSpeech} from './assembleSpeech';
import {convertMsToSamples, measurePeak} from './audio/samples';
import {createTone} from './audio/testSignals';
import {compileSpeech} from './compileSpeech';
import {measureClip} from './measureClip';
import {splitPhrases} from './phrases';

/** Each phrase is one word: a tone of 300 ms between two silences of 200 ms. */
function assembleSource(source) {
  const phrases = splitPhrases(compileSpeech(source).spokenSegments);
  const entries = phrases
    .filter(phrase => phrase.kind !== 'blank')
    .map(phrase => [
      phrase,
      {
        samples: createTone(300, phrase.kind === 'en' ? 5000 : 0.1, 200),
        spans: [{startMs: 200, endMs: 500}],
      },
    ]);
  return assembleSpeech(phrases, new Map(entries));
}

function measureSpanPeak(samples, {startMs, endMs}) {
  return measurePeak(
    samples.subarray(convertMsToSamples(startMs), convertMsToSamples(endMs)),
  );
}

test('trims the silence at both ends', () => {
  expect(measureClip(assembleSource('Da.').samples)).toMatchObject({
    durationMs: 310,
    leadingSilenceMs: 5,
  });
});

test('moves the spans with the trimmed and joined audio', () => {
  expect(assembleSource('Da, bine.').spans).toEqual([
    {displayedIndex: 0, startMs: 5, endMs: 305},
    {displayedIndex: 1, startMs: 485, endMs: 785},
  ]);
});

test('gives both voices the same level', () => {
  const {samples, spans} = assembleSource('Spune <en:cat>.');
  expect(measureSpanPeak(samples, spans[1])).toBeCloseTo(
    measureSpanPeak(samples, spans[0]),
    2,
  );
});

test('pauses for more than half a second at a blank', () => {
  const {spans} = assembleSource('Ana ___ mere.');
  expect(spans[1].startMs - spans[0].endMs).toBeGreaterThan(500);
});

test('does not start with silence for a leading blank', () => {
  expect(
    measureClip(assembleSource('___ mere.').samples).leadingSilenceMs,
  ).toBe(5);
});

test('gives a line without a spoken word a brief silence', () => {
  expect(measureClip(assembleSource('___').samples)).toMatchObject({
    durationMs: 80,
    peakDbfs: -Infinity,
  });
});
