import type {ExerciseOf, Item} from '../content/exercise';
import type {ExerciseScore} from '../scoring';
import {getPairValue} from './dragMatch';

type MemoryPayload = ExerciseOf<'memory'>['payload'];

/** The state of a memory game. Indexes refer to `getMemoryCards`. */
interface MemoryGame {
  /** The face-up cards that are not matched: none, one, or two that differ. */
  openIndexes: number[];
  matchedIndexes: number[];
  /** The number of turns of two cards. */
  flipCount: number;
}

export const INITIAL_MEMORY_GAME: MemoryGame = {
  openIndexes: [],
  matchedIndexes: [],
  flipCount: 0,
};

const FULL_SCORE_FLIPS_PER_PAIR = 2;

export function getMemoryCards({pairs}: MemoryPayload): Item[] {
  return pairs.flatMap(({left, right}) => [left, right]);
}

function isPair({pairs}: MemoryPayload, first: Item, second: Item): boolean {
  const values = [getPairValue(first, second), getPairValue(second, first)];
  return pairs.some(({left, right}) =>
    values.includes(getPairValue(left, right)),
  );
}

/** Returns `game` itself when the card is face up or two cards are already open. */
export function openMemoryCard(
  payload: MemoryPayload,
  game: MemoryGame,
  cardIndex: number,
): MemoryGame {
  const {openIndexes, matchedIndexes} = game;
  if (
    openIndexes.length === 2 ||
    openIndexes.includes(cardIndex) ||
    matchedIndexes.includes(cardIndex)
  ) {
    return game;
  }
  if (openIndexes.length === 0) {
    return {...game, openIndexes: [cardIndex]};
  }
  const cards = getMemoryCards(payload);
  const turnIndexes = [openIndexes[0], cardIndex];
  const flipCount = game.flipCount + 1;
  if (isPair(payload, cards[openIndexes[0]], cards[cardIndex])) {
    return {
      openIndexes: [],
      matchedIndexes: [...matchedIndexes, ...turnIndexes],
      flipCount,
    };
  }
  return {openIndexes: turnIndexes, matchedIndexes, flipCount};
}

export function getMemoryScore(
  {pairs}: MemoryPayload,
  flipCount: number,
): ExerciseScore {
  return flipCount <= pairs.length * FULL_SCORE_FLIPS_PER_PAIR ? 1 : 0.5;
}
