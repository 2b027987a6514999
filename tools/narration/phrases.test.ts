import {compileSpeech} from './compileSpeech';
import {getPauseMs, groupSentences, splitPhrases} from './phrases';

function splitSource(source) {
  return splitPhrases(compileSpeech(source).spokenSegments);
}

function formatPhrase(phrase) {
  return `${phrase.kind}:${phrase.words.map(word => word.text).join(' ')}`;
}

test.each([
  ['punctuation', 'Da, am un măr.', ['ro:Da', 'ro:am un măr']],
  [
    'a change of language',
    'Spune <en:good night> acum.',
    ['ro:Spune', 'en:good night', 'ro:acum'],
  ],
  ['a blank', 'Ana ___ mere.', ['ro:Ana', 'blank:', 'ro:mere']],
  ['a letter sound', 'Aud <sound:M> aici.', ['ro:Aud', 'ro:mî', 'ro:aici']],
])('splits phrases at %s', (_, source, expected) => {
  expect(splitSource(source).map(formatPhrase)).toEqual(expected);
});

test('groups phrases into sentences', () => {
  const sentences = groupSentences(splitSource('Da, bine! Mai vrei?'));
  expect(sentences.map(sentence => sentence.length)).toEqual([2, 1]);
});

test('pauses longest for a blank, then for a full stop, then for a comma', () => {
  const [comma, fullStop, , blank] = splitSource('Da, bine. Ana ___ mere.').map(
    getPauseMs,
  );
  expect(blank).toBeGreaterThan(fullStop);
  expect(fullStop).toBeGreaterThan(comma);
});
