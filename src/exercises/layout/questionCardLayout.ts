import {isCalculation} from '../../components/figures/textMetrics';
import type {Illustration} from '../../domain/content/exercise';
import {EDGE_DEPTH, OUTLINE_WIDTH} from '../../theme/layout';
import {clampValue, type LayoutBox, type Size} from './geometry';
import {getAspectRatio} from './itemMetrics';
import {
  fitFontSize,
  getSingleLineFontSize,
  LESSON_FONT_SIZE,
  measureTextHeight,
} from './textMetrics';

/** The card above the options: an illustration, a text or both. */
export interface QuestionCardLayout {
  height: number;
  illustrationSize: Size;
  fontSize: number;
}

interface QuestionCardContent {
  illustration: Illustration | undefined;
  text: string;
  /** Height that the text needs beyond its lines, such as that of an inline blank. */
  extraTextHeight?: number;
}

export const CARD_PADDING = {horizontal: 10, vertical: 6};
export const CARD_GAP = 4;
const HORIZONTAL_INSET = 2 * (OUTLINE_WIDTH + CARD_PADDING.horizontal);
const VERTICAL_INSET = 2 * (OUTLINE_WIDTH + CARD_PADDING.vertical) + EDGE_DEPTH;
const MINIMUM_ILLUSTRATION_HEIGHT = 56;
const MAXIMUM_PICTURE_HEIGHT = 168;
const MAXIMUM_FONT_SIZE = 28;
const CAPTION_FONT_SIZE = 25;
/** The share of the card that its text may take by growing, with and without an illustration. */
const CAPTION_SHARE = 0.3;
const TEXT_SHARE = 0.75;
/** The margin that the card adds around its content when there is room. */
const SPARE_MARGIN = 40;

export function createQuestionCardLayout(
  {illustration, text, extraTextHeight = 0}: QuestionCardContent,
  box: LayoutBox,
  availableHeight: number,
): QuestionCardLayout {
  const width = box.width - HORIZONTAL_INSET;
  const innerHeight = availableHeight - VERTICAL_INSET - extraTextHeight;
  const isIllustrated = illustration !== undefined;
  const singleLineSize = getSingleLineFontSize([text], width);
  const isKeptOnOneLine =
    isCalculation(text) && singleLineSize >= LESSON_FONT_SIZE;
  const fontSize = fitFontSize(
    [text],
    {width, height: innerHeight * (isIllustrated ? CAPTION_SHARE : TEXT_SHARE)},
    Math.min(
      isIllustrated ? CAPTION_FONT_SIZE : MAXIMUM_FONT_SIZE,
      isKeptOnOneLine ? singleLineSize : Infinity,
    ),
    box.fontScale,
  );
  const textHeight =
    measureTextHeight(text, fontSize, width) + (isIllustrated ? CARD_GAP : 0);
  const illustrationHeight = isIllustrated
    ? clampValue(
        innerHeight - textHeight,
        MINIMUM_ILLUSTRATION_HEIGHT * box.fontScale,
        illustration.figure === undefined
          ? MAXIMUM_PICTURE_HEIGHT
          : Math.ceil(width / getAspectRatio(illustration)),
      )
    : 0;
  const contentHeight =
    illustrationHeight + textHeight + extraTextHeight + VERTICAL_INSET;
  const margin = isIllustrated ? SPARE_MARGIN : 2 * SPARE_MARGIN;
  return {
    height: clampValue(availableHeight, contentHeight, contentHeight + margin),
    illustrationSize: {width, height: illustrationHeight},
    fontSize,
  };
}
