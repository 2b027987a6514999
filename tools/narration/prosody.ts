import type {ClipLine} from './clipJob';
import {isLetterSound} from './phrases';
import type {Phone} from './pronunciation/respelling';

/** Durations relative to the voice's own pace. */
const BEGINNER_PACE_SCALE = 1.15;
const READER_PACE_SCALE = 1.05;
const FIRST_READER_GRADE = 2;
const SEMIVOWEL_SCALE = 0.6;
const LETTER_SOUND_VOWEL_SCALE = 0.55;
/** The first states of a continuant are its steady part; the last ones lead to the vowel. */
const HELD_STATE_SCALE = 3;
const HELD_STATE_COUNT = 3;
const CONTINUANTS = new Set('f h l m n r s sh v z zh'.split(' '));

const BRIGHT_SEMITONES = 2;
const BRIGHT_RANGE_SCALE = 1.25;

export type Prosody = {paceScale: number; isBright: boolean};

/** A line outside lessons may be heard in any grade, so it has the beginners' pace. */
export function getProsody({grade, tone}: ClipLine): Prosody {
  const isForReaders = grade !== null && grade >= FIRST_READER_GRADE;
  return {
    paceScale: isForReaders ? READER_PACE_SCALE : BEGINNER_PACE_SCALE,
    isBright: tone === 'bright',
  };
}

/** In a letter's sound, the consonant is held if it can be, and the vowel is brief. */
function getDurationScale(
  phone: Phone,
  state: number,
  word: string,
  paceScale: number,
): number {
  if (isLetterSound(word) && phone.isVowel) {
    return LETTER_SOUND_VOWEL_SCALE;
  }
  if (
    isLetterSound(word) &&
    CONTINUANTS.has(phone.name) &&
    state < HELD_STATE_COUNT
  ) {
    return HELD_STATE_SCALE;
  }
  return paceScale * (phone.isSemivowel ? SEMIVOWEL_SCALE : 1);
}

/** Scales the state `durations` of `phone` in `word` to whole frames, carrying the rounding error. */
export function getStateFrameCounts(
  durations: number[],
  phone: Phone,
  word: string,
  paceScale: number,
): number[] {
  let remainder = 0;
  return durations.map((duration, state) => {
    const exact =
      duration * getDurationScale(phone, state, word, paceScale) + remainder;
    const frameCount = Math.max(1, Math.round(exact));
    remainder = exact - frameCount;
    return frameCount;
  });
}

/** Raises the pitch and widens its range, for praise. Unvoiced frames stay 0. */
export function brightenPitch(logPitch: Float64Array): Float64Array {
  const voiced = logPitch.filter(value => value > 0);
  const mean = voiced.reduce((sum, value) => sum + value, 0) / voiced.length;
  const shift = (BRIGHT_SEMITONES / 12) * Math.LN2;
  return logPitch.map(value =>
    value > 0 ? mean + shift + (value - mean) * BRIGHT_RANGE_SCALE : 0,
  );
}
