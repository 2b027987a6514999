import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ComponentProps, type ReactElement} from 'react';
import {colors} from '../theme/colors';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon: the control around it carries the label. */
function UnmemoizedIcon({
  name,
  size = 24,
  color = colors.text,
}: IconProps): ReactElement {
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
}

export const Icon = memo(UnmemoizedIcon);
