import type {Point} from '../../domain/content/glyph';

/** Parallel lists, ready for `interpolate`: element `n` of each describes the hand at `timesMs[n]`. */
interface HandKeyframes {
  timesMs: number[];
  xs: number[];
  ys: number[];
  /** 1 while the finger touches the screen, otherwise 0. */
  pressures: number[];
  opacities: number[];
}

const FADE_MS = 250;
const TRAVEL_MS = 450;
const PRESS_MS = 160;
const REST_MS = 700;
const STROKE_SPEED_DP_PER_MS = 0.2;

/** The hand presses at the first point of each stroke, follows it, and lifts at its last point. */
export function createHandKeyframes(
  strokes: readonly Point[][],
): HandKeyframes {
  const keyframes: HandKeyframes = {
    timesMs: [],
    xs: [],
    ys: [],
    pressures: [],
    opacities: [],
  };
  let timeMs = 0;
  let position = strokes[0][0];

  function addKeyframe(
    durationMs: number,
    pressure: number,
    opacity = 1,
  ): void {
    timeMs += durationMs;
    keyframes.timesMs.push(timeMs);
    keyframes.xs.push(position.x);
    keyframes.ys.push(position.y);
    keyframes.pressures.push(pressure);
    keyframes.opacities.push(opacity);
  }

  addKeyframe(0, 0, 0);
  addKeyframe(FADE_MS, 0);
  for (const [firstPoint, ...laterPoints] of strokes) {
    position = firstPoint;
    addKeyframe(TRAVEL_MS, 0);
    addKeyframe(PRESS_MS, 1);
    for (const point of laterPoints) {
      const distance = Math.hypot(point.x - position.x, point.y - position.y);
      position = point;
      addKeyframe(distance / STROKE_SPEED_DP_PER_MS, 1);
    }
    addKeyframe(PRESS_MS, 0);
  }
  addKeyframe(FADE_MS, 0, 0);
  addKeyframe(REST_MS, 0, 0);
  return keyframes;
}
