import {normalizeLoudness} from './audio/loudness';
import {createTone} from './audio/testSignals';
import {listClipDefects, measureClip} from './measureClip';

function listDefects(samples) {
  return listClipDefects(measureClip(samples));
}

test('accepts a leveled clip', () => {
  expect(listDefects(normalizeLoudness(createTone(1000, 1)))).toEqual([]);
});

test('reports a quiet clip', () => {
  expect(listDefects(createTone(1000, 0.01))).toEqual([
    expect.stringContaining('loudness'),
  ]);
});

test('reports clipping', () => {
  expect(listDefects(createTone(1000, 1.2))).toContain('peak of 1.6 dBFS');
});

test('reports a late start', () => {
  expect(listDefects(normalizeLoudness(createTone(1000, 1, 100)))).toEqual([
    'leading silence of 100 ms',
  ]);
});
