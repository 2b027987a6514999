import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {checkAnswer} from '../../src/domain/exercises/checkAnswer';
import {MISMATCH_DURATION_MS} from '../../src/exercises/MemoryExercise';
import {getItemName} from '../../src/exercises/shared/ItemContent';
import {advanceTime, pressButton} from './renderApp';
import {fireStroke} from './touchEvents';

const LOCKED_SUFFIX = ', corect, rămâne aici';
const SCRIBBLE = Array.from({length: 12}, (_, index) => ({
  x: index % 2 === 0 ? 0.05 : 0.95,
  y: 0.05 + index * 0.08,
}));

export function getLabel(element) {
  return element.props.accessibilityLabel ?? element.props['aria-label'];
}

function selectOption({options, correctIndex}, isCorrect) {
  const correctName = getItemName(options[correctIndex]);
  const option = screen
    .getAllByRole('radio', {disabled: false})
    .find(radio => (getLabel(radio) === correctName) === isCorrect);
  fireEvent.press(option);
}

function countObjects({count}, isCorrect) {
  const wrongCount = count === 1 ? 2 : count - 1;
  screen
    .getAllByRole('checkbox')
    .slice(0, isCorrect ? count : wrongCount)
    .forEach(object => fireEvent.press(object));
}

export function getTiles() {
  return screen.getAllByHintText(/^Alege (piesa|două piese)/);
}

/** Returns the solution with the first swap of two tiles that makes it wrong. */
function createWrongArrangement(exercise, solution) {
  const swaps = solution.flatMap(first =>
    solution.map(second =>
      solution.map(
        index => ({[first]: second, [second]: first}[index] ?? index),
      ),
    ),
  );
  return swaps.find(
    itemIndexes => !checkAnswer(exercise, {type: exercise.type, itemIndexes}),
  );
}

/** Returns the targets that no tile fulfils, and the tiles that fulfil no target. */
function compareTiles(targets) {
  const misplacedTiles = getTiles();
  const openTargets = targets.filter(({slotName, itemName}) => {
    const tileIndex = misplacedTiles.findIndex(
      tile =>
        getLabel(tile).replace(LOCKED_SUFFIX, '') ===
        `${slotName}, ${itemName}`,
    );
    if (tileIndex !== -1) {
      misplacedTiles.splice(tileIndex, 1);
    }
    return tileIndex === -1;
  });
  return {openTargets, misplacedTiles};
}

function arrangeTiles(exercise, slotNames, items, isCorrect) {
  const solution = items.map((_, index) => index);
  const targets = (
    isCorrect ? solution : createWrongArrangement(exercise, solution)
  ).map((itemIndex, slotIndex) => ({
    slotName: slotNames[slotIndex],
    itemName: getItemName(items[itemIndex]),
  }));
  // Without a tray the check button needs a move, even if the tiles already lie as intended.
  if (compareTiles(targets).openTargets.length === 0) {
    const movableTiles = getTiles().filter(
      tile => !getLabel(tile).endsWith(LOCKED_SUFFIX),
    );
    movableTiles.slice(0, 2).forEach(tile => fireEvent.press(tile));
  }
  for (let moveCount = 0; moveCount < targets.length; moveCount++) {
    const {openTargets, misplacedTiles} = compareTiles(targets);
    if (openTargets.length === 0) {
      return;
    }
    const {slotName, itemName} = openTargets[0];
    fireEvent.press(
      misplacedTiles.find(tile =>
        `, ${getLabel(tile)}`.endsWith(`, ${itemName}`),
      ),
    );
    fireEvent.press(
      screen.queryAllByRole('button', {name: `${slotName}, liber`})[0] ??
        misplacedTiles.find(tile => getLabel(tile).startsWith(`${slotName}, `)),
    );
  }
}

