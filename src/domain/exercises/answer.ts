import type {Point} from '../content/glyph';

/** What the child submits. Every index refers to the payload, not to the display order. */
export type Answer =
  | {type: 'choice'; optionIndex: number}
  | {type: 'trueFalse'; value: boolean}
  | {type: 'countTap'; count: number}
  /** Element `n` is the pair whose `right` item lies beside the `left` item of pair `n`. */
  | {type: 'dragMatch'; itemIndexes: number[]}
  /** A flip is one turn of two cards. */
  | {type: 'memory'; flipCount: number}
  /** Element `n` is the item in position `n`. */
  | {type: 'order'; itemIndexes: number[]}
  | {type: 'fillBlank'; optionIndex: number}
  | {type: 'trace'; drawnStrokes: Point[][]};
