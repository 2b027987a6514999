import type {ReactElement, Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {CONTENT_MAXIMUM_WIDTH, spacing} from '../../theme/layout';

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, centred between the screen margins. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAXIMUM_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
});
