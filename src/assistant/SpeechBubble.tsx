import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../theme/colors';
import {OUTLINE_WIDTH, radii, spacing} from '../theme/layout';

const TAIL_SIZE = 14;

interface SpeechBubbleProps {
  /** The side on which the assistant stands. */
  tail: 'left' | 'bottom';
  outlineColor?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SpeechBubble({
  tail,
  outlineColor = colors.card,
  style,
  children,
}: SpeechBubbleProps): ReactElement {
  const outlineStyle = {borderColor: outlineColor};
  return (
    <View style={[styles.bubble, outlineStyle, style]}>
      <View
        style={[
          styles.tail,
          tail === 'left' ? styles.leftTail : styles.bottomTail,
          outlineStyle,
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    backgroundColor: colors.card,
  },
  tail: {
    position: 'absolute',
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderLeftWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    backgroundColor: colors.card,
  },
  leftTail: {left: -TAIL_SIZE / 2 - 1, top: 24, transform: [{rotate: '45deg'}]},
  bottomTail: {
    bottom: -TAIL_SIZE / 2 - 1,
    alignSelf: 'center',
    transform: [{rotate: '-45deg'}],
  },
});
