import {convertRespellingToPhones} from './respelling';

/** Marks a stressed vowel with 1 and a semivowel with ~. */
function formatPhones(respelling) {
  return convertRespellingToPhones(respelling)
    .map(
      phone =>
        phone.name +
        (phone.isStressed ? '1' : '') +
        (phone.isSemivowel ? '~' : ''),
    )
    .join(' ');
}

test.each([
  ["'du-nă-rea", 'd u1 n ih r ea'],
  ["co-'pii", 'k o p i1 i~'],
  ["'lu-pii", 'l u1 p i'],
  ["'lupi", 'l u1 p is'],
  ["'țo-pi", 'ts o1 p i'],
  ["'cinci", 'ch i1 n ch'],
  ["'ochi", 'o1 k is'],
  ["'cea-ță", 'ch a1 ts ih'],
  ["'ghea-ță", 'g ea1 ts ih'],
  ["'ger", 'dzh e1 r'],
  ["le-'oai-că", 'l e oa1 i~ k ih'],
  ["'no-uă", 'n o1 u~ ih'],
  ["în-'tâi", 'y n t yi1'],
  ["ta-'xi", 't a k s i1'],
  ["'joc", 'zh o1 k'],
])('converts %s', (respelling, expected) => {
  expect(formatPhones(respelling)).toBe(expected);
});

test.each([
  ["'mama", 'is not one syllable'],
  ["'aă", 'needs a syllable of its own'],
  ["'wa", 'is not a Romanian sound'],
])('rejects %s', (respelling, message) => {
  expect(() => convertRespellingToPhones(respelling)).toThrow(message);
});
