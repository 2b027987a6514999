import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {LessonText} from '../../components/LessonText';
import type {SpokenText} from '../../domain/content/narration';
import {getTintSurface, hues} from '../../theme/colors';
import {spacing} from '../../theme/layout';

/** The banner does not scroll, so its text grows less than the text that does. */
const MAXIMUM_FONT_SCALE = 1.2;

/** Shows a demonstration or a nudge over the footer, which leaves the prompt and the exercise in view. */
export function AsideBanner({line}: {line: SpokenText}): ReactElement {
  return (
    <Card surface={getTintSurface('blue')} style={styles.banner}>
      <LessonText
        {...line}
        color={hues.blue.darkest}
        align="center"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.xs,
    left: spacing.sm,
    minHeight: 68,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
});
