import * as v from 'valibot';
import {figureSchema, type Figure} from '../../src/domain/content/figure';

type FigureSource = v.InferInput<typeof figureSchema>;

// Every pack has these pictures, because the interface uses them.
const STAR = 'star';
const BALL = 'soccer_ball';

/** Every kind of figure, with typical and extreme parameters. */
const FIGURE_SOURCES: FigureSource[] = [
  ...[0, 1, 4, 6, 10, 31].map(
    count => ({kind: 'group', image: STAR, count} as const),
  ),
  {kind: 'group', image: STAR, count: 17, crossedOut: 4},
  {
    kind: 'groups',
    groups: [
      {image: STAR, count: 3},
      {image: BALL, count: 2},
    ],
    operator: '+',
  },
  {
    kind: 'groups',
    groups: [
      {image: STAR, count: 10},
      {image: STAR, count: 8},
    ],
    operator: '?',
  },
  {kind: 'equalGroups', image: STAR, groupCount: 3, count: 4},
  {kind: 'equalGroups', image: STAR, groupCount: 6, count: 10},
  {kind: 'row', images: [STAR, BALL, '?'], operator: 'arrow'},
  {kind: 'row', images: [STAR, BALL, STAR, BALL, STAR, BALL, '?']},
  ...(
    [
      'above',
      'on',
      'below',
      'left',
      'right',
      'behind',
      'inFront',
      'inside',
      'outside',
      'between',
    ] as const
  ).map(
    relation =>
      ({kind: 'position', image: BALL, relation, reference: 'school'} as const),
  ),
  {kind: 'scaled', image: BALL, size: 'small'},
  {kind: 'numberLine', from: 0, to: 10, marked: [3], hidden: [7], jump: [3, 5]},
  {kind: 'numberLine', from: 0, to: 31, marked: [17], jump: [17, 16]},
  {
    kind: 'numberLine',
    from: 0,
    to: 1000,
    step: 100,
    marked: [450],
    hidden: [700],
  },
  {kind: 'numberLine', from: 500000, to: 1000000, step: 100000},
  {kind: 'numberLine', from: 0, to: 20, hidden: [12, 13]},
  {kind: 'numberLine', from: 0, to: 100, hidden: [42]},
  ...[3, 47, 243, 1325, 9999].map(value => ({kind: 'baseTen', value} as const)),
  {kind: 'abacus', value: 352},
  {kind: 'abacus', value: 909876},
  {kind: 'fraction', numerator: 1, denominator: 4, showLabel: true},
  {kind: 'fraction', numerator: 7, denominator: 3},
  {kind: 'fraction', numerator: 3, denominator: 8, shape: 'bar'},
  {
    kind: 'fraction',
    numerator: 25,
    denominator: 100,
    shape: 'grid',
    showLabel: true,
  },
  {kind: 'columnOperation', operands: [47, 5], operator: '-'},
  {
    kind: 'columnOperation',
    operands: [1234, 25],
    operator: '×',
    showResult: true,
  },
  {
    kind: 'segments',
    rows: [
      {label: 'Ana', parts: [3]},
      {label: 'Dan', parts: [3, 2], partLabels: ['', 4]},
    ],
    total: 20,
  },
  {
    kind: 'segments',
    rows: [
      {label: 'mere', parts: [1], partLabels: ['?']},
      {label: 'pere', parts: [1, 1, 1]},
      {label: 'prune', parts: [1, 1, 1, 1, 1, 1, 1, 1]},
    ],
    total: '120 kg',
  },
  {
    kind: 'table',
    rows: [
      ['Ziua', 'luni', 'marți', 'miercuri'],
      ['Ana', 4, 7, '?'],
      ['Mihai', 12, 5, 9],
      ['Dan', 1, 0, 3],
    ],
  },
  {
    kind: 'chart',
    labels: ['mere', 'pere', 'prune', 'căpșune', 'caise'],
    values: [4, 6, 0, 10, 1],
  },
  {kind: 'chart', style: 'line', labels: ['L', 'M', 'J'], values: [12, 20, 15]},
  {kind: 'clock', hour: 3},
  {kind: 'clock', hour: 19, minute: 45},
  {kind: 'ruler', length: 1},
  {kind: 'ruler', length: 12},
  {kind: 'money', lei: [10]},
  {kind: 'money', lei: [1, 5, 10, 20, 50, 100, 200, 500]},
  {kind: 'money', bani: [1, 5, 10, 50]},
  {kind: 'money', euro: [1, 2, 5, 50], cents: [2, 20]},
  {kind: 'balance', left: '2 kg', right: '?', heavier: 'left'},
  {kind: 'balance', left: '1 kg', right: '500 g + ?'},
  {kind: 'thermometer', degrees: 25},
  {kind: 'thermometer', degrees: 100},
  {
    kind: 'shapes',
    names: [
      'circle',
      'semicircle',
      'oval',
      'square',
      'rectangle',
      'triangle',
      'rightTriangle',
    ],
  },
  {
    kind: 'shapes',
    names: [
      'rhombus',
      'parallelogram',
      'trapezoid',
      'pentagon',
      'hexagon',
      'star',
      '?',
    ],
  },
  {kind: 'shape', name: 'heart', color: 'red', axis: 'vertical'},
  {kind: 'shape', name: 'square', axis: 'diagonal'},
  {
    kind: 'shape',
    name: 'rectangle',
    color: 'green',
    sideLabels: ['12 cm', '3 cm'],
  },
  {
    kind: 'shape',
    name: 'triangle',
    color: 'yellow',
    sideLabels: ['4 m', '5 m', '6 m'],
  },
  ...(['cube', 'cuboid', 'sphere', 'cylinder', 'cone', 'pyramid'] as const).map(
    name => ({kind: 'solid', name} as const),
  ),
  ...(['cube', 'cuboid', 'cylinder', 'cone', 'pyramid'] as const).map(
    name => ({kind: 'net', name} as const),
  ),
  ...(
    [
      'point',
      'ray',
      'segment',
      'closedBroken',
      'closedCurve',
      'wavy',
      'spiral',
      'dotted',
      'parallel',
      'perpendicular',
    ] as const
  ).map(name => ({kind: 'line', name} as const)),
  ...[10, 90, 170].map(degrees => ({kind: 'angle', degrees} as const)),
  {kind: 'grid', rows: ['.rr.', 'ybby', 'g..g'], axis: 'vertical'},
  {kind: 'grid', rows: Array(8).fill('r.y.g.bov.'), showCoordinates: true},
  {kind: 'cubes', length: 5, width: 4, height: 4},
  {kind: 'text', text: 'Ă'},
  {kind: 'text', text: '3 + 4'},
  {kind: 'text', text: 'Mama și Ștefan cumpără mere, pere și gutui.'},
  {kind: 'text', text: 'MAMA ADUNĂ 1000'},
  {kind: 'tiles', tiles: ['că', '', 'ță', '?'], marked: 1},
  {
    kind: 'glyph',
    glyph: 'i',
    style: 'print',
    strokePaths: [
      [
        {x: 0.5, y: 0.4},
        {x: 0.5, y: 0.8},
      ],
      [{x: 0.5, y: 0.25}],
    ],
    guideLines: {top: 0.1, middle: 0.4, baseline: 0.8},
  },
  {kind: 'colors', colors: ['white']},
  {kind: 'colors', colors: ['red', 'yellow', '?'], isMix: true},
  {
    kind: 'colors',
    colors: ['red', 'orange', 'yellow', 'green', 'blue', 'darkBlue', 'violet'],
  },
  {kind: 'staff', notes: ['sol']},
  {kind: 'staff', notes: ['do', 're', 'mi', 'fa', 'sol', 'la', 'si', 'do2']},
  {kind: 'rhythm', symbols: ['quarterRest']},
  {
    kind: 'rhythm',
    symbols: [
      'whole',
      'half',
      'quarter',
      'eighth',
      'eighthPair',
      'barLine',
      '?',
    ],
    beats: 3,
  },
  {
    kind: 'rhythm',
    symbols: ['wholeRest', 'halfRest', 'quarterRest', 'eighthRest', 'repeat'],
  },
  {kind: 'sounds', sounds: ['short', 'short', 'long']},
  {kind: 'sounds', sounds: ['low', 'middle', 'high']},
  {kind: 'compass', marked: 'NE'},
  {kind: 'compass', marked: 'V', hideLabels: true},
  {kind: 'countyMap', counties: ['Brașov', 'București']},
  {
    kind: 'timeline',
    events: [
      {time: '106', label: 'Cucerirea Daciei'},
      {time: 1859, label: 'Mica Unire'},
      {time: '?', label: 'Războiul de Independență'},
      {time: 'sec. XX'},
    ],
  },
];

export const SAMPLE_FIGURES: Figure[] = FIGURE_SOURCES.map(source =>
  v.parse(figureSchema, source),
);
