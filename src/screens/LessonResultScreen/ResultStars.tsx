import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {Icon} from '../../components/Icon';
import {Picture} from '../../components/Picture';
import {usePlaySoundEffect} from '../../components/SoundEffectContext';
import {commonStrings} from '../../strings/common';
import {hues} from '../../theme/colors';
import {springs} from '../../theme/motion';

const LANDING_INTERVAL_MS = 350;
/** The middle star is the largest. */
const STAR_SCALES = [0.78, 1, 0.78];

interface StarProps {
  size: number;
  /** Null for a star that was not earned. */
  landingDelayMs: number | null;
}

function Star({size, landingDelayMs}: StarProps): ReactElement {
  const playSoundEffect = usePlaySoundEffect();
  const landing = useSharedValue(0);
  const landingStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, landing.get()),
    transform: [
      {scale: 2 - landing.get()},
      {rotate: `${(1 - landing.get()) * -40}deg`},
    ],
  }));

  useEffect(() => {
    if (landingDelayMs === null) {
      return;
    }
    const timeout = setTimeout(() => {
      playSoundEffect('star');
      landing.set(withSpring(1, springs.settle));
    }, landingDelayMs);
    return () => clearTimeout(timeout);
  }, [landing, landingDelayMs, playSoundEffect]);

  return (
    <View style={[styles.star, {width: size, height: size}]}>
      <Icon
        name="star-outline"
        size={size * (landingDelayMs === null ? 1 : 0.7)}
        color={hues.yellow.base}
      />
      {landingDelayMs !== null && (
        <Animated.View style={[StyleSheet.absoluteFill, landingStyle]}>
          <Picture imageId="star" size={size} />
        </Animated.View>
      )}
    </View>
  );
}

export function ResultStars({
  starCount,
  size,
}: {
  starCount: number;
  size: number;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={commonStrings.formatStars(starCount)}
      style={styles.row}>
      {STAR_SCALES.map((scale, index) => (
        <View key={index} style={{marginTop: (1 - scale) * size * 1.5}}>
          <Star
            size={size * scale}
            landingDelayMs={
              index < starCount ? (index + 1) * LANDING_INTERVAL_MS : null
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  star: {alignItems: 'center', justifyContent: 'center'},
});
