import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Illustration} from '../domain/content/exercise';
import {FigureView} from './figures/FigureView';
import {Picture} from './Picture';

interface IllustrationViewProps {
  illustration: Illustration;
  width: number;
  height: number;
  /** True inside a control that already carries the description. */
  isDecorative?: boolean;
}

/** Centres a picture or a figure in a box of `width` by `height`. */
function UnmemoizedIllustrationView({
  illustration,
  width,
  height,
  isDecorative = false,
}: IllustrationViewProps): ReactElement {
  const {imageId, figure, description} = illustration;
  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={description}
      style={[styles.box, {width, height}]}>
      {imageId !== undefined && (
        <Picture imageId={imageId} size={Math.min(width, height)} />
      )}
      {figure !== undefined && (
        <FigureView figure={figure} width={width} height={height} />
      )}
    </View>
  );
}

export const IllustrationView = memo(UnmemoizedIllustrationView);

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'center'},
});
