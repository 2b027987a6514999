import type {Grade} from '../domain/grade';
import sprites from './sprites.json';

export const SPRITE_CELL_COUNT = sprites.size;
const TRANSPARENT_KEY = '.';
/** Exhaling drops this row of the belly, so the body sinks by one cell and the feet stay. */
const BELLY_ROW_INDEX = 26;

export type Pose = keyof typeof sprites.poses;
type LayerName = keyof typeof sprites.layers;

/** The variant of each layer, such as `{eyes: 'open', mouth: 'smile', …}`. */
export type SpriteFrame = Record<LayerName, string> & {isExhaling?: boolean};

interface SpritePath {
  color: string;
  /** SVG path data, in cells. */
  data: string;
}

interface Layer {
  x: number;
  y: number;
  rows: string[];
}

const layers: Record<LayerName, Record<string, Layer>> = sprites.layers;
const LAYER_NAMES = Object.keys(layers) as LayerName[];
const pathsByFrame = new Map<string, SpritePath[]>();

export function getPoseFrame(pose: Pose): SpriteFrame {
  return sprites.poses[pose];
}

export function getAssistantName(grade: Grade): string {
  return sprites.assistants[grade].displayName;
}

function composeCells(grade: Grade, frame: SpriteFrame): string[][] {
  const cells = sprites.assistants[grade].body.map(row => [...row]);
  for (const layerName of LAYER_NAMES) {
    const {x, y, rows} = layers[layerName][frame[layerName]];
    rows.forEach((row, rowIndex) =>
      [...row].forEach((key, columnIndex) => {
        if (key !== TRANSPARENT_KEY) {
          cells[y + rowIndex][x + columnIndex] = key;
        }
      }),
    );
  }
  if (frame.isExhaling) {
    cells.splice(BELLY_ROW_INDEX, 1);
    cells.unshift([]);
  }
  return cells;
}

/** Returns one rectangle for each horizontal run of cells whose palette key is in `keys`. */
function createPathData(rows: string[], keys: string[]): string {
  const runPattern = new RegExp(`[${keys.join('')}]+`, 'g');
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(runPattern)].map(
        run => `M${run.index} ${y}h${run[0].length}v1h-${run[0].length}z`,
      ),
    )
    .join('');
}

function createSpritePaths(grade: Grade, frame: SpriteFrame): SpritePath[] {
  const rows = composeCells(grade, frame).map(row => row.join(''));
  const countCells = (key: string): number =>
    rows.join('').split(key).length - 1;
  const [outline, ...fills] = Object.entries(sprites.assistants[grade].palette);
  const usedFills = fills
    .filter(([key]) => countCells(key) > 0)
    .sort(([first], [second]) => countCells(second) - countCells(first));
  const palette = [outline, ...usedFills];
  // Each path also lies under the colours drawn after it, so no seam shows between them.
  return palette.map(([, color], index) => ({
    color,
    data: createPathData(
      rows,
      palette.slice(index).map(([key]) => key),
    ),
  }));
}

/** Returns one path per colour, in drawing order. */
export function getSpritePaths(grade: Grade, frame: SpriteFrame): SpritePath[] {
  const cacheKey = [
    grade,
    frame.isExhaling,
    ...LAYER_NAMES.map(name => frame[name]),
  ].join();
  const paths = pathsByFrame.get(cacheKey) ?? createSpritePaths(grade, frame);
  pathsByFrame.set(cacheKey, paths);
  return paths;
}
