import type {FigureColor, FigureOf} from '../../../src/domain/content/figure';

export const COLOR_NAMES: Record<FigureColor, string> = {
  red: 'roșu',
  orange: 'portocaliu',
  yellow: 'galben',
  green: 'verde',
  blue: 'albastru',
  violet: 'violet',
  pink: 'roz',
  brown: 'maro',
  black: 'negru',
  white: 'alb',
  grey: 'gri',
  lightBlue: 'albastru-deschis',
  darkBlue: 'albastru-închis',
  lightGreen: 'verde-deschis',
  darkGreen: 'verde-închis',
  darkRed: 'roșu-închis',
};

export const SHAPE_NAMES: Record<FigureOf<'shape'>['name'], string> = {
  circle: 'cerc',
  semicircle: 'semicerc',
  oval: 'oval',
  square: 'pătrat',
  rectangle: 'dreptunghi',
  triangle: 'triunghi',
  rightTriangle: 'triunghi cu un unghi drept',
  rhombus: 'romb',
  parallelogram: 'paralelogram',
  trapezoid: 'trapez',
  pentagon: 'pentagon',
  hexagon: 'hexagon',
  star: 'stea',
  heart: 'inimă',
};

export const SOLID_NAMES: Record<FigureOf<'solid'>['name'], string> = {
  cube: 'cub',
  cuboid: 'cuboid',
  sphere: 'sferă',
  cylinder: 'cilindru',
  cone: 'con',
  pyramid: 'piramidă',
};

export const NET_FACES: Record<FigureOf<'net'>['name'], string> = {
  cube: 'șase pătrate egale',
  cuboid: 'șase dreptunghiuri, egale două câte două',
  cylinder: 'un dreptunghi și două cercuri',
  cone: 'un cerc și o parte de cerc, ca un evantai',
  pyramid: 'un pătrat și patru triunghiuri',
};

export const LINE_NAMES: Record<FigureOf<'line'>['name'], string> = {
  point: 'punct',
  straight: 'linie dreaptă, fără capete',
  ray: 'linie dreaptă, cu un singur capăt',
  segment: 'linie dreaptă, cu două capete',
  horizontal: 'linie orizontală',
  vertical: 'linie verticală',
  oblique: 'linie oblică',
  broken: 'linie frântă deschisă',
  closedBroken: 'linie frântă închisă',
  curved: 'linie curbă deschisă',
  closedCurve: 'linie curbă închisă',
  wavy: 'linie ondulată',
  spiral: 'spirală',
  dotted: 'linie punctată',
  thick: 'linie groasă',
  thin: 'linie subțire',
  parallel: 'două drepte care nu se întâlnesc',
  perpendicular: 'două drepte care se întâlnesc în unghi drept',
  intersecting: 'două drepte care se întâlnesc, dar nu în unghi drept',
};

export const AXIS_NAMES = {
  vertical: 'verticală',
  horizontal: 'orizontală',
  diagonal: 'oblică',
};

export const OPERATOR_NAMES = {
  '+': 'plus',
  '-': 'minus',
  '×': 'ori',
  '=': 'egal',
  '<': 'mai mic decât',
  '>': 'mai mare decât',
  arrow: 'săgeată spre',
  '?': 'semn lipsă',
};

/** Each phrase ends in a preposition that takes the undeclined noun. */
export const RELATION_PHRASES: Record<
  FigureOf<'position'>['relation'],
  string
> = {
  above: 'deasupra, față de',
  below: 'sub',
  on: 'pe',
  left: 'în stânga, față de',
  right: 'în dreapta, față de',
  behind: 'în spate, față de',
  inFront: 'în față, raportat la',
  inside: 'în interiorul unui contur cu',
  outside: 'în afara unui contur cu',
  between: 'între',
};

export const SIZE_NAMES = {small: 'mică', medium: 'mijlocie', large: 'mare'};

export const RHYTHM_NAMES: Record<
  FigureOf<'rhythm'>['symbols'][number],
  string
> = {
  whole: 'notă întreagă',
  half: 'doime',
  quarter: 'pătrime',
  eighth: 'optime',
  eighthPair: 'două optimi',
  wholeRest: 'pauză de notă întreagă',
  halfRest: 'pauză de doime',
  quarterRest: 'pauză de pătrime',
  eighthRest: 'pauză de optime',
  barLine: 'bară de măsură',
  repeat: 'semn de repetiție',
  '?': 'semnul întrebării',
};

export const NOTE_POSITIONS: Record<
  FigureOf<'staff'>['notes'][number],
  string
> = {
  do: 'pe linia suplimentară de jos',
  re: 'sub prima linie',
  mi: 'pe prima linie',
  fa: 'în primul spațiu',
  sol: 'pe linia a doua',
  la: 'în spațiul al doilea',
  si: 'pe linia a treia',
  do2: 'în spațiul al treilea',
};

export const SOUND_NAMES = {
  short: 'sunet scurt',
  long: 'sunet lung',
  low: 'sunet jos',
  middle: 'sunet mijlociu',
  high: 'sunet înalt',
};

export const COMPASS_DIRECTIONS = {
  N: 'în sus',
  NE: 'în dreapta sus',
  E: 'spre dreapta',
  SE: 'în dreapta jos',
  S: 'în jos',
  SV: 'în stânga jos',
  V: 'spre stânga',
  NV: 'în stânga sus',
};

export const GLYPH_STYLE_NAMES = {print: 'de tipar', cursive: 'de mână'};

export const PATTERN_NAMES: Record<string, string> = {
  vertical: 'linii verticale',
  horizontal: 'linii orizontale',
  oblique: 'linii oblice',
  oval: 'oval',
  loop: 'buclă',
  hook: 'cârlig',
  wave: 'val',
  zigzag: 'zigzag',
  spiral: 'spirală',
};
