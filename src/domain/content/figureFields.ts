import * as v from 'valibot';

/** In a figure, this value stands for the element that the exercise asks for. */
export const UNKNOWN_MARK = '?';

export const colorSchema = v.picklist([
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'violet',
  'pink',
  'brown',
  'black',
  'white',
  'grey',
  'lightBlue',
  'darkBlue',
  'lightGreen',
  'darkGreen',
  'darkRed',
]);
export type FigureColor = v.InferOutput<typeof colorSchema>;

export const shapeNameSchema = v.picklist([
  'circle',
  'semicircle',
  'oval',
  'square',
  'rectangle',
  'triangle',
  'rightTriangle',
  'rhombus',
  'parallelogram',
  'trapezoid',
  'pentagon',
  'hexagon',
  'star',
  'heart',
]);
export const solidNameSchema = v.picklist([
  'cube',
  'cuboid',
  'sphere',
  'cylinder',
  'cone',
  'pyramid',
]);
export const axisSchema = v.picklist(['vertical', 'horizontal', 'diagonal']);
export const labelSchema = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(String),
);
export const unknownSchema = v.literal(UNKNOWN_MARK);
export const operatorSchema = v.picklist([
  '+',
  '-',
  '=',
  '<',
  '>',
  'arrow',
  UNKNOWN_MARK,
]);
