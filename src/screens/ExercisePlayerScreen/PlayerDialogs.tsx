import type {ReactElement} from 'react';
import {AssistantSprite} from '../../assistant/AssistantSprite';
import {Dialog} from '../../components/Dialog';
import {LessonText} from '../../components/LessonText';
import type {SpokenText} from '../../domain/content/narration';
import type {Grade} from '../../domain/grade';
import {useContent} from '../../services/ContentContext';
import {playerStrings} from '../../strings/children';

interface ExitDialogProps {
  grade: Grade;
  onStay: () => void;
  onLeave: () => void;
}

export function ExitDialog({
  grade,
  onStay,
  onLeave,
}: ExitDialogProps): ReactElement {
  const {exitQuestion, exitWarning} = useContent().commonLines.namedLines;
  return (
    <Dialog
      title={exitQuestion.text}
      illustration={
        <AssistantSprite grade={grade} size={96} pose="think" isAnimated />
      }
      onDismiss={onStay}
      buttons={[
        {
          label: playerStrings.stay,
          icon: 'play',
          hue: 'green',
          onPress: onStay,
        },
        {label: playerStrings.leave, icon: 'door-open', onPress: onLeave},
      ]}>
      <LessonText {...exitWarning} align="center" />
    </Dialog>
  );
}

interface PassageDialogProps {
  passage: SpokenText;
  onListen: () => void;
  onClose: () => void;
}

export function PassageDialog({
  passage,
  onListen,
  onClose,
}: PassageDialogProps): ReactElement {
  return (
    <Dialog
      title={playerStrings.passageTitle}
      onDismiss={onClose}
      buttons={[
        {
          label: playerStrings.listenToPassage,
          icon: 'volume-high',
          isThrottled: false,
          onPress: onListen,
        },
        {
          label: playerStrings.closePassage,
          icon: 'arrow-left-bold',
          hue: 'violet',
          onPress: onClose,
        },
      ]}>
      <LessonText {...passage} />
    </Dialog>
  );
}
