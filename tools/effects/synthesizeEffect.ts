import type {SoundEffect} from '../../src/domain/soundEffect';
import {
  applyGain,
  convertDecibelsToGain,
  measurePeak,
} from '../narration/audio/samples';

export const EFFECT_SAMPLE_RATE = 44100;

const ATTACK_SECONDS = 0.004;
/** A note ends after this many decay time constants, at about -52 dB. */
const DECAY_COUNT = 6;

/** The partials of an instrument; a higher partial decays faster. */
type Timbre = {frequencyRatio: number; amplitude: number}[];

const MARIMBA: Timbre = [
  {frequencyRatio: 1, amplitude: 1},
  {frequencyRatio: 2, amplitude: 0.12},
  {frequencyRatio: 4, amplitude: 0.2},
];
const CELESTA: Timbre = [
  {frequencyRatio: 1, amplitude: 1},
  {frequencyRatio: 2, amplitude: 0.3},
  {frequencyRatio: 3, amplitude: 0.1},
];
const BUBBLE: Timbre = [{frequencyRatio: 1, amplitude: 1}];

/** Frequencies in Hz. */
const PITCHES = {
  G4: 392,
  A4: 440,
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  C6: 1046.5,
  E6: 1318.51,
  G6: 1567.98,
};

type Note = {
  frequency: number;
  startSeconds: number;
  decaySeconds: number;
  /** Pitch change, in octaves per second. */
  glide?: number;
};

type Score = {timbre: Timbre; peakDecibels: number; notes: Note[]};

const SCORES: Record<SoundEffect, Score> = {
  tap: {
    timbre: BUBBLE,
    peakDecibels: -17,
    notes: [
      {frequency: PITCHES.E5, startSeconds: 0, decaySeconds: 0.014, glide: 10},
    ],
  },
  drop: {
    timbre: MARIMBA,
    peakDecibels: -13,
    notes: [
      {frequency: PITCHES.C5, startSeconds: 0, decaySeconds: 0.03, glide: -4},
    ],
  },
  correct: {
    timbre: CELESTA,
    peakDecibels: -12,
    notes: [
      {frequency: PITCHES.G5, startSeconds: 0, decaySeconds: 0.06},
      {frequency: PITCHES.C6, startSeconds: 0.09, decaySeconds: 0.09},
    ],
  },
  retry: {
    timbre: MARIMBA,
    peakDecibels: -15,
    notes: [
      {frequency: PITCHES.A4, startSeconds: 0, decaySeconds: 0.05},
      {frequency: PITCHES.G4, startSeconds: 0.13, decaySeconds: 0.07},
    ],
  },
  star: {
    timbre: CELESTA,
    peakDecibels: -14,
    notes: [
      {frequency: PITCHES.C6, startSeconds: 0, decaySeconds: 0.04},
      {frequency: PITCHES.E6, startSeconds: 0.05, decaySeconds: 0.05},
      {frequency: PITCHES.G6, startSeconds: 0.1, decaySeconds: 0.08},
    ],
  },
  finish: {
    timbre: MARIMBA,
    peakDecibels: -9,
    notes: [
      {frequency: PITCHES.C5, startSeconds: 0, decaySeconds: 0.08},
      {frequency: PITCHES.E5, startSeconds: 0.11, decaySeconds: 0.08},
      {frequency: PITCHES.G5, startSeconds: 0.22, decaySeconds: 0.08},
      {frequency: PITCHES.E5, startSeconds: 0.38, decaySeconds: 0.15},
      {frequency: PITCHES.G5, startSeconds: 0.39, decaySeconds: 0.15},
      {frequency: PITCHES.C6, startSeconds: 0.4, decaySeconds: 0.17},
    ],
  },
};

function getEndIndex(note: Note): number {
  return Math.round(
    (note.startSeconds + note.decaySeconds * DECAY_COUNT) * EFFECT_SAMPLE_RATE,
  );
}

function mixNote(samples: Float32Array, note: Note, timbre: Timbre): void {
  const startIndex = Math.round(note.startSeconds * EFFECT_SAMPLE_RATE);
  let phase = 0;
  for (let index = startIndex; index < getEndIndex(note); index++) {
    const seconds = (index - startIndex) / EFFECT_SAMPLE_RATE;
    const attack = Math.min(1, seconds / ATTACK_SECONDS) ** 2;
    for (const {frequencyRatio, amplitude} of timbre) {
      const decay = Math.exp((-seconds * frequencyRatio) / note.decaySeconds);
      samples[index] +=
        amplitude * attack * decay * Math.sin(phase * frequencyRatio);
    }
    const frequency = note.frequency * 2 ** ((note.glide ?? 0) * seconds);
    phase += (2 * Math.PI * frequency) / EFFECT_SAMPLE_RATE;
  }
}

/** Returns the mono samples of `effect` at `EFFECT_SAMPLE_RATE`. */
export function synthesizeEffect(effect: SoundEffect): Float32Array {
  const {timbre, peakDecibels, notes} = SCORES[effect];
  const samples = new Float32Array(Math.max(...notes.map(getEndIndex)));
  notes.forEach(note => mixNote(samples, note, timbre));
  return applyGain(
    samples,
    convertDecibelsToGain(peakDecibels) / measurePeak(samples),
  );
}
