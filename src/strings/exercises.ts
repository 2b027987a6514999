import {formatCount} from './common';

export const exerciseStrings = {
  true: 'Adevărat',
  false: 'Fals',
  clear: 'Șterge',
  showMe: 'Arată-mi',
  correct: 'corect',
  retry: 'mai încearcă',
  locked: 'corect, rămâne aici',
  empty: 'liber',
  matched: 'pereche găsită',
  selectTileHint: 'Alege piesa, apoi locul ei.',
  swapTileHint: 'Alege două piese ca să le schimbi între ele.',
  formatObject: (description: string, number: number): string =>
    `${description} ${number}`,
  formatCounted: (count: number): string => `numărat: ${count}`,
  formatCounter: (count: number): string => `Ai numărat ${count}`,
  formatOrderSlot: (number: number): string => `Locul ${number}`,
  formatMatchSlot: (fixedItemName: string): string => `Lângă ${fixedItemName}`,
  formatCard: (number: number): string => `Cartonașul ${number}`,
  formatMatchedPairs: (matchedCount: number, pairCount: number): string =>
    `${matchedCount} din ${formatCount(pairCount, 'pereche', 'perechi')}`,
  formatCanvas: (glyph: string): string => `Foaie de scris: ${glyph}`,
  patternCanvas: 'Foaie de scris cu un model',
  formatStroke: (number: number, description: string): string =>
    `Linia ${number}: ${description}`,
  strokeShapes: {
    dot: 'un punct',
    closed: 'un oval',
    straight: 'dreaptă',
    bent: 'cu cotituri',
  },
  /** Clockwise from the right, in steps of 45 degrees. */
  strokeDirections: [
    'spre dreapta',
    'în jos, spre dreapta',
    'în jos',
    'în jos, spre stânga',
    'spre stânga',
    'în sus, spre stânga',
    'în sus',
    'în sus, spre dreapta',
  ],
};

/** Joins a control's name and the details of its state into one screen-reader label. */
export function formatControlLabel(...parts: (string | undefined)[]): string {
  return parts.filter(part => part !== undefined).join(', ');
}
