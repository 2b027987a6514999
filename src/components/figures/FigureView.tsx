import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Figure} from '../../domain/content/figure';
import {hues} from '../../theme/colors';
import {Picture} from '../Picture';
import {drawFigure} from './drawFigure';
import type {PlacedPicture} from './drawing';
import {OUTLINE} from './palette';

interface FigureViewProps {
  figure: Figure;
  width: number;
  height: number;
}

function FigurePicture({
  picture,
  scale,
}: {
  picture: PlacedPicture;
  scale: number;
}): ReactElement {
  const {imageId, x, y, isCrossedOut} = picture;
  const size = picture.size * scale;
  return (
    <View style={[styles.layer, {left: x * scale, top: y * scale}]}>
      <View style={isCrossedOut && styles.crossedOut}>
        <Picture imageId={imageId} size={size} />
      </View>
      {isCrossedOut && (
        <View style={styles.layer}>
          <Svg width={size} height={size} viewBox="0 0 40 40">
            <Path d="M4 36 L36 4" {...OUTLINE} stroke={hues.red.dark} />
          </Svg>
        </View>
      )}
    </View>
  );
}

/**
 * Draws `figure` centred and as large as fits `width` × `height`. It is hidden
 * from screen readers: the caller supplies the description.
 */
export function FigureView({
  figure,
  width,
  height,
}: FigureViewProps): ReactElement {
  const drawing = useMemo(
    () => drawFigure(figure, width / height),
    [figure, width, height],
  );
  const scale = Math.min(width / drawing.width, height / drawing.height);
  return (
    <View aria-hidden style={[styles.box, {width, height}]}>
      <View>
        <Svg
          width={drawing.width * scale}
          height={drawing.height * scale}
          viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
          {drawing.content}
        </Svg>
        {drawing.pictures?.map((picture, index) => (
          <FigurePicture key={index} picture={picture} scale={scale} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  layer: {position: 'absolute'},
  crossedOut: {opacity: 0.45},
});
