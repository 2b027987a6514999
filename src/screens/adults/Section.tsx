import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {spacing} from '../../theme/layout';

interface SectionProps {
  title: string;
  /** `heading` divides a screen; `label` divides a form or a card. */
  variant?: 'heading' | 'label';
  children: ReactNode;
}

export function Section({
  title,
  variant = 'label',
  children,
}: SectionProps): ReactElement {
  return (
    <View style={variant === 'label' ? styles.compact : styles.regular}>
      <AppText role="heading" variant={variant}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {gap: spacing.sm},
  regular: {gap: spacing.md},
});
