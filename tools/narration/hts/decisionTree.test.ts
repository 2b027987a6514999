import {parseDecisionTrees} from './decisionTree';

const [firstTree, secondTree] = parseDecisionTrees(`QS vowel { "*-a+*","*-e+*" }
QS first { "x^*" }

{*}[2]
{
   0 vowel   -1   "s2_1"
  -1 first   "s2_3"   "s2_2"
}

{*}[3]
{
   0 first   "s3_1"   "s3_2"
}
`);

test.each([
  ['x^m-e+r', 0],
  ['x^a-m+a', 1],
  ['ax^a-m+a', 2],
])('finds the leaf of %s', (label, expected) => {
  expect(firstTree(label)).toBe(expected);
});

test('has a separate tree for each state', () => {
  expect(secondTree('x^m-e+r')).toBe(1);
});
