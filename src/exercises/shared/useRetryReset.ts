import {useState} from 'react';
import type {ExercisePhase} from '../../domain/lessonSession';

/**
 * Calls `resetDraft` when the second attempt starts. It runs during rendering, so no
 * frame shows the old draft, and may only set state of the calling component.
 */
export function useRetryReset(
  phase: ExercisePhase,
  resetDraft: () => void,
): void {
  const [previousPhase, setPreviousPhase] = useState(phase);
  if (phase !== previousPhase) {
    setPreviousPhase(phase);
    if (previousPhase === 'hint') {
      resetDraft();
    }
  }
}
