import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import {useReducedMotion} from 'react-native-reanimated';
import {HUES} from '../../domain/hue';
import {hues} from '../../theme/colors';

const PIECE_COUNT = 60;
/** A new array would recolour the pieces in flight. */
const PIECE_COLORS = HUES.map(hue => hues[hue].base);

function UnmemoizedConfetti(): ReactElement | null {
  const {width} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);
  if (isMotionReduced || hasEnded) {
    return null;
  }
  return (
    <View
      testID="confetti"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ConfettiCannon
        count={PIECE_COUNT}
        origin={{x: width / 2, y: -20}}
        colors={PIECE_COLORS}
        fadeOut
        onAnimationEnd={() => setHasEnded(true)}
      />
    </View>
  );
}

export const Confetti = memo(UnmemoizedConfetti);

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none', overflow: 'hidden'},
});
