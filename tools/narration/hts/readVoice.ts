import fs from 'node:fs';
import path from 'node:path';
import type {Biquad} from '../audio/biquad';
import {parseAcousticModel, type AcousticModel} from './acousticModel';

export type Voice = {
  model: AcousticModel;
  /** The taps of a linear-phase filter for each aperiodicity band. */
  bandFilters: number[][];
  equalizer: Biquad[];
};

function readVoiceFile(voiceDirectory: string, fileName: string): Buffer {
  const filePath = path.join(voiceDirectory, fileName);
  if (!fs.existsSync(filePath)) {
    throw new Error(
      `Voice file ${filePath} was not found. See docs/narration.md for its source.`,
    );
  }
  return fs.readFileSync(filePath);
}

function splitFields(file: Buffer): string[] {
  return file.toString().trim().split(/\s+/);
}

/** The file holds the band count, the tap count and then the taps. */
function parseBandFilters(file: Buffer): number[][] {
  const [bandCount, tapCount, ...taps] = splitFields(file).map(Number);
  return Array.from({length: bandCount}, (_, band) =>
    taps.slice(band * tapCount, (band + 1) * tapCount),
  );
}

/** The file holds a version and then b0 b1 b2 a0 a1 a2 for each section. */
function parseEqualizer(file: Buffer): Biquad[] {
  const coefficients = splitFields(file).slice(1).map(Number);
  return Array.from({length: coefficients.length / 6}, (_, section) => ({
    numerator: coefficients.slice(section * 6, section * 6 + 3),
    denominator: coefficients.slice(section * 6 + 3, section * 6 + 6),
  }));
}

export function readVoice(voiceDirectory: string): Voice {
  return {
    model: parseAcousticModel(readVoiceFile(voiceDirectory, 'voice.data')),
    bandFilters: parseBandFilters(readVoiceFile(voiceDirectory, 'bpf.txt')),
    equalizer: parseEqualizer(readVoiceFile(voiceDirectory, 'eq.txt')),
  };
}
