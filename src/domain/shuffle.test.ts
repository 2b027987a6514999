import fc from 'fast-check';
import {shuffleElements} from './shuffle';

test('shuffling keeps every element', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat()),
      fc.infiniteStream(fc.nat(999)),
      (elements, numbers) => {
        const shuffled = shuffleElements(
          elements,
          () => numbers.next().value / 1000,
        );
        expect(shuffled.sort()).toEqual([...elements].sort());
      },
    ),
    {seed: 1},
  );
});

test('the six equally likely draws give the six permutations of three elements', () => {
  const permutations = [0, 0.4, 0.8].flatMap(first =>
    [0, 0.5].map(second => {
      const numbers = [first, second];
      return shuffleElements(['a', 'b', 'c'], () => numbers.shift()).join('');
    }),
  );
  expect(permutations.sort()).toEqual([
    'abc',
    'acb',
    'bac',
    'bca',
    'cab',
    'cba',
  ]);
});
