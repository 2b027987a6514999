import {readFileSync} from 'node:fs';
import {fonts, naturalLineHeightRatios} from '../../src/theme/typography';

/** Offsets from the OpenType specification. */
const RECORD_TABLE_OFFSET = 8;
const HEAD_UNITS_PER_EM_OFFSET = 18;
const HHEA_ASCENDER_OFFSET = 4;
const HHEA_DESCENDER_OFFSET = 6;

function getTable(font: Buffer, tag: string) {
  return font.subarray(
    font.readUInt32BE(font.indexOf(tag) + RECORD_TABLE_OFFSET),
  );
}

it.each(Object.values(fonts))(
  'declares the natural line height of the file of %s',
  fontFamily => {
    const font = readFileSync(`assets/fonts/${fontFamily}.ttf`);
    const header = getTable(font, 'hhea');
    const height =
      header.readInt16BE(HHEA_ASCENDER_OFFSET) -
      header.readInt16BE(HHEA_DESCENDER_OFFSET);
    const unitsPerEm = getTable(font, 'head').readUInt16BE(
      HEAD_UNITS_PER_EM_OFFSET,
    );
    expect(naturalLineHeightRatios[fontFamily]).toBeCloseTo(
      height / unitsPerEm,
    );
  },
);
