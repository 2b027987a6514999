import {respellWords} from './respellWords';

const lexicon = new Map(
  [
    "'pu-ne",
    "ur-'cat",
    "ui-'tați",
    "în-'tors",
    "'nu-me-re",
    "'flori",
    "co-'pii",
    "'ochi",
    "'am",
  ].map(respelling => [respelling.replace(/['-]/g, ''), respelling]),
);

function respellWord(word) {
  const readPhonemes = words => words.map(() => "'a b a");
  return respellWords([word], lexicon, readPhonemes).respellings.get(word);
}

test('prefers the lexicon to eSpeak', () => {
  expect(respellWord('copii')).toBe("co-'pii");
});

test('asks eSpeak about other words', () => {
  expect(respellWord('aba')).toBe("'a-ba");
});

test.each(['î', 'șî', 'pi'])('reads %s as one syllable', word => {
  expect(respellWord(word)).toBe(`'${word}`);
});

test.each([
  ['s-a', "'sa"],
  ['într-o', "în-'tro"],
  ['dă-mi', "'dămi"],
  ['dă-mi-l', "'dă-mil"],
  ['mi-a', "'mia"],
  ['ne-am', "'neam"],
  ['nu-i', "'nui"],
  ['pune-o', "'pu-neo"],
  ['pune-le', "'pu-ne-le"],
  ['urcat-o', "ur-'ca-to"],
  ['uitați-vă', "ui-'ta-ți-vă"],
  ['de-ntors', "den-'tors"],
])('joins the parts of %s', (word, expected) => {
  expect(respellWord(word)).toBe(expected);
});

test.each([
  ['numerele', "'nu-me-re-le"],
  ['florilor', "'flo-ri-lor"],
  ['copiilor', "co-'pi-i-lor"],
  ['ochilor', "'o-chi-lor"],
  ['drumului', "'dru-mu-lui"],
  ['drumurile', "'dru-mu-ri-le"],
])('keeps the stress of the stem in %s', (word, expected) => {
  expect(respellWord(word)).toBe(expected);
});
