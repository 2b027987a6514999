import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {colors} from '../theme/colors';
import {MINIMUM_TOUCH_SIZE, radii} from '../theme/layout';
import {Icon, type IconName} from './Icon';
import {usePressHandler} from './usePressHandler';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  /** Set it on a control that navigates, so that a burst of taps counts once. */
  isThrottled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = colors.textOnBase,
  backgroundColor = colors.card,
  isThrottled = false,
  style,
}: IconButtonProps): ReactElement {
  const handlePress = usePressHandler(onPress, isThrottled);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({pressed}) => [
        styles.button,
        {backgroundColor},
        style,
        pressed && styles.pressed,
      ]}>
      <Icon name={icon} size={26} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: {opacity: 0.75, transform: [{scale: 0.9}]},
});
