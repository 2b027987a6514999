import * as v from 'valibot';
import {createIntegerSchema} from '../integerSchema';
import {COUNTY_NAMES} from './counties';
import {findFigureProblem} from './figureConsistency';
import {
  axisSchema,
  colorSchema,
  labelSchema,
  operatorSchema,
  shapeNameSchema,
  solidNameSchema,
  UNKNOWN_MARK,
  unknownSchema,
} from './figureFields';
import {glyphTemplateSchema} from './glyph';
import {createListSchema} from './listSchema';

export {UNKNOWN_MARK, type FigureColor} from './figureFields';

const groupEntries = {
  image: v.string(),
  count: createIntegerSchema(0, 31),
  crossedOut: v.optional(createIntegerSchema(1, 31)),
};

const pictureFigureSchemas = [
  v.strictObject({kind: v.literal('group'), ...groupEntries}),
  v.strictObject({
    kind: v.literal('groups'),
    groups: createListSchema(v.strictObject(groupEntries), 2, 3),
    operator: v.optional(operatorSchema),
  }),
  v.strictObject({
    kind: v.literal('equalGroups'),
    image: v.string(),
    groupCount: createIntegerSchema(1, 6),
    count: createIntegerSchema(1, 10),
  }),
  v.strictObject({
    kind: v.literal('row'),
    images: createListSchema(v.string(), 2, 7),
    operator: v.optional(operatorSchema),
  }),
  v.strictObject({
    kind: v.literal('position'),
    image: v.string(),
    relation: v.picklist([
      'above',
      'below',
      'on',
      'left',
      'right',
      'behind',
      'inFront',
      'inside',
      'outside',
      'between',
    ]),
    reference: v.string(),
  }),
  v.strictObject({
    kind: v.literal('scaled'),
    image: v.string(),
    size: v.picklist(['small', 'medium', 'large']),
  }),
] as const;

const numberFigureSchemas = [
  v.strictObject({
    kind: v.literal('numberLine'),
    from: createIntegerSchema(0),
    to: createIntegerSchema(1),
    step: v.optional(createIntegerSchema(1), 1),
    marked: v.optional(v.array(v.number())),
    hidden: v.optional(v.array(v.number())),
    jump: v.optional(v.tuple([v.number(), v.number()])),
  }),
  v.strictObject({
    kind: v.literal('baseTen'),
    value: createIntegerSchema(1, 9999),
  }),
  v.strictObject({
    kind: v.literal('abacus'),
    value: createIntegerSchema(1, 999999),
  }),
  v.strictObject({
    kind: v.literal('fraction'),
    numerator: createIntegerSchema(0, 100),
    denominator: createIntegerSchema(1, 100),
    shape: v.optional(v.picklist(['circle', 'bar', 'grid']), 'circle'),
    showLabel: v.optional(v.boolean()),
  }),
  v.strictObject({
    kind: v.literal('columnOperation'),
    operands: v.tuple([createIntegerSchema(0), createIntegerSchema(0)]),
    operator: v.picklist(['+', '-', '×']),
    showResult: v.optional(v.boolean()),
  }),
  v.strictObject({
    kind: v.literal('segments'),
    rows: createListSchema(
      v.strictObject({
        label: v.optional(labelSchema),
        parts: createListSchema(v.pipe(v.number(), v.gtValue(0)), 1, 8),
        partLabels: v.optional(v.array(labelSchema)),
      }),
      1,
      3,
    ),
    total: v.optional(labelSchema),
  }),
  v.strictObject({
    kind: v.literal('table'),
    rows: createListSchema(createListSchema(labelSchema, 2, 6), 2, 4),
  }),
  v.strictObject({
    kind: v.literal('chart'),
    style: v.optional(v.picklist(['bar', 'line']), 'bar'),
    labels: createListSchema(labelSchema, 2, 5),
    values: createListSchema(v.pipe(v.number(), v.minValue(0)), 2, 5),
  }),
] as const;

const measureFigureSchemas = [
  v.strictObject({
    kind: v.literal('clock'),
    hour: createIntegerSchema(0, 23),
    minute: v.optional(createIntegerSchema(0, 59), 0),
  }),
  v.strictObject({
    kind: v.literal('ruler'),
    length: createIntegerSchema(1, 12),
  }),
  v.strictObject({
    kind: v.literal('money'),
    lei: v.optional(v.array(v.picklist([1, 5, 10, 20, 50, 100, 200, 500]))),
    bani: v.optional(v.array(v.picklist([1, 5, 10, 50]))),
    euro: v.optional(v.array(v.picklist([1, 2, 5, 10, 20, 50, 100, 200]))),
    cents: v.optional(v.array(v.picklist([1, 2, 5, 10, 20, 50]))),
  }),
  v.strictObject({
    kind: v.literal('balance'),
    left: labelSchema,
    right: labelSchema,
    heavier: v.optional(v.picklist(['left', 'right'])),
  }),
  v.strictObject({
    kind: v.literal('thermometer'),
    degrees: createIntegerSchema(0, 100),
  }),
] as const;

