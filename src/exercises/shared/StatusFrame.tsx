import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '../../components/Icon';
import {colors, hues} from '../../theme/colors';
import {OUTLINE_WIDTH, radii} from '../../theme/layout';
import {durationsMs, springs} from '../../theme/motion';
import {statusAppearances, type TileStatus} from './tileStatus';

const SHAKE_OFFSETS = [-7, 7, -5, 4, 0];
const POP_SCALE = 1.05;
const DIMMED_OPACITY = 0.45;
const BADGE_SIZE = 24;

interface StatusFrameProps {
  status: TileStatus;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives its child the icon and the motion of a status: a glow and a pop, or a shake. */
export function StatusFrame({
  status,
  radius = radii.card,
  style,
  children,
}: StatusFrameProps): ReactElement {
  const shakeOffset = useSharedValue(0);
  const scale = useSharedValue(1);
  const glowOpacity = useSharedValue(0);

  useEffect(() => {
    // A fade is allowed when the user reduces motion.
    glowOpacity.set(
      withTiming(status === 'correct' ? 1 : 0, {
        duration: durationsMs.fade,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (status === 'correct') {
      scale.set(
        withSequence(
          withTiming(POP_SCALE, {duration: durationsMs.press}),
          withSpring(1, springs.bounce),
        ),
      );
    }
    if (status === 'retry') {
      const duration = durationsMs.shake / SHAKE_OFFSETS.length;
      shakeOffset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(offset => withTiming(offset, {duration})),
        ),
      );
    }
  }, [status, glowOpacity, scale, shakeOffset]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: shakeOffset.get()}, {scale: scale.get()}],
  }));
  const glowStyle = useAnimatedStyle(() => ({opacity: glowOpacity.get()}));
  const appearance = statusAppearances[status];

  return (
    <Animated.View
      // Without it, Android fades each child alone and the tile's edge shows through its face.
      needsOffscreenAlphaCompositing={status === 'dimmed'}
      style={[style, status === 'dimmed' && styles.dimmed, motionStyle]}>
      <Animated.View style={[styles.glow, {borderRadius: radius}, glowStyle]} />
      {children}
      {appearance !== undefined && (
        <View
          style={[styles.badge, {backgroundColor: hues[appearance.hue].dark}]}>
          <Icon name={appearance.icon} size={14} color={colors.textOnDark} />
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: DIMMED_OPACITY},
  glow: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    boxShadow: `0 0 14px 2px ${hues.green.base}99`,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -5,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.card,
    pointerEvents: 'none',
  },
});
