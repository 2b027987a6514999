import fc from 'fast-check';
import {splitDisplayedWords} from '../../src/domain/content/narration';
import {compileSpeech, SpeechTextError} from './compileSpeech';

const SOURCE_PARTS =
  `Ana mere fete de 1 2 21 1918 3/4 8:30 cm m % XIV I a IV-a Sf. B3 ___ + - – × : = < > ( ) [ ]
  ? ! . , … „ ” — / <en:cat> <sound:M> <syllables:ma-ma> <say:?|> <say:2|două>`.split(
    /\s+/,
  );

const sourceArbitrary = fc
  .array(
    fc.tuple(fc.constantFrom(...SOURCE_PARTS), fc.constantFrom(' ', ' ', '')),
    {minLength: 1, maxLength: 8},
  )
  .map(parts => parts.flat().join(''));

function compileIfReadable(source) {
  try {
    return compileSpeech(source);
  } catch (error) {
    fc.pre(!(error instanceof SpeechTextError));
    throw error;
  }
}

describe('display text', () => {
  test('has no speech marks', () => {
    expect(
      compileSpeech('<sound:M> din <syllables:ma-ma>, <say:XIV|paisprezece>')
        .text,
    ).toBe('M din ma-ma, XIV');
  });

  test('has no-break spaces inside a large number', () => {
    expect(compileSpeech('1 000 000 de lei').text).toBe(
      '1\u00a0000\u00a0000 de lei',
    );
  });

  test('has a no-break space before a unit symbol, and not before a noun', () => {
    expect(compileSpeech('5 m și 5 mere').text).toBe('5\u00a0m și 5 mere');
  });
});

describe('spoken segments', () => {
  test('map each spoken word to its displayed word', () => {
    expect(compileSpeech('— Am 21 de lei și 20 cm.').spokenSegments).toEqual([
      {
        language: 'ro',
        text: 'Am douăzeci și unu de lei și douăzeci de centimetri.',
        wordIndexes: [1, 2, 2, 2, 3, 4, 5, 6, 6, 6],
      },
    ]);
  });

  test('change language at an English mark', () => {
    expect(compileSpeech('Spune <en:good morning>!').spokenSegments).toEqual([
      {language: 'ro', text: 'Spune', wordIndexes: [0]},
      {language: 'en', text: 'good morning!', wordIndexes: [1, 2]},
    ]);
  });

  test('keep a blank between English marks in the English segment', () => {
    expect(compileSpeech('<en:I> ___ <en:happy>').spokenSegments).toEqual([
      {language: 'en', text: 'I … happy', wordIndexes: [0, 1, 2]},
    ]);
  });

  test('spread a say mark over its displayed words', () => {
    expect(
      compileSpeech('<say:M. Eminescu|Mihai Eminescu>').spokenSegments[0]
        .wordIndexes,
    ).toEqual([0, 1]);
  });

  test('are absent for a silent text', () => {
    expect(compileSpeech('<say:?|>').spokenSegments).toEqual([]);
  });

  test('hold only words with trailing punctuation, and pauses', () => {
    fc.assert(
      fc.property(sourceArbitrary, source => {
        for (const {text} of compileIfReadable(source).spokenSegments) {
          for (const word of text.split(' ')) {
            expect(word).toMatch(/^(?:\p{L}+(?:['-]\p{L}+)*[.,!?:;…]?|…)$/u);
          }
        }
      }),
      {numRuns: 2000},
    );
  });

  test('have one index of a displayed word for each spoken word', () => {
    fc.assert(
      fc.property(sourceArbitrary, source => {
        const {text, spokenSegments} = compileIfReadable(source);
        for (const segment of spokenSegments) {
          const displayedWords = segment.wordIndexes.map(
            index => splitDisplayedWords(text)[index],
          );
          expect(displayedWords).toEqual(
            segment.text.split(' ').map(() => expect.any(String)),
          );
        }
      }),
      {numRuns: 2000},
    );
  });
});

describe('audio id', () => {
  test('is 12 hexadecimal characters', () => {
    expect(compileSpeech('măr').audioId).toMatch(/^[0-9a-f]{12}$/);
  });

  test('does not depend on the case of letters', () => {
    expect(compileSpeech('Mama').audioId).toBe(compileSpeech('MAMA').audioId);
  });

  test('depends on the tone', () => {
    expect(compileSpeech('Bravo!', 'bright').audioId).not.toBe(
      compileSpeech('Bravo!').audioId,
    );
  });

  test('depends on the word indexes', () => {
    expect(compileSpeech('21').audioId).not.toBe(
      compileSpeech('douăzeci și unu').audioId,
    );
  });
});

test.each([
  ['Ce începe cu <sound:A> ca albina?', ['Ce începe cu', 'a', 'ca albina?']],
  ['Scrie litera D mare.', ['Scrie litera', 'de', 'mare.']],
  ['Fata din clasa I are o carte.', ['Fata din clasa întâi are o carte.']],
])(
  'a letter in "%s" has a segment of its own, and no other word does',
  (source, expectedTexts) => {
    expect(compileSpeech(source).spokenSegments.map(({text}) => text)).toEqual(
      expectedTexts,
    );
  },
);
