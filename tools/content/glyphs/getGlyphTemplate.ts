import {GlyphStyle, GlyphTemplate} from '../../../src/domain/content/glyph';
import {buildGlyphTemplate} from './buildGlyphTemplate';
import {readGlyphSources} from './readGlyphSources';

let cachedTemplates: GlyphTemplate[] | undefined;

export function listGlyphTemplates(): GlyphTemplate[] {
  cachedTemplates ??= readGlyphSources().map(buildGlyphTemplate);
  return cachedTemplates;
}

export function getGlyphTemplate(
  glyph: string,
  style: GlyphStyle,
): GlyphTemplate | undefined {
  return listGlyphTemplates().find(
    template => template.glyph === glyph && template.style === style,
  );
}
