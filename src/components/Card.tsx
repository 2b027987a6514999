import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {PLAIN_SURFACE, type SurfaceColors} from '../theme/colors';
import {EDGE_DEPTH, OUTLINE_WIDTH, radii} from '../theme/layout';

interface CardProps extends ViewProps {
  surface?: SurfaceColors;
}

export function Card({
  surface = PLAIN_SURFACE,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const surfaceStyle = {
    backgroundColor: surface.face,
    borderColor: surface.edge,
  };
  return <View {...viewProps} style={[styles.card, surfaceStyle, style]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH + EDGE_DEPTH,
  },
});
