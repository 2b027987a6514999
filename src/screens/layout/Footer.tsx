import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLUMN_MAXIMUM_WIDTH, spacing} from '../../theme/layout';

/** Pins a screen's main buttons below its scrolling content. */
export function Footer({style, ...viewProps}: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.footer, style]} />;
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: COLUMN_MAXIMUM_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
