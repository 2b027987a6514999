import type {FigureColor, FigureOf} from '../../../src/domain/content/figure';
import {
  getColumnLetter,
  GRID_CELL_COLORS,
} from '../../../src/domain/content/gridCells';
import {describeLabel, formatQuantity, joinClauses} from './phrases';
import {AXIS_NAMES, COLOR_NAMES, SHAPE_NAMES} from './vocabulary';

const PLACE_NAMES = [
  'unități',
  'zeci',
  'sute',
  'mii',
  'zeci de mii',
  'sute de mii',
];
const FRACTION_WHOLES = {circle: 'cerc', bar: 'bandă', grid: 'rețea'};

export function describePlaceValues(value: number): string {
  const digits = [...String(value)];
  return digits
    .map(
      (digit, index) => `${PLACE_NAMES[digits.length - 1 - index]}: ${digit}`,
    )
    .join(', ');
}

export function describeNumberLine(figure: FigureOf<'numberLine'>): string {
  const {from, to, step, marked = [], hidden = [], jump} = figure;
  const describeValue = (value: number): string => {
    if (!hidden.includes(value)) {
      return String(value);
    }
    const stepCount = (value - from) / step;
    return stepCount === 0
      ? 'numărul ascuns de la început'
      : `numărul ascuns aflat la ${formatQuantity(
          stepCount,
          'un pas',
          'pași',
        )} de început`;
  };
  const hiddenInside = hidden.filter(value => value !== from && value !== to);
  return joinClauses(
    `axa numerelor de la ${describeValue(from)} la ${describeValue(to)}`,
    `din ${step} în ${step}`,
    ...hiddenInside.map(value => `lipsește ${describeValue(value)}`),
    ...marked.map(value => `punct la ${describeValue(value)}`),
    jump && `salt de la ${jump.map(describeValue).join(' la ')}`,
  );
}

export function describeFraction(figure: FigureOf<'fraction'>): string {
  const {numerator, denominator, shape, showLabel} = figure;
  const wholeCount = Math.ceil(numerator / denominator);
  return joinClauses(
    `${FRACTION_WHOLES[shape]} cu ${formatQuantity(
      denominator,
      'o parte',
      'părți egale',
    )}`,
    wholeCount > 1 && `de ${wholeCount} ori`,
    formatQuantity(numerator, 'o parte colorată', 'părți colorate'),
    showLabel && `fracția ${numerator} supra ${denominator}`,
  );
}

export function describeSegments({rows, total}: FigureOf<'segments'>): string {
  const rowDescriptions = rows.map(({label, parts, partLabels}, rowIndex) => {
    const partDescriptions = parts.map((length, index) => {
      const partLabel = partLabels?.[index];
      if (partLabel) {
        return `segment notat cu ${describeLabel(partLabel)}`;
      }
      return length === rows[0].parts[0]
        ? 'segment'
        : 'segment de altă lungime';
    });
    return `${label ?? `rândul ${rowIndex + 1}`}: ${partDescriptions.join(
      ', ',
    )}`;
  });
  const totalDescription = total ? `; în total: ${describeLabel(total)}` : '';
  return `desen cu segmente; ${rowDescriptions.join('; ')}${totalDescription}`;
}

function getDialNumeral(position: number): number {
  return Math.floor(position) % 12 || 12;
}

export function describeClock({hour, minute}: FigureOf<'clock'>): string {
  const hourPosition =
    minute === 0
      ? `la ${getDialNumeral(hour)}`
      : `între ${getDialNumeral(hour)} și ${getDialNumeral(hour + 1)}`;
  const extraTicks = formatQuantity(minute % 5, 'o liniuță', 'liniuțe');
  const minuteOffset = minute % 5 === 0 ? 'la' : `cu ${extraTicks} după`;
  return joinClauses(
    `ceas cu acul orar ${hourPosition}`,
    `minutarul ${minuteOffset} ${getDialNumeral(minute / 5)}`,
  );
}

export function describeMoney(figure: FigureOf<'money'>): string {
  const {lei = [], bani = [], euro = [], cents = []} = figure;
  return joinClauses(
    ...lei.map(
      value => `bancnotă de ${formatQuantity(value, 'un leu', 'lei')}`,
    ),
    ...bani.map(
      value => `monedă de ${formatQuantity(value, 'un ban', 'bani')}`,
    ),
    ...euro.map(value => {
      const amount = formatQuantity(value, 'un euro', 'euro');
      return `${value < 5 ? 'monedă' : 'bancnotă'} de ${amount}`;
    }),
    ...cents.map(
      value => `monedă de ${formatQuantity(value, 'un cent', 'cenți')}`,
    ),
  );
}

export function describeBalance(figure: FigureOf<'balance'>): string {
  const lowerSide = figure.heavier === 'left' ? 'stânga' : 'dreapta';
  return joinClauses(
    figure.heavier
      ? `balanță cu talerul din ${lowerSide} mai jos`
      : 'balanță în echilibru',
    `în stânga: ${describeLabel(figure.left)}`,
    `în dreapta: ${describeLabel(figure.right)}`,
  );
}

export function describeColoredName(name: string, color?: FigureColor): string {
  return color ? `${name}, culoarea ${COLOR_NAMES[color]}` : name;
}

function describeAxis(axis?: keyof typeof AXIS_NAMES): string | undefined {
  return axis && `cu o linie ${AXIS_NAMES[axis]} prin mijloc`;
}

export function describeShape(figure: FigureOf<'shape'>): string {
  const sideLabels = figure.sideLabels?.filter(Boolean).map(describeLabel);
  return joinClauses(
    describeColoredName(SHAPE_NAMES[figure.name], figure.color),
    describeAxis(figure.axis),
    sideLabels && `pe laturi scrie: ${sideLabels.join(', ')}`,
  );
}

export function describeGrid(figure: FigureOf<'grid'>): string {
  const rowDescriptions = figure.rows.map((row, rowIndex) => {
    const cells = [...row].map((cell, columnIndex) => {
      const color = GRID_CELL_COLORS[cell];
      const content = color ? COLOR_NAMES[color] : 'gol';
      return figure.showCoordinates
        ? `${getColumnLetter(columnIndex)} ${content}`
        : content;
    });
    return `rândul ${rowIndex + 1}: ${cells.join(', ')}`;
  });
  const title = joinClauses('rețea de pătrate', describeAxis(figure.axis));
  return [title, ...rowDescriptions].join('; ');
}
