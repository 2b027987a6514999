import {
  getFigureAspectRatio,
  getFigureScale,
} from '../../components/figures/drawFigure';
import type {Illustration, Item} from '../../domain/content/exercise';
import type {Size} from './geometry';

export function hasIllustration({imageId, figure}: Illustration): boolean {
  return imageId !== undefined || figure !== undefined;
}

export function hasAnyFigure(items: readonly Item[]): boolean {
  return items.some(item => item.figure !== undefined);
}

export function getAspectRatio({figure}: Illustration): number {
  return figure === undefined ? 1 : getFigureAspectRatio(figure);
}

export function getLabels(items: readonly Item[]): string[] {
  return items.flatMap(item => item.label ?? []);
}

/** Returns the side of a square with the area at which `items` draw their smallest illustration. */
export function measureIllustrations(
  items: readonly Item[],
  {width, height}: Size,
): number {
  const sides = items.filter(hasIllustration).map(item => {
    const aspectRatio = getAspectRatio(item);
    return Math.min(width, height * aspectRatio) / Math.sqrt(aspectRatio);
  });
  return sides.length === 0 ? 0 : Math.round(Math.min(...sides));
}

/**
 * Returns the part of `size` in which `item` has the scale of all `siblings` with its kind
 * of figure. Each filling its own box, 2 apples would look like more than 5.
 */
export function getSharedScaleSize(
  {figure}: Item,
  siblings: readonly Item[],
  {width, height}: Size,
): Size {
  if (figure === undefined || height === 0) {
    return {width, height};
  }
  const scales = siblings.map(sibling =>
    sibling.figure?.kind === figure.kind
      ? getFigureScale(sibling.figure, width, height)
      : Infinity,
  );
  const ratio = Math.min(...scales) / getFigureScale(figure, width, height);
  return {width: width * ratio, height: height * ratio};
}
