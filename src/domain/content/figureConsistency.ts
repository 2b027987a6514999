import type {Figure, FigureOf} from './figure';

const MAX_NUMBER_LINE_STEPS = 100;

function findGroupProblem({
  count,
  crossedOut = 0,
}: {
  count: number;
  crossedOut?: number;
}): string | undefined {
  return crossedOut > count
    ? `crossedOut (${crossedOut}) exceeds count (${count})`
    : undefined;
}

function findNumberLineProblem(
  figure: FigureOf<'numberLine'>,
): string | undefined {
  const {from, to, step, marked = [], hidden = [], jump = []} = figure;
  const stepCount = (to - from) / step;
  if (
    !Number.isInteger(stepCount) ||
    stepCount < 1 ||
    stepCount > MAX_NUMBER_LINE_STEPS
  ) {
    return `from ${from} to ${to} must be 1 to ${MAX_NUMBER_LINE_STEPS} whole steps of ${step}`;
  }
  const outlier = [...marked, ...hidden, ...jump].find(
    value => value < from || value > to,
  );
  return outlier === undefined
    ? undefined
    : `${outlier} is outside the range from ${from} to ${to}`;
}

/** Returns why the fields of `figure` contradict each other, if they do. */
export function findFigureProblem(figure: Figure): string | undefined {
  switch (figure.kind) {
    case 'group':
      return findGroupProblem(figure);
    case 'groups':
      return figure.groups.map(findGroupProblem).find(Boolean);
    case 'numberLine':
      return findNumberLineProblem(figure);
    case 'chart':
      return figure.labels.length === figure.values.length
        ? undefined
        : 'labels and values must have the same length';
    case 'columnOperation':
      return figure.operator === '-' && figure.operands[0] < figure.operands[1]
        ? 'the difference of the operands is negative'
        : undefined;
    case 'tiles':
      return (figure.marked ?? 0) > figure.tiles.length
        ? `marked (${figure.marked}) exceeds the number of tiles`
        : undefined;
    default:
      return undefined;
  }
}
