import type {Figure} from '../../../src/domain/content/figure';
import type {ReportProblem} from '../problem';
import type {LessonSource} from '../source/unitSchema';
import {listLessonImages} from './lessonParts';

const MAXIMUM_SLICE_COUNT = 12;
const MAXIMUM_WHOLE_COUNT = 3;

/** A condition that a figure must meet, and the message for when it does not. */
type Requirement = [isMet: boolean, message: string];

/** The figure schema already rejects what cannot be drawn; these rules keep a drawing legible. */
function listRequirements(figure: Figure): Requirement[] {
  switch (figure.kind) {
    case 'numberLine': {
      const {from, step, hidden = []} = figure;
      const areOnTicks = hidden.every(number => (number - from) % step === 0);
      return [[areOnTicks, 'a hidden number is not on a tick']];
    }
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
