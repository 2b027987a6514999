import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {PressableCard} from '../../components/PressableCard';
import {formatControlLabel} from '../../strings/exercises';
import {TILE_PADDING} from '../layout/itemLayout';
import {StatusFrame} from './StatusFrame';
import {
  getStatusSurface,
  statusAppearances,
  type TileStatus,
} from './tileStatus';

interface TileProps {
  label: string;
  hint?: string;
  /** A radio is one of several options, of which one can be chosen. */
  role: 'radio' | 'button';
  status: TileStatus;
  isSelected?: boolean;
  isSpoken: boolean;
  isDisabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable answer that shows its status. */
export function Tile({
  label,
  hint,
  role,
  status,
  isSelected,
  isSpoken,
  isDisabled,
  onPress,
  style,
  children,
}: TileProps): ReactElement {
  const selectionProps =
    role === 'radio'
      ? {'aria-checked': isSelected}
      : {'aria-selected': isSelected};
  return (
    <StatusFrame status={status} style={style}>
      <PressableCard
        testID={isSpoken ? 'spoken-item' : undefined}
        role={role}
        aria-label={formatControlLabel(label, statusAppearances[status]?.label)}
        accessibilityHint={hint}
        {...selectionProps}
        disabled={isDisabled}
        onPress={onPress}
        surface={getStatusSurface(status, isSpoken)}
        style={styles.card}
        contentStyle={styles.content}>
        {children}
      </PressableCard>
    </StatusFrame>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
  content: {
    flexBasis: 0,
    justifyContent: 'center',
    paddingHorizontal: TILE_PADDING,
  },
});
