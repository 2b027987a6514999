import {createWordTimings} from './wordTimings';

test('covers all the spoken words of one displayed word', () => {
  const spans = [
    {displayedIndex: 0, startMs: 4, endMs: 300},
    {displayedIndex: 0, startMs: 300, endMs: 618},
  ];
  expect(createWordTimings(spans, 1)).toEqual([[0, 620]]);
});

test('gives a silent displayed word a zero-length span', () => {
  const spans = [
    {displayedIndex: 0, startMs: 0, endMs: 300},
    {displayedIndex: 2, startMs: 900, endMs: 1200},
  ];
  expect(createWordTimings(spans, 3)[1]).toEqual([300, 300]);
});
