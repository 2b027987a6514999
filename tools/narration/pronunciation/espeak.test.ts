import {convertPhonemesToRespelling} from './espeak';

test.each([
  ["a l b 'a S t @- * i", "al-'baș-tri"],
  ["'o k I^", "'ochi"],
  ["tS 'Oa * @", "'cioa-ră"],
  ["'o * I^ tS ,i n e", "'ori-ci-ne"],
  [",a * i p j O 'a * @", "a-ri-'pioa-ră"],
  ["a tS 'eI a", "a-'ce-ia"],
  ["n 'o u ,@", "'no-uă"],
  ["m u z 'e u", "mu-'zeu"],
  ["l e 'u l", "'le-ul"],
  ["l 'e k ts j e", "'lec-ți-e"],
  ["a r C 'i v @", "ar-'hi-vă"],
])('respells %s', (phonemes, expected) => {
  expect(convertPhonemesToRespelling(phonemes)).toBe(expected);
});

test('rejects an unknown phoneme', () => {
  expect(() => convertPhonemesToRespelling("D 'a")).toThrow(
    'unknown phoneme "D"',
  );
});
