import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {colors, hues} from '../../theme/colors';
import {MINIMUM_TOUCH_SIZE, radii, spacing} from '../../theme/layout';
import {durationsMs} from '../../theme/motion';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting whose whole row is the switch. */
export function SwitchRow({
  label,
  detail,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durationsMs.fade,
        }),
      },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      onPress={() => onChange(!isOn)}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={colors.secondaryText}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isOn && <Icon name="check-bold" size={16} color={hues.teal.dark} />}
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  pressed: {opacity: 0.7},
  texts: {flex: 1},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.mutedIcon,
  },
  trackOn: {backgroundColor: hues.teal.dark},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
