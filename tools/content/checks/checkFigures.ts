import type {Figure, FigureOf} from '../../../src/domain/content/figure';
import type {ReportProblem} from '../problem';
import type {LessonSource} from '../source/unitSchema';
import {listLessonImages} from './lessonParts';

const MAXIMUM_SLICE_COUNT = 12;
const MAXIMUM_WHOLE_COUNT = 3;

/** A condition that a figure must meet, and the message for when it does not. */
type Requirement = [isMet: boolean, message: string];

function requireCrossedOutWithinCount({
  count,
  crossedOut = 0,
}: {
  count: number;
  crossedOut?: number;
}): Requirement {
  return [crossedOut <= count, 'crossedOut exceeds count'];
}

function listNumberLineRequirements({
  from,
  to,
  step,
  marked = [],
  hidden = [],
  jump,
}: FigureOf<'numberLine'>): Requirement[] {
  const numbers = [...marked, ...hidden, ...(jump ?? [])];
  return [
    [from < to, 'from is not less than to'],
    [(to - from) % step === 0, 'step does not divide the range'],
    [
      numbers.every(number => number >= from && number <= to),
      'a marked, hidden or jump number is outside the range',
    ],
    [
      hidden.every(number => (number - from) % step === 0),
      'a hidden number is not on a tick',
    ],
  ];
}

function listRequirements(figure: Figure): Requirement[] {
  switch (figure.kind) {
    case 'group':
      return [requireCrossedOutWithinCount(figure)];
    case 'groups':
      return figure.groups.map(requireCrossedOutWithinCount);
    case 'numberLine':
      return listNumberLineRequirements(figure);
    case 'fraction':
      return [
        [
          figure.shape === 'grid' || figure.denominator <= MAXIMUM_SLICE_COUNT,
          `a ${figure.shape} has at most ${MAXIMUM_SLICE_COUNT} parts; use shape: grid`,
        ],
        [
          figure.numerator <= figure.denominator * MAXIMUM_WHOLE_COUNT,
          `numerator needs more than ${MAXIMUM_WHOLE_COUNT} wholes`,
        ],
      ];
    case 'columnOperation':
      return [
        [
          figure.operator !== '-' || figure.operands[0] >= figure.operands[1],
          'the difference is negative',
        ],
      ];
    case 'segments':
      return figure.rows.map(({parts, partLabels}) => [
        partLabels === undefined || partLabels.length === parts.length,
        'partLabels and parts differ in length',
      ]);
    case 'table':
    case 'grid':
      return [
        [
          figure.rows.every(row => row.length === figure.rows[0].length),
          'rows differ in length',
        ],
      ];
    case 'chart':
      return [
        [
          figure.labels.length === figure.values.length,
          'labels and values differ in length',
        ],
      ];
    case 'money':
      return [
        [
          [figure.lei, figure.bani, figure.euro, figure.cents].some(
            values => values?.length,
          ),
          'it has no note or coin',
        ],
      ];
    case 'shapes':
      return [
        [
          (figure.colors ?? []).length <= figure.names.length,
          'colors is longer than names',
        ],
      ];
    case 'tiles':
      return [
        [
          (figure.marked ?? 0) <= figure.tiles.length,
          'marked exceeds the number of tiles',
        ],
      ];
    default:
      return [];
  }
}

export function checkFigures(
  lesson: LessonSource,
  report: ReportProblem,
): void {
  for (const {image, keyPath} of listLessonImages(lesson)) {
    if (typeof image === 'string') {
      continue;
    }
    const json = JSON.stringify(image);
    const requirements: Requirement[] = [
      ...listRequirements(image),
      [
        !/<[a-z]+:/.test(json),
        'a figure is not spoken and takes no speech mark',
      ],
      [!/[şţŞŢ]/.test(json), 'cedilla; write ș and ț with a comma below'],
    ];
    for (const [, message] of requirements.filter(([isMet]) => !isMet)) {
      report(keyPath, `figure ${image.kind}: ${message}`);
    }
  }
}
