import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowLayout} from '../../components/useWindowLayout';
import {spacing} from '../../theme/layout';
import {getColumnCount} from './Grid';

const MINIMUM_PANE_WIDTH = 330;

interface PanesProps {
  first: ReactNode;
  second: ReactNode;
}

export function usePaneLayout(): {isSideBySide: boolean; paneWidth: number} {
  const {contentWidth, fontScale} = useWindowLayout();
  const isSideBySide =
    getColumnCount(contentWidth, MINIMUM_PANE_WIDTH * fontScale) > 1;
  return {
    isSideBySide,
    paneWidth: isSideBySide ? (contentWidth - spacing.xl) / 2 : contentWidth,
  };
}

/** Two groups of views: side by side on a wide screen, otherwise stacked. */
export function Panes({first, second}: PanesProps): ReactElement {
  const {isSideBySide} = usePaneLayout();
  const paneStyle = [styles.stack, isSideBySide && styles.fill];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={paneStyle}>{first}</View>
      <View style={paneStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.lg},
  row: {flexDirection: 'row', gap: spacing.xl},
  fill: {flex: 1},
});
