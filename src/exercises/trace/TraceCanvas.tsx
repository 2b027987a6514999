import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {G, Path} from 'react-native-svg';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import type {GlyphTemplate, Point} from '../../domain/content/glyph';
import {exerciseStrings, formatControlLabel} from '../../strings/exercises';
import {hues} from '../../theme/colors';
import {statusAppearances, type TileStatus} from '../shared/tileStatus';
import {useSinglePointerGesture} from '../shared/useSinglePointerGesture';
import {formatStrokePath} from './strokePath';
import {getTrackWidth, TraceGuide} from './TraceGuide';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const INK_TRACK_RATIO = 0.62;
/** Movements shorter than this many dp add no point. */
const MINIMUM_SAMPLE_DISTANCE = 2;

interface TraceCanvasProps {
  template: GlyphTemplate;
  side: number;
  /** The finished strokes, as fractions of the canvas. */
  strokes: Point[][];
  status: TileStatus;
  isEnabled: boolean;
  onStrokeStart: () => void;
  onStrokeEnd: (stroke: Point[]) => void;
  /** SVG elements drawn above the ink. */
  children: ReactNode;
}

/** The stroke in progress lives on the UI thread; React sees it when the finger lifts. */
export function TraceCanvas({
  template,
  side,
  strokes,
  status,
  isEnabled,
  onStrokeStart,
  onStrokeEnd,
  children,
}: TraceCanvasProps): ReactElement {
  const liveStroke = useSharedValue<Point[]>([]);
  const isDrawing = useSharedValue(false);

  // The live stroke stays visible until React has drawn it as a finished one.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (!isDrawing.get()) {
        liveStroke.set([]);
      }
    });
  }, [strokes, isDrawing, liveStroke]);

  const gesture = useSinglePointerGesture({
    isEnabled,
    activationDistance: 0,
    onPointerDown: ({x, y}) => {
      'worklet';
      isDrawing.set(true);
      liveStroke.set([{x: x / side, y: y / side}]);
      scheduleOnRN(onStrokeStart);
    },
    onPointerMove: ({x, y}) => {
      'worklet';
      const points = liveStroke.get();
      const lastPoint = points[points.length - 1];
      if (
        Math.hypot(x - lastPoint.x * side, y - lastPoint.y * side) >=
        MINIMUM_SAMPLE_DISTANCE
      ) {
        liveStroke.set([...points, {x: x / side, y: y / side}]);
      }
    },
    onPointerEnd: () => {
      'worklet';
      isDrawing.set(false);
      scheduleOnRN(onStrokeEnd, liveStroke.get());
    },
  });
  // A bare move is a valid path that draws nothing.
  const liveProps = useAnimatedProps(() => ({
    d: formatStrokePath(liveStroke.get(), side) || 'M0 0',
  }));

  const appearance = statusAppearances[status];
  const name =
    template.style === 'pattern'
      ? exerciseStrings.patternCanvas
      : exerciseStrings.formatCanvas(template.glyph);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={formatControlLabel(name, appearance?.label)}
        style={{width: side, height: side}}>
        <Svg width={side} height={side} style={styles.drawing}>
          <TraceGuide template={template} side={side} />
          <G
            fill="none"
            stroke={hues[appearance?.hue ?? 'pink'].base}
            strokeWidth={getTrackWidth(template, side) * INK_TRACK_RATIO}
            strokeLinecap="round"
            strokeLinejoin="round">
            {strokes.map((stroke, index) => (
              <Path
                key={index}
                testID="ink-stroke"
                d={formatStrokePath(stroke, side)}
              />
            ))}
            <AnimatedPath animatedProps={liveProps} />
          </G>
          {children}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({drawing: {pointerEvents: 'none'}});
