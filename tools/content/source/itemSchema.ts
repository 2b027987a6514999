import * as v from 'valibot';
import {figureSchema, type Figure} from '../../../src/domain/content/figure';
import {
  glyphStyleSchema,
  type GlyphTemplate,
} from '../../../src/domain/content/glyph';
import {getGlyphTemplate} from '../glyphs/getGlyphTemplate';

/** Text with speech marks. YAML reads a label such as 12 as a number. */
export const textSchema = v.pipe(
  v.union(
    [v.string(), v.number()],
    issue =>
      `expected text but received ${issue.received}; quote a text that contains ": "`,
  ),
  v.transform(String),
  v.trim(),
  v.nonEmpty('the text is empty'),
);

export const glyphEntries = {
  glyph: textSchema,
  style: v.optional(glyphStyleSchema, 'print'),
};

type GlyphReference = Pick<GlyphTemplate, 'glyph' | 'style'>;

export function describeUnknownGlyph({glyph, style}: GlyphReference): string {
  return `unknown glyph "${glyph}" in style ${style}`;
}

const glyphFigureSchema = v.pipe(
  v.strictObject({kind: v.literal('glyph'), ...glyphEntries}),
  v.rawTransform(({dataset: {value}, addIssue, NEVER}): Figure => {
    const template = getGlyphTemplate(value.glyph, value.style);
    if (template === undefined) {
      addIssue({message: describeUnknownGlyph(value)});
      return NEVER;
    }
    return {kind: 'glyph', ...template};
  }),
);

/** A picture name or a figure. */
export type ImageSource = string | Figure;

function isMapping(input: unknown): input is Record<string, unknown> {
  return typeof input === 'object' && input !== null && !Array.isArray(input);
}

// Unlike a union, a lazy schema reports the issues of the intended form only.
export const imageSchema: v.GenericSchema<unknown, ImageSource> = v.lazy(
  input => {
    if (!isMapping(input)) {
      return v.string();
    }
    return input.kind === 'glyph' ? glyphFigureSchema : figureSchema;
  },
);

export interface ItemSource {
  text?: string;
  image?: ImageSource;
  say?: string;
}

const itemMappingSchema = v.pipe(
  v.strictObject({
    text: v.optional(textSchema),
    image: v.optional(imageSchema),
    say: v.optional(textSchema),
  }),
  v.check(
    item => item.text !== undefined || item.image !== undefined,
    'an item needs text or an image',
  ),
);

const textItemSchema = v.pipe(
  textSchema,
  v.transform((text): ItemSource => ({text})),
);

export const itemSchema: v.GenericSchema<unknown, ItemSource> = v.lazy(input =>
  isMapping(input) ? itemMappingSchema : textItemSchema,
);
