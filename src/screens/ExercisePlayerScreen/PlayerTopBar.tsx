import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {childStrings, playerStrings} from '../../strings/children';
import {colors, hues} from '../../theme/colors';
import {OUTLINE_WIDTH, spacing} from '../../theme/layout';

export interface PlayerTopBarProps {
  exerciseIndex: number;
  decidedCount: number;
  exerciseCount: number;
  onExit: () => void;
  onReplay: () => void;
  /** Absent when the lesson has no passage. */
  onOpenPassage?: () => void;
}

function UnmemoizedPlayerTopBar({
  exerciseIndex,
  decidedCount,
  exerciseCount,
  onExit,
  onReplay,
  onOpenPassage,
}: PlayerTopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        label={playerStrings.exit}
        onPress={onExit}
        isThrottled
        style={styles.exitButton}
      />
      <ProgressBar
        fraction={decidedCount / exerciseCount}
        hue="green"
        height={18}
        label={playerStrings.formatProgress(exerciseIndex + 1, exerciseCount)}
        style={styles.progress}
      />
      {onOpenPassage !== undefined && (
        <IconButton
          icon="book-open-page-variant"
          label={playerStrings.openPassage}
          color={colors.textOnDark}
          backgroundColor={hues.violet.dark}
          onPress={onOpenPassage}
          isThrottled
        />
      )}
      <IconButton
        icon="volume-high"
        label={childStrings.listenAgain}
        color={colors.textOnDark}
        backgroundColor={hues.blue.dark}
        onPress={onReplay}
      />
    </View>
  );
}

export const PlayerTopBar = memo(UnmemoizedPlayerTopBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  exitButton: {borderWidth: OUTLINE_WIDTH, borderColor: colors.border},
  progress: {flex: 1},
});
