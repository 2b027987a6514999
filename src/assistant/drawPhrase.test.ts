import fc from 'fast-check';
import {drawPhrase} from './drawPhrase';

const phraseCounts = fc.integer({min: 2, max: 12});
const randomNumberLists = fc.array(
  fc.double({min: 0, max: 1, maxExcluded: true, noNaN: true}),
  {minLength: 36, maxLength: 36},
);

function drawSequence(phraseCount, randomNumbers, initialAudioIds = []) {
  const phrases = Array.from({length: phraseCount}, (_, index) => ({
    text: '',
    audioId: `phrase-${index}`,
  }));
  let playedAudioIds = initialAudioIds;
  const drawnAudioIds = randomNumbers.map(randomNumber => {
    const draw = drawPhrase(phrases, playedAudioIds, randomNumber);
    playedAudioIds = draw.playedAudioIds;
    return draw.phrase.audioId;
  });
  return {drawnAudioIds, playedAudioIds};
}

test('every round plays each phrase once', () => {
  fc.assert(
    fc.property(
      phraseCounts,
      randomNumberLists,
      (phraseCount, randomNumbers) => {
        const {drawnAudioIds} = drawSequence(phraseCount, randomNumbers);
        for (const start of [0, phraseCount, 2 * phraseCount]) {
          expect(
            new Set(drawnAudioIds.slice(start, start + phraseCount)).size,
          ).toBe(phraseCount);
        }
      },
    ),
    {seed: 1},
  );
});

test('no phrase plays twice in a row, even between rounds', () => {
  fc.assert(
    fc.property(
      phraseCounts,
      randomNumberLists,
      (phraseCount, randomNumbers) => {
        const {drawnAudioIds} = drawSequence(phraseCount, randomNumbers);
        expect(
          drawnAudioIds.filter(
            (audioId, index) => audioId === drawnAudioIds[index - 1],
          ),
        ).toEqual([]);
      },
    ),
    {seed: 2},
  );
});

test("a new round keeps the other events' phrases in the history", () => {
  expect(drawSequence(2, [0, 0, 0], ['other']).playedAudioIds).toEqual([
    'other',
    'phrase-0',
  ]);
});

test('a single phrase can repeat', () => {
  expect(drawSequence(1, [0, 0]).drawnAudioIds).toEqual([
    'phrase-0',
    'phrase-0',
  ]);
});
