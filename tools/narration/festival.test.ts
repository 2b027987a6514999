import {formatEnglishText, parseTokenSpans} from './festival';

test('reduces a phrase to ASCII with its final punctuation', () => {
  const phrase = {words: [{text: 'It’s'}, {text: 'Ștefan'}], punctuation: '?'};
  expect(formatEnglishText(phrase)).toBe("It's Stefan?");
});

test('joins the phones of each token into one span', () => {
  expect(parseTokenSpans('_1 0.1 0.2;_1 0.2 0.5;_2 0.5 0.75;')).toEqual([
    {startMs: 100, endMs: 500},
    {startMs: 500, endMs: 750},
  ]);
});

test('names the letter Z in the British way', () => {
  expect(formatEnglishText({words: [{text: 'Z'}], punctuation: ''})).toBe(
    'zed.',
  );
});
