import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {usePressHandler} from '../../components/usePressHandler';
import {MINIMUM_TOUCH_SIZE, spacing} from '../../theme/layout';

interface TextButtonProps
  extends Pick<PressableProps, 'aria-label' | 'aria-expanded'> {
  label: string;
  icon: IconName;
  color: string;
  onPress: () => void;
}

/** A flat button for a secondary action. */
export function TextButton({
  label,
  icon,
  color,
  onPress,
  ...accessibilityProps
}: TextButtonProps): ReactElement {
  const handlePress = usePressHandler(onPress, true);
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...accessibilityProps}
      onPress={handlePress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Icon name={icon} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MINIMUM_TOUCH_SIZE,
  },
  pressed: {opacity: 0.6},
  label: {flexShrink: 1},
});
