import {useState} from 'react';
import type {ExercisePhase} from '../../domain/lessonSession';
import {getAnswerStatus, type TileStatus} from './tileStatus';
import {useRetryReset} from './useRetryReset';

interface OptionState {
  status: TileStatus;
  isSelected: boolean;
  isDisabled: boolean;
}

export interface OptionSelection {
  selectedIndex: number | null;
  selectOption: (optionIndex: number) => void;
  getOptionState: (optionIndex: number) => OptionState;
}

/** With two options, disabling the wrong pick would give the answer away. */
const MINIMUM_OPTION_COUNT_FOR_ELIMINATION = 3;

export function useOptionSelection(
  phase: ExercisePhase,
  optionCount: number,
  correctIndex: number,
): OptionSelection {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [eliminatedIndex, setEliminatedIndex] = useState<number | null>(null);

  useRetryReset(phase, () => {
    if (optionCount >= MINIMUM_OPTION_COUNT_FOR_ELIMINATION) {
      setEliminatedIndex(selectedIndex);
    }
    setSelectedIndex(null);
  });

  function getStatus(optionIndex: number): TileStatus {
    if (phase === 'answerShown') {
      return optionIndex === correctIndex ? 'correct' : 'dimmed';
    }
    if (optionIndex !== selectedIndex) {
      return optionIndex === eliminatedIndex ? 'dimmed' : 'plain';
    }
    return getAnswerStatus(phase, 'selected');
  }

  return {
    selectedIndex,
    selectOption: setSelectedIndex,
    getOptionState: optionIndex => ({
      status: getStatus(optionIndex),
      isSelected: optionIndex === selectedIndex,
      isDisabled: phase !== 'answering' || optionIndex === eliminatedIndex,
    }),
  };
}
