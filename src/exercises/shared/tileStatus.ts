import type {IconName} from '../../components/Icon';
import type {Hue} from '../../domain/hue';
import type {ExercisePhase} from '../../domain/lessonSession';
import {exerciseStrings} from '../../strings/exercises';
import {
  getTintSurface,
  hues,
  PLAIN_SURFACE,
  type SurfaceColors,
} from '../../theme/colors';

export type TileStatus =
  | 'plain'
  | 'fixed'
  | 'dimmed'
  | 'selected'
  | 'correct'
  | 'locked'
  | 'retry';

interface StatusAppearance {
  hue: Hue;
  icon: IconName;
  /** The state in words, where no accessibility state says it. */
  label?: string;
}

export const statusAppearances: Partial<Record<TileStatus, StatusAppearance>> =
  {
    selected: {hue: 'blue', icon: 'record'},
    correct: {hue: 'green', icon: 'check-bold', label: exerciseStrings.correct},
    locked: {hue: 'green', icon: 'lock', label: exerciseStrings.locked},
    retry: {hue: 'orange', icon: 'replay', label: exerciseStrings.retry},
  };

/** Sets the items that stay in place apart from the white tiles that move. */
const FIXED_SURFACE: SurfaceColors = {
  face: hues.violet.tint,
  outline: hues.violet.tint,
  edge: `${hues.violet.base}66`,
};

export function getStatusSurface(
  status: TileStatus,
  isSpoken = false,
): SurfaceColors {
  const hue = statusAppearances[status]?.hue;
  if (hue !== undefined) {
    return getTintSurface(hue);
  }
  if (isSpoken) {
    return getTintSurface('yellow');
  }
  return status === 'fixed' ? FIXED_SURFACE : PLAIN_SURFACE;
}

export function isAnswerRevealed(phase: ExercisePhase): boolean {
  return phase === 'correct' || phase === 'answerShown';
}

/** Returns the status of a control that holds the whole answer, given its status while answering. */
export function getAnswerStatus(
  phase: ExercisePhase,
  answeringStatus: TileStatus,
): TileStatus {
  if (isAnswerRevealed(phase)) {
    return 'correct';
  }
  return phase === 'hint' ? 'retry' : answeringStatus;
}
