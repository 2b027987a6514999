import {compileSpeech} from '../compileSpeech';
import {selectReviewWords} from './selectReviewWords';

test('selects the most frequent words and the proper names', () => {
  const lines = ['Vezi un munte în Banat.', 'Un râu.'].map(
    source => compileSpeech(source).spokenSegments,
  );
  expect(selectReviewWords(lines, 1)).toEqual([
    {word: 'un', count: 2},
    {word: 'banat', count: 1},
  ]);
});
