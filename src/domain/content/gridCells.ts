import type {FigureColor} from './figure';

/** The colour of each character in a `grid` row. An empty cell has no entry. */
export const GRID_CELL_COLORS: Partial<Record<string, FigureColor>> = {
  r: 'red',
  y: 'yellow',
  g: 'green',
  b: 'blue',
  o: 'orange',
  v: 'violet',
};

export function getColumnLetter(columnIndex: number): string {
  return 'ABCDEFGHIJ'[columnIndex];
}
