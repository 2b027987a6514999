import {useIsFocused} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {Grade} from '../domain/grade';
import {childStrings} from '../strings/children';
import type {AssistantController} from './assistantController';
import {AssistantSprite} from './AssistantSprite';
import {getAssistantName} from './spritePaths';
import {useAssistantState} from './useAssistant';

interface AssistantButtonProps {
  controller: AssistantController;
  grade: Grade;
  size: number;
  onPress: () => void;
}

/** The screen's assistant, in the pose that `controller` sets. */
function UnmemoizedAssistantButton({
  controller,
  grade,
  size,
  onPress,
}: AssistantButtonProps): ReactElement {
  const pose = useAssistantState(controller, state => state.pose);
  const isFocused = useIsFocused();
  return (
    <Pressable
      role="button"
      aria-label={childStrings.formatListenToAssistant(getAssistantName(grade))}
      onPress={onPress}
      style={({pressed}) => pressed && styles.pressed}>
      <AssistantSprite
        grade={grade}
        size={size}
        pose={pose}
        isAnimated={isFocused}
      />
    </Pressable>
  );
}

export const AssistantButton = memo(UnmemoizedAssistantButton);

const styles = StyleSheet.create({
  pressed: {transform: [{scale: 0.94}]},
});
