export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
} as const;

export const radii = {small: 14, card: 20, header: 30, pill: 999} as const;

export const OUTLINE_WIDTH = 2;
/** How far a surface's face sits above its edge, and moves when pressed. */
export const EDGE_DEPTH = 4;

export const MINIMUM_TOUCH_SIZE = 48;
export const MINIMUM_ANSWER_SIZE = 56;

/** The widest single column of text and buttons. */
export const COLUMN_MAXIMUM_WIDTH = 600;
/** The widest grid or pair of panes. */
export const CONTENT_MAXIMUM_WIDTH = 1000;
