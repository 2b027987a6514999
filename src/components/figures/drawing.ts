import type {ReactNode} from 'react';

/** A square picture, located by its top left corner. */
export interface PlacedPicture {
  imageId: string;
  x: number;
  y: number;
  size: number;
  isCrossedOut?: boolean;
}

/** A figure in its own units, within (0, 0) to (`width`, `height`). */
export interface Drawing {
  width: number;
  height: number;
  /** SVG elements. */
  content?: ReactNode;
  /** Drawn over `content`, in list order. */
  pictures?: PlacedPicture[];
}
