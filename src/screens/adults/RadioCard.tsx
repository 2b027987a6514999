import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {PressableCard} from '../../components/PressableCard';
import {colors, getTintSurface, hues, PLAIN_SURFACE} from '../../theme/colors';
import {MINIMUM_TOUCH_SIZE, radii, spacing} from '../../theme/layout';

interface RadioCardProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

export function RadioCard({
  label,
  isSelected,
  onSelect,
  children,
}: RadioCardProps): ReactElement {
  return (
    <PressableCard
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      surface={isSelected ? getTintSurface('blue') : PLAIN_SURFACE}
      style={styles.card}
      contentStyle={styles.content}>
      {children}
      {isSelected && (
        <View style={styles.badge}>
          <Icon name="check-bold" size={14} color={colors.textOnDark} />
        </View>
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: hues.blue.dark,
  },
});
