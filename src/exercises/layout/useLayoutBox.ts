import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {clampValue, type LayoutBox, type Size} from './geometry';

const MAXIMUM_FONT_SCALE = 2;

export function useLayoutBox({width, height}: Size): LayoutBox {
  const fontScale = clampValue(
    useWindowDimensions().fontScale,
    1,
    MAXIMUM_FONT_SCALE,
  );
  return useMemo(
    () => ({width: Math.floor(width), height: Math.floor(height), fontScale}),
    [width, height, fontScale],
  );
}
