import {useMemo, type ReactElement} from 'react';
import {AssistantSprite} from '../../src/assistant/AssistantSprite';
import {createDisplayOrder} from '../../src/domain/exercises/displayOrder';
import type {Exercise} from '../../src/domain/content/exercise';
import type {Grade} from '../../src/domain/grade';
import type {ExercisePhase} from '../../src/domain/lessonSession';
import {ExerciseBody} from '../../src/exercises/ExerciseBody';
import {PlayerLayout} from '../../src/screens/ExercisePlayerScreen/PlayerLayout';

interface SilentExerciseProps {
  exercise: Exercise;
  grade: Grade;
  phase: ExercisePhase;
}

function ignoreEvent(): void {}

/** A constant, so that an exercise looks the same on every run. */
function getRandomNumber(): number {
  return 0.3;
}

/** One exercise in the Player's layout, without narration, checking or feedback. */
export function SilentExercise({
  exercise,
  grade,
  phase,
}: SilentExerciseProps): ReactElement {
  const displayOrder = useMemo(
    () => createDisplayOrder(exercise, getRandomNumber),
    [exercise],
  );
  return (
    <PlayerLayout
      exercise={exercise}
      topBar={{
        exerciseIndex: 0,
        decidedCount: 0,
        exerciseCount: 1,
        onExit: ignoreEvent,
        onReplay: ignoreEvent,
      }}
      aside={null}
      feedback={null}
      isScrollEnabled
      onCheck={null}
      renderAssistant={size => <AssistantSprite grade={grade} size={size} />}
      renderBody={(width, height) => (
        <ExerciseBody
          key={exercise.id}
          exercise={exercise}
          displayOrder={displayOrder}
          phase={phase}
          width={width}
          height={height}
          spokenAudioId={null}
          spokenTruthValue={null}
          isDemonstrating={false}
          onAnswerChange={ignoreEvent}
          onInteraction={ignoreEvent}
        />
      )}
    />
  );
}
