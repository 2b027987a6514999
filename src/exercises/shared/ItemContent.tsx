import {memo, useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IllustrationView} from '../../components/IllustrationView';
import {LessonText} from '../../components/LessonText';
import type {Item} from '../../domain/content/exercise';
import {ILLUSTRATION_GAP, type ItemLayout} from '../layout/itemLayout';
import {getSharedScaleSize, hasIllustration} from '../layout/itemMetrics';

interface ItemContentProps {
  item: Item;
  layout: ItemLayout;
  isLabelHidden?: boolean;
}

/** Returns what a screen reader calls `item`. */
export function getItemName(item: Item): string {
  return item.label ?? item.description;
}

export function isItemSpoken(
  item: Item,
  spokenAudioId: string | null,
): boolean {
  return item.audioId === spokenAudioId;
}

/** The illustration and label of an item. The control around it carries its name. */
function UnmemoizedItemContent({
  item,
  layout,
  isLabelHidden = false,
}: ItemContentProps): ReactElement {
  const isIllustrated = hasIllustration(item);
  const isRow = layout.direction === 'row' && isIllustrated && !isLabelHidden;
  const illustrationSize = useMemo(
    () => getSharedScaleSize(item, layout.items, layout.illustrationSize),
    [item, layout],
  );
  return (
    <View aria-hidden style={isRow ? styles.row : styles.column}>
      {isIllustrated && (
        <View style={[styles.illustration, layout.illustrationSize]}>
          <IllustrationView
            illustration={item}
            {...illustrationSize}
            isDecorative
          />
        </View>
      )}
      {item.label !== undefined && !isLabelHidden && (
        <View style={isRow ? styles.rowLabel : styles.columnLabel}>
          {/* The layout's font size already includes the user's font scale. */}
          <LessonText
            text={item.label}
            fontSize={layout.fontSize}
            maxFontSizeMultiplier={1}
            align={isRow ? 'left' : 'center'}
          />
        </View>
      )}
    </View>
  );
}

export const ItemContent = memo(UnmemoizedItemContent);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ILLUSTRATION_GAP,
    pointerEvents: 'none',
  },
  column: {alignItems: 'center', pointerEvents: 'none'},
  illustration: {alignItems: 'center', justifyContent: 'center'},
  rowLabel: {flex: 1},
  columnLabel: {alignSelf: 'stretch'},
});
