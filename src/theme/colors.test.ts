import {HUES} from '../domain/hue';
import {colors, hues} from './colors';

const MINIMUM_TEXT_CONTRAST = 4.5;

/** WCAG relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...pair) {
  const luminances = pair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const neutralPairs = [
  colors.background,
  colors.card,
  colors.mutedSurface,
].flatMap(ground => [
  [colors.text, ground],
  [colors.secondaryText, ground],
]);

const huePairs = HUES.map(hue => hues[hue]).flatMap(
  ({tint, base, dark, darkest}) => [
    [colors.text, tint],
    [colors.secondaryText, tint],
    [darkest, tint],
    [colors.textOnBase, base],
    [colors.textOnDark, dark],
  ],
);

test.each([...neutralPairs, ...huePairs, [colors.text, colors.wordHighlight]])(
  'text in %s on %s reaches the WCAG contrast',
  (textColor, groundColor) => {
    expect(getContrast(textColor, groundColor)).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  },
);
