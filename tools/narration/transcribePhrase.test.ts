import {transcribePhrase} from './transcribePhrase';

function transcribeE(text) {
  const words = text.split(' ');
  const phrase = {kind: 'ro', words: words.map(word => ({text: word}))};
  const respellings = new Map(
    words.map(word => [word, word === 'e' ? "'e" : "'a"]),
  );
  return transcribePhrase(phrase, respellings)[words.indexOf('e')].phones[0]
    .name;
}

test('speaks the verb e as "ie"', () => {
  expect(transcribeE('cine e aici')).toBe('ie');
});

test.each(['e', 'litera e mică', 'începe cu e mare'])(
  'speaks the letter in "%s" as "e"',
  text => {
    expect(transcribeE(text)).toBe('e');
  },
);
