import type {ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import {listItems, listPairs, type LocatedItem} from '../source/exerciseItems';
import type {ItemSource} from '../source/itemSchema';
import type {ExerciseSource} from '../source/unitSchema';
import {
  areEqual,
  evaluateExpression,
  listUnits,
  tokenize,
} from './arithmetic/expression';

/** Two items with the same appearance cannot be told apart on screen. */
export function getAppearance({text, image}: ItemSource): string {
  return JSON.stringify([getDisplayText(text), image]);
}

function describeItem({text, image}: ItemSource): string {
  return JSON.stringify(text ?? image);
}

/** Returns NaN for an item that is neither an expression nor a fraction figure. */
function getNumericValue({text, image}: ItemSource): number {
  if (image === undefined) {
    return evaluateExpression(getDisplayText(text));
  }
  return typeof image !== 'string' && image.kind === 'fraction'
    ? image.numerator / image.denominator
    : NaN;
}

/** Returns m, l or g for a measure, and an empty text for a plain number. */
function getBaseUnit({text}: ItemSource): string {
  const [unit = ''] = listUnits(tokenize(getDisplayText(text)));
  return unit.slice(-1).replace(/[qt]/, 'g');
}

function checkOptions(options: LocatedItem[], report: ReportProblem): void {
  const [answer] = options;
  const appearances = options.map(getAppearance);
  options.forEach((option, index) => {
    if (appearances.indexOf(appearances[index]) < index) {
      report(option.keyPath, `duplicate option ${describeItem(option)}`);
    } else if (
      option.isDistractor &&
      areEqual(getNumericValue(option), getNumericValue(answer)) &&
      getBaseUnit(option) === getBaseUnit(answer)
    ) {
      report(
        option.keyPath,
        `distractor ${describeItem(option)} has the value of the answer`,
      );
    }
  });
}

/** Reports an item that an earlier group also has. */
function checkGroupsDisjoint(
  groups: LocatedItem[][],
  report: ReportProblem,
): void {
  groups.forEach((group, index) => {
    const earlierAppearances = groups.slice(0, index).flat().map(getAppearance);
    for (const item of group) {
      if (earlierAppearances.includes(getAppearance(item))) {
        report(
          item.keyPath,
          `ambiguous pair: ${describeItem(item)} is in two pairs`,
        );
      }
    }
  });
}

function checkItemsDiffer(items: LocatedItem[], report: ReportProblem): void {
  if (new Set(items.map(getAppearance)).size === 1) {
    report(items[0].keyPath, 'the movable items are all the same');
  }
}

/** Dragged items and order tiles may repeat, because equal ones are interchangeable. */
export function checkItems(
  exercise: ExerciseSource,
  report: ReportProblem,
): void {
  const pairs = listPairs(exercise, []);
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return checkOptions(listItems(exercise, []), report);
    case 'dragMatch':
      checkGroupsDisjoint(
        pairs.map(([left]) => [left]),
        report,
      );
      return checkItemsDiffer(
        pairs.map(([, right]) => right),
        report,
      );
    case 'memory':
      return checkGroupsDisjoint(pairs, report);
    case 'order':
      return checkItemsDiffer(listItems(exercise, []), report);
  }
}
