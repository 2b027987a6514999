import type {ViewStyle} from 'react-native';
import type {Point} from '../../domain/content/glyph';
import {createIndexes} from '../../domain/shuffle';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size, Point {}

/** The room that an exercise has, and the text size that the user asked for. */
export interface LayoutBox extends Size {
  fontScale: number;
}

export interface Grid {
  columnCount: number;
  cellSize: Size;
  gap: number;
}

/** Returns `minimum` when it exceeds `maximum`. */
export function clampValue(
  value: number,
  minimum: number,
  maximum: number,
): number {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the gap between tiles: short boxes get a tighter one. */
export function getTileGap({height}: Size): number {
  return height < 400 ? 8 : 12;
}

export function getCellLength(
  totalLength: number,
  cellCount: number,
  gap: number,
): number {
  return Math.floor((totalLength - gap * (cellCount - 1)) / cellCount);
}

export function getSpanLength(
  cellLength: number,
  cellCount: number,
  gap: number,
): number {
  return cellLength * cellCount + gap * (cellCount - 1);
}

/** Returns `cellCount` cells from `top` downwards, each row centred in `width`. */
export function createGridRects(
  cellCount: number,
  {columnCount, cellSize, gap}: Grid,
  width: number,
  top = 0,
): Rect[] {
  return createIndexes(cellCount).map(index => {
    const rowIndex = Math.floor(index / columnCount);
    const rowCellCount = Math.min(
      columnCount,
      cellCount - rowIndex * columnCount,
    );
    const left = (width - getSpanLength(cellSize.width, rowCellCount, gap)) / 2;
    return {
      ...cellSize,
      x: left + (index % columnCount) * (cellSize.width + gap),
      y: top + rowIndex * (cellSize.height + gap),
    };
  });
}

export function getBottom(rects: readonly Rect[]): number {
  return Math.max(...rects.map(rect => rect.y + rect.height));
}

export function getCenter({x, y, width, height}: Rect): Point {
  return {x: x + width / 2, y: y + height / 2};
}

export function getRectStyle({x, y, width, height}: Rect): ViewStyle {
  return {position: 'absolute', left: x, top: y, width, height};
}

/** Returns the first candidate with the highest score; later elements of a score break ties. */
export function selectBest<Candidate>(
  candidates: readonly Candidate[],
  getScore: (candidate: Candidate) => number[],
): Candidate {
  return candidates.reduce((best, candidate) => {
    const bestScore = getScore(best);
    const differences = getScore(candidate).map(
      (value, index) => value - bestScore[index],
    );
    return (differences.find(difference => difference !== 0) ?? 0) > 0
      ? candidate
      : best;
  });
}
