export const SOUND_EFFECTS = [
  'tap',
  'drop',
  'correct',
  'retry',
  'star',
  'finish',
] as const;
export type SoundEffect = (typeof SOUND_EFFECTS)[number];

/** Returns the path of an effect relative to the audio directory. */
export function getSoundEffectPath(effect: SoundEffect): string {
  return `effects/${effect}.mp3`;
}
