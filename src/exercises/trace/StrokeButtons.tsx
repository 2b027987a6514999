import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import type {Point} from '../../domain/content/glyph';
import {exerciseStrings} from '../../strings/exercises';
import {spacing} from '../../theme/layout';
import {describeStroke} from './describeStroke';

interface StrokeButtonsProps {
  strokePaths: Point[][];
  drawnStrokes: Point[][];
  isDisabled: boolean;
  onStrokeDrawn: (stroke: Point[]) => void;
}

/** The alternative to tracing for screen-reader users: each button draws one stroke. */
export function StrokeButtons({
  strokePaths,
  drawnStrokes,
  isDisabled,
  onStrokeDrawn,
}: StrokeButtonsProps): ReactElement {
  return (
    <View style={styles.list}>
      {strokePaths.map((stroke, index) => (
        <Button
          key={index}
          label={exerciseStrings.formatStroke(
            index + 1,
            describeStroke(stroke),
          )}
          icon={drawnStrokes.includes(stroke) ? 'check-bold' : 'pencil'}
          isDisabled={isDisabled || drawnStrokes.includes(stroke)}
          isThrottled={false}
          onPress={() => onStrokeDrawn(stroke)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: spacing.sm}});
