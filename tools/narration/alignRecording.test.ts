import {alignRecording} from './alignRecording';
import {concatenateSamples} from './audio/samples';
import {createTone} from './audio/testSignals';
import {compileSpeech} from './compileSpeech';
import {splitPhrases} from './phrases';

const phrases = splitPhrases(compileSpeech('Da, bine.').spokenSegments);

test('shares the sounding time among the words by their letters', () => {
  const recording = concatenateSamples([
    createTone(200, 0.1, 500),
    createTone(400, 0.1),
  ]);
  expect(alignRecording(recording, phrases).spans).toEqual([
    {displayedIndex: 0, startMs: 5, endMs: 205},
    {displayedIndex: 1, startMs: 705, endMs: 1105},
  ]);
});

test('returns null for a silent recording', () => {
  expect(alignRecording(new Float32Array(8000), phrases)).toBeNull();
});
