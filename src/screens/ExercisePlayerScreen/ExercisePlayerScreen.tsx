import {StackActions, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useAssistant} from '../../assistant/useAssistant';
import {useScreenShown} from '../../assistant/useScreenShown';
import type {LessonSession} from '../../domain/lessonSession';
import type {LessonContent} from '../../services/contentRepository';
import {useActiveProfile, useAppStore} from '../../store/AppStoreContext';
import type {ScreenProps} from '../routes';
import {LessonLoader} from '../status/LessonLoader';
import {ExercisePlayer} from './ExercisePlayer';
import {ExitDialog, PassageDialog} from './PlayerDialogs';
import {useLessonSession} from './useLessonSession';

type Props = ScreenProps<'ExercisePlayer'>;

export function ExercisePlayerScreen(props: Props): ReactElement {
  return (
    <LessonLoader location={props.route.params}>
      {content => <Lesson {...props} content={content} />}
    </LessonLoader>
  );
}

function Lesson({
  navigation,
  route,
  content,
}: Props & {content: LessonContent}): ReactElement {
  const {grade, lessonId, practiceExerciseIds} = route.params;
  const {passage} = content.lesson;
  const isPractice = practiceExerciseIds !== undefined;
  const profile = useActiveProfile();
  const finishLesson = useAppStore(state => state.finishLesson);
  const controller = useAssistant(content.assistant);
  const [openDialog, setOpenDialog] = useState<'exit' | 'passage' | null>(null);
  // Navigation away waits for the render that lifts the exit guard.
  const [departure, setDeparture] = useState<{navigate: () => void} | null>(
    null,
  );
  const [session, dispatchAction] = useLessonSession({
    exercises: content.exercises.filter(
      ({id}) => practiceExerciseIds?.includes(id) ?? true,
    ),
    reportEvent: controller.reportEvent,
    onFinished: isPractice ? returnToResult : saveAndShowResult,
  });

  usePreventRemove(departure === null, openExitDialog);
  useEffect(() => departure?.navigate(), [departure]);
  useScreenShown(() => {
    if (openDialog === 'exit') {
      controller.reportEvent({type: 'exitDialogShown'});
    }
  });

  function returnToResult(): void {
    const action = StackActions.popTo(
      'LessonResult',
      {isPracticeFinished: true},
      {merge: true},
    );
    setDeparture({navigate: () => navigation.dispatch(action)});
  }

  async function saveAndShowResult({
    exercises,
    exerciseScores,
  }: LessonSession): Promise<void> {
    const outcome = await finishLesson(profile.id, lessonId, exerciseScores);
    // Memory has no wrong answer to practise, whatever its score.
    const mistakenExerciseIds = exercises
      .filter(({type}, index) => type !== 'memory' && exerciseScores[index] < 1)
      .map(({id}) => id);
    setDeparture({
      navigate: () =>
        navigation.replace('LessonResult', {
          grade,
          lessonId,
          outcome,
          mistakenExerciseIds,
        }),
    });
  }

  function openExitDialog(): void {
    if (session.phase !== 'finished') {
      setOpenDialog('exit');
      controller.reportEvent({type: 'exitDialogShown'});
    }
  }

  function closeDialog(): void {
    setOpenDialog(null);
    controller.reportEvent({type: 'dialogClosed'});
  }

  function leaveLesson(): void {
    closeDialog();
    setDeparture({navigate: navigation.goBack});
  }

  return (
    <>
      <ExercisePlayer
        session={session}
        controller={controller}
        grade={grade}
        isPractice={isPractice}
        isPaused={openDialog !== null}
        dispatchAction={dispatchAction}
        onExit={openExitDialog}
        onOpenPassage={
          passage === undefined ? undefined : () => setOpenDialog('passage')
        }
      />
      {openDialog === 'exit' && (
        <ExitDialog grade={grade} onStay={closeDialog} onLeave={leaveLesson} />
      )}
      {openDialog === 'passage' && passage !== undefined && (
        <PassageDialog
          passage={passage}
          onListen={() =>
            controller.reportEvent({type: 'linesRequested', lines: [passage]})
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
