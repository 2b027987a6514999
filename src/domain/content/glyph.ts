import * as v from 'valibot';

/** A position as fractions of the square canvas, with y growing downwards. */
const pointSchema = v.object({x: v.number(), y: v.number()});
export type Point = v.InferOutput<typeof pointSchema>;

export const glyphStyleSchema = v.picklist(['print', 'cursive', 'pattern']);
export type GlyphStyle = v.InferOutput<typeof glyphStyleSchema>;

export const glyphTemplateSchema = v.object({
  glyph: v.string(),
  style: glyphStyleSchema,
  /** One polyline per stroke, in writing order. A dot is a stroke of one point. */
  strokePaths: v.array(v.array(pointSchema)),
  /** The y positions of the ruled lines behind the glyph. */
  guideLines: v.object({
    top: v.number(),
    middle: v.number(),
    baseline: v.number(),
  }),
});
export type GlyphTemplate = v.InferOutput<typeof glyphTemplateSchema>;
