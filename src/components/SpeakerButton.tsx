import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {SpokenText} from '../domain/content/narration';
import type {Hue} from '../domain/hue';
import {useSpeechState} from '../services/speechState';
import {childStrings} from '../strings/children';
import {colors, hues} from '../theme/colors';
import {IconButton} from './IconButton';

interface SpeakerButtonProps {
  line: SpokenText;
  hue: Hue;
  onPress: (line: SpokenText) => void;
  style?: StyleProp<ViewStyle>;
}

/** Asks for a title to be read, and lights up while it is. */
export function SpeakerButton({
  line,
  hue,
  onPress,
  style,
}: SpeakerButtonProps): ReactElement {
  const isSpoken = useSpeechState(state => state.audioId === line.audioId);
  return (
    <IconButton
      icon={isSpoken ? 'volume-high' : 'volume-medium'}
      label={childStrings.formatListenTo(line.text)}
      color={hues[hue].darkest}
      backgroundColor={isSpoken ? colors.wordHighlight : colors.card}
      onPress={() => onPress(line)}
      style={style}
    />
  );
}