/** Opens the card at `position` and returns its name. */
export function openCard(position) {
  const getCard = () =>
    screen.getByLabelText(new RegExp(`^Cartonașul ${position + 1}(,|$)`));
  fireEvent.press(getCard());
  return getLabel(getCard()).replace(
    /^Cartonașul \d+, |, pereche găsită$/g,
    '',
  );
}

/**
 * Plays with perfect recall, which always earns the full score. Otherwise it first wastes
 * more flips than the full score allows.
 */
async function playMemory({pairs}, hasFullScore) {
  const pairNames = pairs.map(({left, right}) =>
    [getItemName(left), getItemName(right)].sort().join('\n'),
  );
  const isPair = (first, second) =>
    pairNames.includes([first, second].sort().join('\n'));
  const unseenPositions = Array.from(
    {length: pairs.length * 2},
    (_, position) => position,
  );
  const seenNames = new Map();
  const findPartner = name =>
    [...seenNames].find(([, seenName]) => isPair(name, seenName))?.[0];
  let wastedFlipCount = hasFullScore ? 0 : pairs.length * 2;

  while (unseenPositions.length > 0) {
    const firstPosition = unseenPositions.shift();
    const firstName = openCard(firstPosition);
    const secondPosition = findPartner(firstName) ?? unseenPositions.shift();
    const secondName = openCard(secondPosition);
    if (isPair(firstName, secondName)) {
      seenNames.delete(secondPosition);
      continue;
    }
    await advanceTime(MISMATCH_DURATION_MS);
    for (; wastedFlipCount > 0; wastedFlipCount--) {
      [firstPosition, secondPosition].forEach(openCard);
      await advanceTime(MISMATCH_DURATION_MS);
    }
    const partnerPosition = findPartner(secondName);
    seenNames.set(firstPosition, firstName);
    if (partnerPosition === undefined) {
      seenNames.set(secondPosition, secondName);
    } else {
      [secondPosition, partnerPosition].forEach(openCard);
      seenNames.delete(partnerPosition);
    }
  }
  if (wastedFlipCount > 0) {
    throw new Error(
      'The deck dealt every pair side by side, so no flip could be wasted. Use another random seed.',
    );
  }
}

export function getCanvas() {
  return screen.getByRole('img', {name: /^Foaie de scris/});
}

/** Draws strokes whose points are fractions of the canvas. */
export async function drawStrokes(strokes) {
  const {width} = StyleSheet.flatten(getCanvas().props.style);
  for (const stroke of strokes) {
    await fireStroke(
      getCanvas(),
      stroke.map(({x, y}) => ({x: x * width, y: y * width})),
    );
  }
}

/** Enters an answer without checking it. For memory, a wrong answer is a game that scores 0.5. */
export async function enterAnswer(exercise, isCorrect) {
  const {payload} = exercise;
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return selectOption(payload, isCorrect);
    case 'trueFalse':
      return fireEvent.press(
        screen.getByRole('radio', {
          name: payload.answer === isCorrect ? 'Adevărat' : 'Fals',
        }),
      );
    case 'countTap':
      return countObjects(payload, isCorrect);
    case 'dragMatch':
      return arrangeTiles(
        exercise,
        payload.pairs.map(pair => `Lângă ${getItemName(pair.left)}`),
        payload.pairs.map(pair => pair.right),
        isCorrect,
      );
    case 'order':
      return arrangeTiles(
        exercise,
        payload.items.map((_, index) => `Locul ${index + 1}`),
        payload.items,
        isCorrect,
      );
    case 'memory':
      return playMemory(payload, isCorrect);
    case 'trace':
      return drawStrokes(isCorrect ? payload.strokePaths : [SCRIBBLE]);
  }
}

/** Makes one attempt at the exercise on screen, and leaves its feedback panel open. Needs fake timers. */
export async function answerExercise(exercise, isCorrect) {
  await enterAnswer(exercise, isCorrect);
  if (exercise.type !== 'memory') {
    await pressButton(/^(Verifică|Gata)$/);
  }
}
