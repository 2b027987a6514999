import {memo, type ReactElement} from 'react';
import type {AssistantController} from '../../assistant/assistantController';
import {useAssistantState} from '../../assistant/useAssistant';
import {usePlaySoundEffect} from '../../components/SoundEffectContext';
import {ExerciseBody} from '../../exercises/ExerciseBody';
import type {ExerciseProps, Interaction} from '../../exercises/types';
import {useContent} from '../../services/ContentContext';
import {useSpeechState} from '../../services/speechState';

interface NarratedExerciseProps
  extends Omit<
    ExerciseProps,
    'spokenAudioId' | 'spokenTruthValue' | 'isDemonstrating' | 'onInteraction'
  > {
  controller: AssistantController;
  onGestureChange: (isGestureActive: boolean) => void;
}

/** Connects an exercise body to the assistant and the sound effects. */
function UnmemoizedNarratedExercise({
  controller,
  onGestureChange,
  ...exerciseProps
}: NarratedExerciseProps): ReactElement {
  const {trueOption, falseOption} = useContent().commonLines.namedLines;
  const playSoundEffect = usePlaySoundEffect();
  const isDemonstrating = useAssistantState(
    controller,
    state => state.isDemonstrating,
  );
  const spokenAudioId = useSpeechState(state => state.audioId);
  const isTruthValueSpoken =
    spokenAudioId === trueOption.audioId ||
    spokenAudioId === falseOption.audioId;

  function handleInteraction(interaction: Interaction): void {
    switch (interaction.type) {
      case 'itemPressed':
      case 'truthValuePressed':
      case 'objectCounted':
        controller.reportEvent(interaction);
        return;
      case 'pairMatched':
        playSoundEffect('star');
        return;
      case 'tileDropped':
        playSoundEffect('drop');
        break;
      case 'gestureStarted':
      case 'gestureEnded':
        onGestureChange(interaction.type === 'gestureStarted');
        break;
    }
    controller.reportEvent({type: 'exerciseTouched'});
  }

  return (
    <ExerciseBody
      {...exerciseProps}
      spokenAudioId={spokenAudioId}
      spokenTruthValue={
        isTruthValueSpoken ? spokenAudioId === trueOption.audioId : null
      }
      isDemonstrating={isDemonstrating}
      onInteraction={handleInteraction}
    />
  );
}

export const NarratedExercise = memo(UnmemoizedNarratedExercise);
