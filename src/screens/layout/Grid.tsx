import {Children, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {spacing} from '../../theme/layout';

const GAP = spacing.md;

interface GridProps extends ViewProps {
  columnCount: number;
}

/** Returns how many columns of at least `minimumColumnWidth` fit in `width`, and at least 1. */
export function getColumnCount(
  width: number,
  minimumColumnWidth: number,
): number {
  return Math.max(1, Math.floor((width + GAP) / (minimumColumnWidth + GAP)));
}

/** Equal columns. A child with `flexGrow` fills the height of its row. */
export function Grid({
  columnCount,
  children,
  ...viewProps
}: GridProps): ReactElement {
  // Rounded down, so that the sum cannot exceed 100% and wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View {...viewProps} style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, {width}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2},
  cell: {padding: GAP / 2},
});
