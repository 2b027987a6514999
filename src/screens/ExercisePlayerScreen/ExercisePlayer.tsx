import {useState, type ReactElement} from 'react';
import useLatestCallback from 'use-latest-callback';
import {AssistantButton} from '../../assistant/AssistantButton';
import type {AssistantController} from '../../assistant/assistantController';
import type {AwaitedInput} from '../../assistant/events';
import {getHintLines} from '../../assistant/exerciseScripts';
import {useAssistantState} from '../../assistant/useAssistant';
import {useScreenShown} from '../../assistant/useScreenShown';
import {useIsAppActive} from '../../components/useIsAppActive';
import {useScreenReaderEnabled} from '../../components/useScreenReaderEnabled';
import type {Exercise} from '../../domain/content/exercise';
import type {SpokenText} from '../../domain/content/narration';
import type {Answer} from '../../domain/exercises/answer';
import {createDisplayOrder} from '../../domain/exercises/displayOrder';
import type {Grade} from '../../domain/grade';
import type {
  ExercisePhase,
  LessonAction,
  LessonSession,
} from '../../domain/lessonSession';
import {getExerciseXp} from '../../domain/scoring';
import {useServices} from '../../services/ServicesContext';
import type {Feedback} from './FeedbackPanel';
import {NarratedExercise} from './NarratedExercise';
import {PlayerLayout} from './PlayerLayout';
import {useIdleNudge} from './useIdleNudge';

interface ExercisePlayerProps {
  session: LessonSession;
  controller: AssistantController;
  grade: Grade;
  isPractice: boolean;
  /** True while a dialog covers the exercise. */
  isPaused: boolean;
  dispatchAction: (action: LessonAction) => void;
  onExit: () => void;
  onOpenPassage?: () => void;
}

function getExplanation(exercise: Exercise): SpokenText | undefined {
  return exercise.type === 'memory' ? undefined : exercise.explanation;
}

function getAwaitedInput(
  phase: ExercisePhase,
  answer: Answer | null,
): AwaitedInput {
  if (phase !== 'answering') {
    return phase === 'hint' ? 'retryButton' : 'continueButton';
  }
  // A count or a trace can be checked before it is complete.
  return answer === null ||
    answer.type === 'countTap' ||
    answer.type === 'trace'
    ? 'answer'
    : 'checkButton';
}

/** Presents the session's current exercise and passes the child's answers to it. */
export function ExercisePlayer({
  session,
  controller,
  grade,
  isPractice,
  isPaused,
  dispatchAction,
  onExit,
  onOpenPassage,
}: ExercisePlayerProps): ReactElement {
  const {exercises, index, exerciseScores} = session;
  const {randomSource} = useServices();
  const [displayOrders] = useState(() =>
    exercises.map(each =>
      createDisplayOrder(each, randomSource.getRandomNumber),
    ),
  );
  const [draft, setDraft] = useState<{
    index: number;
    answer: Answer | null;
  } | null>(null);
  const [isGestureActive, setIsGestureActive] = useState(false);
  const caption = useAssistantState(controller, state => state.caption);
  const aside = useAssistantState(controller, state => state.aside);
  const isAppActive = useIsAppActive();
  const isScreenReaderEnabled = useScreenReaderEnabled();

  const exercise = exercises[index];
  const presented = {exercise, displayOrder: displayOrders[index]};
  const answer = draft?.index === index ? draft.answer : null;
  // The last feedback stays on screen while the result is saved.
  const lastPhase = exerciseScores[index] === 0 ? 'answerShown' : 'correct';
  const phase = session.phase === 'finished' ? lastPhase : session.phase;

  useScreenShown(isFirstTime => {
    if (!isPaused) {
      controller.reportEvent(
        isFirstTime
          ? {type: 'exerciseShown', ...presented}
          : {type: 'exerciseResumed', phase, ...presented},
      );
    }
  }, index);
  useIdleNudge({
    controller,
    exerciseIndex: index,
    awaitedInput: getAwaitedInput(phase, answer),
    isEnabled:
      isAppActive && !isPaused && !isGestureActive && !isScreenReaderEnabled,
  });

  const replayPrompt = useLatestCallback((): void => {
    controller.reportEvent({type: 'promptRequested', ...presented});
  });

  const replayCurrentLine = useLatestCallback((): void => {
    if (phase === 'hint' || phase === 'answerShown') {
      controller.reportEvent({
        type: phase === 'hint' ? 'hintRequested' : 'answerRequested',
        exercise,
      });
    } else {
      replayPrompt();
    }
  });

  const handleAnswerChange = useLatestCallback(
    (changedAnswer: Answer | null): void => {
      if (changedAnswer?.type === 'memory') {
        dispatchAction({type: 'answerSubmitted', answer: changedAnswer});
      } else {
        setDraft({index, answer: changedAnswer});
      }
    },
  );

  function getFeedback(): Feedback | null {
    const onPress = (): void =>
      dispatchAction({
        type: phase === 'hint' ? 'retryRequested' : 'continueRequested',
      });
    switch (phase) {
      case 'answering':
        return null;
      case 'correct':
        return {
          phase,
          title: caption,
          onPress,
          xp: isPractice ? undefined : getExerciseXp(exerciseScores[index]),
        };
      case 'hint':
        return {
          phase,
          title: caption,
          onPress,
          message: getHintLines(exercise)[0],
        };
      case 'answerShown':
        return {
          phase,
          title: caption,
          onPress,
          message: getExplanation(exercise),
        };
    }
  }

  return (
    <PlayerLayout
      exercise={exercise}
      topBar={{
        exerciseIndex: index,
        decidedCount: exerciseScores.length,
        exerciseCount: exercises.length,
        onExit,
        onOpenPassage,
        onReplay: replayCurrentLine,
      }}
      aside={aside}
      feedback={getFeedback()}
      isScrollEnabled={!isGestureActive}
      onCheck={
        answer === null
          ? null
          : () => dispatchAction({type: 'answerSubmitted', answer})
      }
      renderAssistant={size => (
        <AssistantButton
          controller={controller}
          grade={grade}
          size={size}
          onPress={replayPrompt}
        />
      )}
      renderBody={(width, height) => (
        <NarratedExercise
          key={exercise.id}
          {...presented}
          controller={controller}
          phase={phase}
          width={width}
          height={height}
          onAnswerChange={handleAnswerChange}
          onGestureChange={setIsGestureActive}
        />
      )}
    />
  );
}
