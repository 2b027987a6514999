import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {colors} from '../../theme/colors';
import {OUTLINE_WIDTH, radii, spacing} from '../../theme/layout';
import {createGridRects, getRectStyle} from '../layout/geometry';
import {hasIllustration} from '../layout/itemMetrics';
import type {TileGrid} from '../layout/tileGrid';
import type {ExerciseProps} from '../types';
import {createTap, GestureHand} from './GestureHand';
import {getItemName, isItemSpoken, ItemContent} from './ItemContent';
import {Tile} from './Tile';
import type {OptionSelection} from './useOptionSelection';

/** A smaller tile has no free corner, so its speaker icon sits on the outline. */
const MINIMUM_SIZE_FOR_SPEAKER = 120;

interface OptionGridProps extends ExerciseProps<'choice' | 'fillBlank'> {
  grid: TileGrid;
  selection: OptionSelection;
  areLabelsHidden?: boolean;
}

export function OptionGrid({
  exercise,
  displayOrder,
  width,
  spokenAudioId,
  isDemonstrating,
  onInteraction,
  grid,
  selection,
  areLabelsHidden = false,
}: OptionGridProps): ReactElement {
  const rects = createGridRects(displayOrder.length, grid, width);
  const hasSpeakerRoom =
    Math.min(grid.cellSize.width, grid.cellSize.height) >=
    MINIMUM_SIZE_FOR_SPEAKER;
  return (
    <View role="radiogroup" style={{height: grid.height}}>
      {displayOrder.map((optionIndex, position) => {
        const item = exercise.payload.options[optionIndex];
        const state = selection.getOptionState(optionIndex);
        const isSoundOnly = areLabelsHidden && !hasIllustration(item);
        const hasSpeaker =
          state.status === 'plain' &&
          item.audioId !== undefined &&
          !isSoundOnly;
        return (
          <Tile
            key={optionIndex}
            role="radio"
            label={getItemName(item)}
            {...state}
            isSpoken={isItemSpoken(item, spokenAudioId)}
            onPress={() => {
              selection.selectOption(optionIndex);
              onInteraction({type: 'itemPressed', item});
            }}
            style={getRectStyle(rects[position])}>
            {isSoundOnly ? (
              <View style={styles.soundOnly}>
                <Icon
                  name="volume-high"
                  size={36}
                  color={colors.secondaryText}
                />
              </View>
            ) : (
              <ItemContent
                item={item}
                layout={grid.itemLayout}
                isLabelHidden={areLabelsHidden}
              />
            )}
            {hasSpeaker && (
              <View
                testID="speaker-icon"
                style={hasSpeakerRoom ? styles.speaker : styles.speakerBadge}>
                <Icon
                  name="volume-medium"
                  size={hasSpeakerRoom ? 20 : 16}
                  color={colors.secondaryText}
                />
              </View>
            )}
          </Tile>
        );
      })}
      {isDemonstrating && <GestureHand strokes={rects.map(createTap)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  soundOnly: {alignItems: 'center'},
  speaker: {position: 'absolute', top: spacing.sm, right: spacing.sm},
  speakerBadge: {
    position: 'absolute',
    top: -7,
    right: -6,
    padding: 1,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