const geometryFigureSchemas = [
  v.strictObject({
    kind: v.literal('shape'),
    name: shapeNameSchema,
    color: v.optional(colorSchema, 'blue'),
    axis: v.optional(axisSchema),
    sideLabels: v.optional(v.array(labelSchema)),
  }),
  v.strictObject({
    kind: v.literal('shapes'),
    names: createListSchema(v.union([shapeNameSchema, unknownSchema]), 2, 7),
    colors: v.optional(v.array(colorSchema)),
  }),
  v.strictObject({
    kind: v.literal('solid'),
    name: solidNameSchema,
    color: v.optional(colorSchema, 'orange'),
  }),
  v.strictObject({
    kind: v.literal('net'),
    name: v.picklist(['cube', 'cuboid', 'cylinder', 'cone', 'pyramid']),
  }),
  v.strictObject({
    kind: v.literal('line'),
    name: v.picklist([
      'point',
      'straight',
      'ray',
      'segment',
      'horizontal',
      'vertical',
      'oblique',
      'broken',
      'closedBroken',
      'curved',
      'closedCurve',
      'wavy',
      'spiral',
      'dotted',
      'thick',
      'thin',
      'parallel',
      'perpendicular',
      'intersecting',
    ]),
  }),
  v.strictObject({
    kind: v.literal('angle'),
    degrees: createIntegerSchema(10, 170),
  }),
  v.strictObject({
    kind: v.literal('grid'),
    rows: createListSchema(
      v.pipe(v.string(), v.regex(/^[.rygbov]{1,10}$/)),
      1,
      8,
    ),
    axis: v.optional(v.picklist(['vertical', 'horizontal'])),
    showCoordinates: v.optional(v.boolean()),
  }),
  v.strictObject({
    kind: v.literal('cubes'),
    length: createIntegerSchema(1, 5),
    width: createIntegerSchema(1, 4),
    height: createIntegerSchema(1, 4),
  }),
] as const;

const subjectFigureSchemas = [
  v.strictObject({kind: v.literal('text'), text: labelSchema}),
  v.strictObject({
    kind: v.literal('tiles'),
    tiles: createListSchema(labelSchema, 2, 7),
    marked: v.optional(createIntegerSchema(1, 7)),
  }),
  v.strictObject({kind: v.literal('glyph'), ...glyphTemplateSchema.entries}),
  v.strictObject({
    kind: v.literal('colors'),
    colors: createListSchema(v.union([colorSchema, unknownSchema]), 1, 7),
    isMix: v.optional(v.boolean()),
  }),
  v.strictObject({
    kind: v.literal('staff'),
    notes: createListSchema(
      v.picklist(['do', 're', 'mi', 'fa', 'sol', 'la', 'si', 'do2']),
      0,
      8,
    ),
  }),
  v.strictObject({
    kind: v.literal('rhythm'),
    symbols: createListSchema(
      v.picklist([
        'whole',
        'half',
        'quarter',
        'eighth',
        'eighthPair',
        'wholeRest',
        'halfRest',
        'quarterRest',
        'eighthRest',
        'barLine',
        'repeat',
        UNKNOWN_MARK,
      ]),
      1,
      8,
    ),
    beats: v.optional(v.picklist([2, 3, 4])),
  }),
  v.strictObject({
    kind: v.literal('sounds'),
    sounds: createListSchema(
      v.picklist(['short', 'long', 'low', 'middle', 'high']),
      1,
      6,
    ),
  }),
  v.strictObject({
    kind: v.literal('compass'),
    marked: v.optional(
      v.picklist(['N', 'NE', 'E', 'SE', 'S', 'SV', 'V', 'NV']),
    ),
    hideLabels: v.optional(v.boolean()),
  }),
  v.strictObject({
    kind: v.literal('countyMap'),
    counties: v.array(v.picklist(COUNTY_NAMES)),
  }),
  v.strictObject({
    kind: v.literal('timeline'),
    events: createListSchema(
      v.strictObject({time: labelSchema, label: v.optional(labelSchema)}),
      2,
      4,
    ),
  }),
] as const;

const figureVariantSchema = v.variant('kind', [
  ...pictureFigureSchemas,
  ...numberFigureSchemas,
  ...measureFigureSchemas,
  ...geometryFigureSchemas,
  ...subjectFigureSchemas,
]);

/** A drawn illustration. docs/figures.md describes each kind. */
export const figureSchema = v.pipe(
  figureVariantSchema,
  v.rawCheck(({dataset, addIssue}) => {
    const message = dataset.typed && findFigureProblem(dataset.value);
    if (message) {
      addIssue({message});
    }
  }),
);
export type Figure = v.InferOutput<typeof figureVariantSchema>;
export type FigureOf<Kind extends Figure['kind']> = Extract<
  Figure,
  {kind: Kind}
>;
