import {convertRespellingToPhones} from '../pronunciation/respelling';
import {createLabels} from './labels';

function createWord(text, respelling) {
  return {text, phones: convertRespellingToPhones(respelling)};
}

const phrases = [
  [createWord('nu', "'nu")],
  [createWord('la', "'la"), createWord('munte', "'mun-te")],
];

test('surrounds the phones of each phrase with pauses', () => {
  const names = createLabels(phrases, false).map(labels =>
    labels.map(label => /-(\w+)\+/.exec(label)[1]).join(' '),
  );
  expect(names).toEqual(['pau n u pau', 'pau l a m u n t e pau']);
});

test('describes the syllable, the word, the phrase and the sentence of a phone', () => {
  expect(createLabels(phrases, false)[1][4]).toBe(
    'a^m-u+n=t@2_1/A:1_2/B:1-2@1-2&2-2#2-1$1-0;u/C:0+3/D:prep_1/E:content+2@2+1&1+0#0+0/F:0_0/G:1_1/H:3=2^2=1|0/I:0=0/J:4+3-2',
  );
});

test('describes the phrases on both sides of a pause', () => {
  expect(createLabels(phrases, false)[1][0]).toBe(
    'n^u-pau+l=a@x_x/A:1_2/B:x-x@x-x&x-x#x-x$x-x;x/C:1+2/D:part_1/E:x+x@x+x&x+x#x+x/F:prep_1/G:1_1/H:x=x^x=x|0/I:3=2/J:4+3-2',
  );
});

test('marks a question', () => {
  expect(createLabels(phrases, true)[0][1]).toContain('|1/I:');
});
