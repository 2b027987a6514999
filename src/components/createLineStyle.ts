import {Platform, type TextStyle} from 'react-native';
import {naturalLineHeightRatios} from '../theme/typography';

interface LineMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/**
 * Returns the metrics multiplied by `scale`, with padding for the glyphs that overflow a
 * `lineHeight` below the font's natural one. Both platforms clip text to its view.
 * iOS removes the whole difference above the glyphs, which raises them and cuts Î and Ă.
 * Android removes half on each side, which cuts the commas of ș and ț.
 * A negative margin cancels the padding, so the layout does not change.
 */
export function createLineStyle(
  {fontFamily, fontSize, lineHeight}: LineMetrics,
  scale: number,
): TextStyle {
  const naturalLineHeight = fontSize * naturalLineHeightRatios[fontFamily];
  const overflow = (Math.max(0, naturalLineHeight - lineHeight) * scale) / 2;
  return {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    [Platform.OS === 'ios' ? 'paddingTop' : 'paddingBottom']: overflow,
    marginBottom: -overflow,
  };
}
