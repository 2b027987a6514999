import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {parse} from 'yaml';

import {GlyphStyle, glyphStyleSchema} from '../../../src/domain/content/glyph';

const GLYPHS_DIRECTORY = path.join(__dirname, '../../../content/glyphs');

const glyphFileSchema = v.strictObject({
  style: glyphStyleSchema,
  middleLine: v.number(),
  slantDegrees: v.optional(v.number(), 0),
  glyphs: v.record(v.string(), v.pipe(v.array(v.string()), v.nonEmpty())),
});

/** A glyph in design units: the top line is at y = 0 and the baseline at y = 100. */
export interface GlyphSource {
  glyph: string;
  style: GlyphStyle;
  middleLine: number;
  /** The lean to the right that is applied to the upright `svgPaths`. */
  slantDegrees: number;
  /** One SVG path per stroke, in writing order. */
  svgPaths: string[];
}

function readGlyphFile(fileName: string): GlyphSource[] {
  const text = readFileSync(path.join(GLYPHS_DIRECTORY, fileName), 'utf8');
  const result = v.safeParse(glyphFileSchema, parse(text));
  if (!result.success) {
    throw new Error(
      `Invalid glyph file ${fileName}:\n${v.summarize(result.issues)}`,
    );
  }
  const {glyphs, ...sharedFields} = result.output;
  return Object.entries(glyphs).map(([glyph, svgPaths]) => ({
    ...sharedFields,
    glyph,
    svgPaths,
  }));
}

export function readGlyphSources(): GlyphSource[] {
  return readdirSync(GLYPHS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.yaml'))
    .sort()
    .flatMap(readGlyphFile);
}
