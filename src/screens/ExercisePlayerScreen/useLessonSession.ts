import {useRef, useState} from 'react';
import type {AssistantEvent} from '../../assistant/events';
import {usePlaySoundEffect} from '../../components/SoundEffectContext';
import type {Exercise} from '../../domain/content/exercise';
import {
  createLessonSession,
  reduceLessonSession,
  type LessonAction,
  type LessonSession,
} from '../../domain/lessonSession';

interface SessionOptions {
  exercises: Exercise[];
  reportEvent: (event: AssistantEvent) => void;
  onFinished: (session: LessonSession) => void;
}

/** Runs the lesson reducer, and reports each verdict to the assistant. */
export function useLessonSession({
  exercises,
  reportEvent,
  onFinished,
}: SessionOptions): [LessonSession, (action: LessonAction) => void] {
  const playSoundEffect = usePlaySoundEffect();
  const [session, setSession] = useState(() => createLessonSession(exercises));
  // Two actions can arrive before the next render; the second must see the result of the first.
  const latestSessionRef = useRef(session);

  function reportPhase(nextSession: LessonSession): void {
    const {phase, index, attemptsOnCurrent, exerciseScores} = nextSession;
    if (phase === 'correct') {
      playSoundEffect('correct');
      reportEvent({
        type: 'answerCorrect',
        attemptCount: attemptsOnCurrent,
        exerciseScores,
      });
    } else if (phase === 'hint' || phase === 'answerShown') {
      playSoundEffect('retry');
      reportEvent({
        type: phase === 'hint' ? 'answerWrong' : 'answerShown',
        exercise: exercises[index],
      });
    } else if (phase === 'finished') {
      onFinished(nextSession);
    } else if (attemptsOnCurrent > 0) {
      reportEvent({type: 'retryStarted'});
    }
  }

  function dispatchAction(action: LessonAction): void {
    const nextSession = reduceLessonSession(latestSessionRef.current, action);
    if (nextSession !== latestSessionRef.current) {
      latestSessionRef.current = nextSession;
      setSession(nextSession);
      reportPhase(nextSession);
    }
  }

  return [session, dispatchAction];
}
