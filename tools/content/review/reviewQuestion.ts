import {
  getItemValue,
  type Exercise,
  type Illustration,
  type Item,
} from '../../../src/domain/content/exercise';
import {createDisplayOrder} from '../../../src/domain/exercises/displayOrder';
import {hashText} from '../hashText';

/** An exercise as the second reader gets it. */
export interface ReviewQuestion {
  text: string;
  /** The right answer in the notation of the answers file; undefined when none is needed. */
  key?: string;
  /** The lettered items, in the order of their letters. */
  items: Item[];
}

const LETTERS = 'abcde';

/** Prints a figure by its parameters: its description could name the answer. */
export function formatIllustration({
  imageId,
  figure,
}: Partial<Illustration> = {}): string {
  if (figure === undefined) {
    return imageId === undefined ? '' : `[${imageId}]`;
  }
  const {kind, ...parameters} = figure;
  const json = JSON.stringify(parameters, (key, value) =>
    key === 'strokePaths' || key === 'guideLines' ? undefined : value,
  );
  return `[${kind} ${json.slice(1, -1).replace(/"([^",]+)"/g, '$1')}]`;
}

function formatItem(item: Item): string {
  // The description of a spoken item without a label is its spoken text.
  const speech =
    item.label === undefined && item.audioId !== undefined
      ? `(${item.description})`
      : '';
  return [formatIllustration(item), item.label, speech]
    .filter(Boolean)
    .join(' ');
}

function createSeededRandom(seed: string): () => number {
  let callCount = 0;
  return () =>
    parseInt(hashText(`${seed}:${callCount++}`).slice(0, 8), 16) / 2 ** 32;
}

/** Returns the items to letter, in payload order, and the payload indexes that answer. */
function getSolution(exercise: Exercise): {items: Item[]; indexes: number[]} {
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return {
        items: exercise.payload.options,
        indexes: [exercise.payload.correctIndex],
      };
    case 'dragMatch': {
      const items = exercise.payload.pairs.map(pair => pair.right);
      return {items, indexes: [...items.keys()]};
    }
    case 'order':
      return {
        items: exercise.payload.items,
        indexes: [...exercise.payload.items.keys()],
      };
    default:
      return {items: [], indexes: []};
  }
}

/** Returns what the exercise shows besides its prompt and its lettered items. */
function formatDetails(exercise: Exercise): string {
  switch (exercise.type) {
    case 'choice':
      return (
        formatIllustration(exercise.illustration) +
        (exercise.payload.areLabelsHidden ? ' (labels hidden)' : '')
      );
    case 'trueFalse':
      return formatIllustration(exercise.illustration);
    case 'fillBlank':
      return `${exercise.payload.sentence} ${formatIllustration(
        exercise.illustration,
      )}`;
    case 'countTap': {
      const {
        objectImageId,
        count,
        displayedObjectCount = count,
      } = exercise.payload;
      return `[${objectImageId}] × ${displayedObjectCount}`;
    }
    case 'dragMatch':
      return (
        exercise.payload.pairs
          .map(({left}, index) => `${index + 1}) ${formatItem(left)}`)
          .join(' ') + ' ⇐'
      );
    case 'memory':
      return exercise.payload.pairs
        .map(({left, right}) =>
          [...new Set([left, right].map(item => formatItem(item)))].join(' ↔ '),
        )
        .join(' | ');
    case 'trace':
      return `[${exercise.payload.glyph} ${exercise.payload.style}]`;
    case 'order':
      return '';
  }
}

export function createReviewQuestion(exercise: Exercise): ReviewQuestion {
  const solution = getSolution(exercise);
  const displayOrder = createDisplayOrder(
    exercise,
    createSeededRandom(exercise.id),
  );
  const items = displayOrder.flatMap(index => solution.items[index] ?? []);
  const isSilent = items.some(
    item => item.label !== undefined && item.audioId === undefined,
  );
  const text = [
    `${exercise.type}${isSilent ? ', silent' : ''}:`,
    exercise.promptText,
    formatDetails(exercise).trim(),
    ...items.map((item, index) => `${LETTERS[index]}) ${formatItem(item)}`),
  ]
    .filter(Boolean)
    .join(' ');

  let key =
    solution.indexes
      .map(index => LETTERS[displayOrder.indexOf(index)])
      .join('') || undefined;
  if (exercise.type === 'trueFalse') {
    key = exercise.payload.answer ? 'T' : 'F';
  } else if (exercise.type === 'countTap') {
    key = String(exercise.payload.count);
  }
  return {text, key, items};
}

/** Letters of identical items are interchangeable, as the items are in the app. */
export function isAnswerRight(
  {key = '', items}: ReviewQuestion,
  answer: string,
): boolean {
  const resolve = (text: string): string =>
    [...text.toLowerCase()]
      .map(character => {
        const item = items[LETTERS.indexOf(character)];
        return item === undefined ? character : getItemValue(item);
      })
      .join();
  return resolve(answer) === resolve(key);
}
