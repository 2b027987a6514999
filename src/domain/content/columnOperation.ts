import type {FigureOf} from './figure';

export function computeOperationResult({
  operands: [left, right],
  operator,
}: FigureOf<'columnOperation'>): number {
  switch (operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    case '×':
      return left * right;
  }
}
