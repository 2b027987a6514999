import {computeOperationResult} from '../../src/domain/content/columnOperation';
import {
  UNKNOWN_MARK,
  type Figure,
  type FigureOf,
} from '../../src/domain/content/figure';
import * as mathematics from './figureDescriptions/mathematics';
import {
  describeLabel,
  formatQuantity,
  formatRepetition,
  joinClauses,
  joinWithOperator,
} from './figureDescriptions/phrases';
import * as vocabulary from './figureDescriptions/vocabulary';

type DescribePicture = (imageId: string) => string;

function describeGroup(
  {image, count, crossedOut}: Omit<FigureOf<'group'>, 'kind'>,
  describePicture: DescribePicture,
): string {
  if (count === 0) {
    return 'mulțime fără niciun element';
  }
  return joinClauses(
    formatRepetition(describePicture(image), count),
    crossedOut !== undefined &&
      `dintre care ${formatQuantity(
        crossedOut,
        'un desen tăiat',
        'desene tăiate',
      )}`,
  );
}

function describePosition(
  {image, relation, reference}: FigureOf<'position'>,
  describePicture: DescribePicture,
): string {
  const name = describePicture(reference);
  const target = relation === 'between' ? `${name} și ${name}` : name;
  return `${describePicture(image)} ${
    vocabulary.RELATION_PHRASES[relation]
  } ${target}`;
}

function describeGlyph({glyph, style}: FigureOf<'glyph'>): string {
  if (style === 'pattern') {
    return `semn grafic: ${vocabulary.PATTERN_NAMES[glyph]}`;
  }
  if (/\d/.test(glyph)) {
    return `cifra ${glyph}`;
  }
  const letterCase = glyph === glyph.toUpperCase() ? 'mare' : 'mic';
  return `litera ${glyph} ${letterCase} ${vocabulary.GLYPH_STYLE_NAMES[style]}`;
}

function describeColors({colors, isMix}: FigureOf<'colors'>): string {
  const names = colors.map(color =>
    color === UNKNOWN_MARK
      ? describeLabel(color)
      : vocabulary.COLOR_NAMES[color],
  );
  return isMix
    ? `${names.slice(0, -1).join(' plus ')} egal ${names[names.length - 1]}`
    : names.join(', ');
}

/** Returns the Romanian text that a screen reader speaks in place of `figure`. */
export function describeFigure(
  figure: Figure,
  describePicture: DescribePicture,
): string {
  switch (figure.kind) {
    case 'group':
      return describeGroup(figure, describePicture);
    case 'groups':
      return joinWithOperator(
        figure.groups.map(group => describeGroup(group, describePicture)),
        figure.operator,
      );
    case 'equalGroups':
      return `${formatQuantity(
        figure.groupCount,
        'o grupă',
        'grupe',
      )}; în fiecare grupă: ${describeGroup(figure, describePicture)}`;
    case 'row':
      return joinWithOperator(
        figure.images.map(image =>
          image === UNKNOWN_MARK
            ? describeLabel(image)
            : describePicture(image),
        ),
        figure.operator,
      );
    case 'position':
      return describePosition(figure, describePicture);
    case 'scaled':
      return `${describePicture(figure.image)}, mărime ${
        vocabulary.SIZE_NAMES[figure.size]
      }`;
    case 'numberLine':
      return mathematics.describeNumberLine(figure);
    case 'baseTen':
      return `cuburi grupate; ${mathematics.describePlaceValues(figure.value)}`;
    case 'abacus':
      return `numărătoare cu bile; ${mathematics.describePlaceValues(
        figure.value,
      )}`;
    case 'fraction':
      return mathematics.describeFraction(figure);
    case 'columnOperation':
      return joinClauses(
        `calcul scris: ${figure.operands.join(
          ` ${vocabulary.OPERATOR_NAMES[figure.operator]} `,
        )}`,
        figure.showResult && `egal ${computeOperationResult(figure)}`,
      );
    case 'segments':
      return mathematics.describeSegments(figure);
    case 'table':
      return `tabel; ${figure.rows
        .map(
          (row, index) =>
            `rândul ${index + 1}: ${row.map(describeLabel).join(', ')}`,
        )
        .join('; ')}`;
    case 'chart':
      return `grafic; ${figure.labels
        .map((label, index) => `${label}: ${figure.values[index]}`)
        .join('; ')}`;
    case 'clock':
      return mathematics.describeClock(figure);
    case 'ruler':
      return `creion așezat pe riglă, de la 0 până la ${figure.length}`;
    case 'money':
      return mathematics.describeMoney(figure);
    case 'balance':
      return mathematics.describeBalance(figure);
    case 'thermometer':
      return `termometru care arată ${formatQuantity(
        figure.degrees,
        'un grad',
        'grade',
      )}`;
    case 'shape':
      return mathematics.describeShape(figure);
    case 'shapes':
      return joinWithOperator(
        figure.names.map((name, index) =>
          name === UNKNOWN_MARK
            ? describeLabel(name)
            : mathematics.describeColoredName(
                vocabulary.SHAPE_NAMES[name],
                figure.colors?.[index],
              ),
        ),
      );
    case 'solid':
      return mathematics.describeColoredName(
        vocabulary.SOLID_NAMES[figure.name],
        figure.color,
      );
    case 'net':
      return `desfășurare cu ${vocabulary.NET_FACES[figure.name]}`;
    case 'line':
      return vocabulary.LINE_NAMES[figure.name];
    case 'angle':
      return `unghi de ${formatQuantity(figure.degrees, 'un grad', 'grade')}`;
    case 'grid':
      return mathematics.describeGrid(figure);
    case 'cubes':
      return `corp din cuburi mici: ${figure.length} pe lungime, ${figure.width} pe lățime, ${figure.height} pe înălțime`;
    case 'text':
      return describeLabel(figure.text);
    case 'tiles':
      return joinWithOperator(
        figure.tiles.map((tile, index) =>
          joinClauses(
            describeLabel(tile),
            index + 1 === figure.marked && 'căsuța colorată',
          ),
        ),
      );
    case 'glyph':
      return describeGlyph(figure);
    case 'colors':
      return describeColors(figure);
    case 'staff':
      return joinClauses(
        'portativ cu cheia sol',
        ...figure.notes.map(note => `notă ${vocabulary.NOTE_POSITIONS[note]}`),
      );
    case 'rhythm':
      return joinClauses(
        figure.beats && `măsura de ${figure.beats} pătrimi`,
        ...figure.symbols.map(symbol => vocabulary.RHYTHM_NAMES[symbol]),
      );
    case 'sounds':
      return figure.sounds
        .map(sound => vocabulary.SOUND_NAMES[sound])
        .join(', ');
    case 'compass':
      return joinClauses(
        'roza vânturilor',
        !figure.hideLabels && 'cu N sus, E în dreapta, S jos și V în stânga',
        figure.marked &&
          `vârful roșu arată ${vocabulary.COMPASS_DIRECTIONS[figure.marked]}`,
      );
    case 'countyMap':
      return figure.counties.length === 0
        ? 'harta României, cu județe'
        : `harta României, pe care am colorat: ${figure.counties.join(', ')}`;
    case 'timeline':
      return `axa timpului; ${figure.events
        .map(({time, label}) =>
          joinClauses(describeLabel(time), label && describeLabel(label)),
        )
        .join('; ')}`;
  }
}
