import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {AppText} from '../components/AppText';
import {
  getMemoryCards,
  INITIAL_MEMORY_GAME,
  openMemoryCard,
} from '../domain/exercises/memory';
import {exerciseStrings} from '../strings/exercises';
import {hues} from '../theme/colors';
import {radii, spacing} from '../theme/layout';
import {createGridRects, getTileGap} from './layout/geometry';
import {createMemoryGrid} from './layout/memoryLayout';
import {useLayoutBox} from './layout/useLayoutBox';
import {MemoryCard} from './memory/MemoryCard';
import {createTap, GestureHand} from './shared/GestureHand';
import {getItemName} from './shared/ItemContent';
import {useAnswerReport} from './shared/useAnswerReport';
import type {ExerciseProps} from './types';

/** How long two different cards stay open: enough to flip, and to hear or read the second. */
export const MISMATCH_DURATION_MS = 1400;
const PROGRESS_HEIGHT = 32;

export function MemoryExercise(props: ExerciseProps<'memory'>): ReactElement {
  const {
    exercise,
    displayOrder,
    isDemonstrating,
    onAnswerChange,
    onInteraction,
  } = props;
  const {payload} = exercise;
  const box = useLayoutBox(props);
  const cards = useMemo(() => getMemoryCards(payload), [payload]);
  const grid = useMemo(
    () =>
      createMemoryGrid(
        cards,
        box,
        box.height - PROGRESS_HEIGHT * box.fontScale - getTileGap(box),
      ),
    [cards, box],
  );
  const rects = useMemo(
    () => createGridRects(cards.length, grid, box.width),
    [cards, grid, box],
  );

  const [game, setGame] = useState(INITIAL_MEMORY_GAME);
  const {openIndexes, matchedIndexes, flipCount} = game;
  useAnswerReport(
    matchedIndexes.length === cards.length ? {type: 'memory', flipCount} : null,
    onAnswerChange,
  );

  const isMismatchOpen = openIndexes.length === 2;
  useEffect(() => {
    if (!isMismatchOpen) {
      return;
    }
    const timeout = setTimeout(
      () => setGame(current => ({...current, openIndexes: []})),
      MISMATCH_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [isMismatchOpen]);

  const openCard = useLatestCallback((position: number): void => {
    const cardIndex = displayOrder[position];
    const nextGame = openMemoryCard(payload, game, cardIndex);
    if (nextGame === game) {
      return;
    }
    setGame(nextGame);
    AccessibilityInfo.announceForAccessibility(getItemName(cards[cardIndex]));
    onInteraction({type: 'itemPressed', item: cards[cardIndex]});
    if (nextGame.matchedIndexes.includes(cardIndex)) {
      onInteraction({type: 'pairMatched'});
    }
  });

  const unmatchedRects = rects.filter(
    (_, position) => !matchedIndexes.includes(displayOrder[position]),
  );

  return (
    <View style={{gap: grid.gap}}>
      <View style={{height: grid.height}}>
        {displayOrder.map((cardIndex, position) => (
          <MemoryCard
            key={cardIndex}
            item={cards[cardIndex]}
            position={position}
            rect={rects[position]}
            itemLayout={grid.itemLayout}
            isOpen={openIndexes.includes(cardIndex)}
            isMatched={matchedIndexes.includes(cardIndex)}
            onPress={openCard}
          />
        ))}
        {isDemonstrating && unmatchedRects.length > 0 && (
          <GestureHand strokes={unmatchedRects.slice(0, 2).map(createTap)} />
        )}
      </View>
      <View style={styles.progress}>
        <AppText variant="label" color={hues.violet.darkest} aria-live="polite">
          {exerciseStrings.formatMatchedPairs(
            matchedIndexes.length / 2,
            payload.pairs.length,
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: PROGRESS_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: hues.violet.tint,
  },
});
