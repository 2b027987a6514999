import type {ReactElement} from 'react';
import {AssistantSprite} from '../../assistant/AssistantSprite';
import type {ButtonProps} from '../../components/Button';
import {MessageView} from '../../components/MessageView';
import {Screen} from '../../components/Screen';
import type {Grade} from '../../domain/grade';
import {commonStrings} from '../../strings/common';

interface FailureScreenProps {
  title: string;
  message: string;
  grade?: Grade;
  onRetry?: () => void;
  onBack?: () => void;
}

/** Needs neither the pack nor the storage, so it can report the failure of either. */
export function FailureScreen({
  title,
  message,
  grade = 0,
  onRetry,
  onBack,
}: FailureScreenProps): ReactElement {
  const buttons: ButtonProps[] = [];
  if (onBack !== undefined) {
    buttons.push({
      label: commonStrings.back,
      icon: 'arrow-left',
      onPress: onBack,
    });
  }
  if (onRetry !== undefined) {
    buttons.push({
      label: commonStrings.retry,
      icon: 'restore',
      onPress: onRetry,
    });
  }
  return (
    <Screen>
      <MessageView
        illustration={
          <AssistantSprite grade={grade} size={160} pose="think" isAnimated />
        }
        title={title}
        message={message}
        buttons={buttons.map((button, index) =>
          index === 0 ? {...button, hue: 'blue'} : button,
        )}
      />
    </Screen>
  );
}
