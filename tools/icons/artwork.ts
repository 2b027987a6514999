import sharp from 'sharp';
import {
  getPoseFrame,
  getSpritePaths,
  SPRITE_CELL_COUNT,
  type Pose,
} from '../../src/assistant/spritePaths';
import type {Grade} from '../../src/domain/grade';
import {colors, hues} from '../../src/theme/colors';

/** SVG elements on a square canvas whose side is `size` units. */
export interface Artwork {
  size: number;
  elements: string;
}

/** An adaptive icon layer is 108 dp wide, of which a launcher shows the central 72. */
export const ADAPTIVE_ICON_SIZE_DP = 108;
export const LAUNCH_SIZE_DP = 300;

const ADAPTIVE_CELL_COUNT = 64;
/** The part of the adaptive layers that a non-adaptive icon shows. */
const CROPPED_CELL_COUNT = 40;
const WORDMARK_FONT_PATH = 'assets/fonts/Baloo2-ExtraBold.ttf';

function drawAssistant(grade: Grade, pose: Pose, transform: string): string {
  const paths = getSpritePaths(grade, getPoseFrame(pose)).map(
    ({color, data}) => `<path fill="${color}" d="${data}"/>`,
  );
  return `<g transform="${transform}">${paths.join('')}</g>`;
}

function drawIconBackground(): string {
  const center = ADAPTIVE_CELL_COUNT / 2;
  const rays = Array.from(
    {length: 12},
    (_, index) =>
      `<path d="M0 0L-6 -46H6Z" transform="translate(${center} ${center}) rotate(${
        index * 30
      })"/>`,
  );
  return `
    <radialGradient id="glow">
      <stop stop-color="${hues.blue.tint}"/>
      <stop offset="0.8" stop-color="${hues.blue.base}"/>
    </radialGradient>
    <rect width="${ADAPTIVE_CELL_COUNT}" height="${ADAPTIVE_CELL_COUNT}" fill="url(#glow)"/>
    <g fill="white" opacity="0.18">${rays.join('')}</g>`;
}

function drawIconForeground(): string {
  const offset = (ADAPTIVE_CELL_COUNT - SPRITE_CELL_COUNT) / 2;
  return drawAssistant(0, 'greet', `translate(${offset} ${offset - 1})`);
}

export function createAdaptiveLayers(): Record<
  'background' | 'foreground' | 'monochrome',
  Artwork
> {
  const size = ADAPTIVE_CELL_COUNT;
  // A themed icon uses alpha only, so the dark outline and features become opaque.
  const monochromeFilter = `
    <filter id="ink" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -0.5 -1.2 0 0 1.45"/>
      <feComposite in2="SourceAlpha" operator="in"/>
    </filter>`;
  return {
    background: {size, elements: drawIconBackground()},
    foreground: {size, elements: drawIconForeground()},
    monochrome: {
      size,
      elements: `${monochromeFilter}<g filter="url(#ink)">${drawIconForeground()}</g>`,
    },
  };
}

/** `cornerRadius` is in cells. iOS needs 0, because it applies its own mask. */
export function createIcon(cornerRadius: number): Artwork {
  const size = CROPPED_CELL_COUNT;
  const offset = (size - ADAPTIVE_CELL_COUNT) / 2;
  return {
    size,
    elements: `
      <clipPath id="corners"><rect width="${size}" height="${size}" rx="${cornerRadius}"/></clipPath>
      <g clip-path="url(#corners)">
        <g transform="translate(${offset} ${offset})">${drawIconBackground()}${drawIconForeground()}</g>
      </g>`,
  };
}

export async function createLaunchArtwork(): Promise<Artwork> {
  const wordmark = await sharp({
    text: {
      text: `<span foreground="${colors.textOnBase}">Cubulici</span>`,
      font: 'Baloo 2 ExtraBold 240',
      fontfile: WORDMARK_FONT_PATH,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  const assistants = [
    drawAssistant(3, 'idle', 'translate(78 40) scale(2)'),
    drawAssistant(4, 'encourage', 'translate(158 40) scale(2)'),
    drawAssistant(1, 'greet', 'translate(38 116) scale(2)'),
    drawAssistant(0, 'celebrate', 'translate(118 116) scale(2)'),
    drawAssistant(2, 'encourage', 'translate(198 116) scale(2)'),
  ];
  return {
    size: LAUNCH_SIZE_DP,
    elements: `${assistants.join('')}
      <image x="40" y="204" width="220" height="48" href="data:image/png;base64,${wordmark.toString(
        'base64',
      )}"/>`,
  };
}
