import fs from 'node:fs';
import {splitDisplayedWords} from '../../src/domain/content/narration';
import {hashText} from '../content/hashText';
import type {ClipLine, RecordingJob} from './clipJob';
import type {ClipStore} from './ClipStore';
import {listRomanianWords} from './phrases';
import type {Lexicon} from './pronunciation/lexicon';
import {listLookupWords} from './pronunciation/respellWords';
import {getProsody} from './prosody';

/** Increment after a change to the code that alters the sound, to synthesize every clip again. */
const SYNTHESIS_VERSION = 1;

export type BuildPlan = {
  recordings: (RecordingJob & {fingerprint: string})[];
  syntheses: {line: ClipLine; words: string[]; fingerprint: string}[];
};

/** The audio id already covers the spoken words and the tone. */
function createFingerprint(line: ClipLine, sources: unknown): string {
  return hashText(
    JSON.stringify([splitDisplayedWords(line.text).length, sources]),
  ).slice(0, 8);
}

export function hasEnglish(line: ClipLine): boolean {
  return line.spokenSegments.some(segment => segment.language === 'en');
}

/** Groups the lines that need Festival, and keeps a batch within few manifest files. */
function compareLines(first: ClipLine, second: ClipLine): number {
  return (
    Number(hasEnglish(second)) - Number(hasEnglish(first)) ||
    first.audioId.localeCompare(second.audioId)
  );
}

/** Returns the work for the `lines` whose clip is missing or out of date. */
export function planBuild(
  lines: ClipLine[],
  lexicon: Lexicon,
  recordingPaths: Map<string, string>,
  store: ClipStore,
): BuildPlan {
  const plan: BuildPlan = {recordings: [], syntheses: []};
  for (const line of lines.toSorted(compareLines)) {
    const entry = store.getEntry(line.audioId);
    const recordingPath = recordingPaths.get(line.audioId);
    if (recordingPath) {
      const fingerprint = createFingerprint(
        line,
        fs.readFileSync(recordingPath, 'base64'),
      );
      if (entry?.fingerprint !== fingerprint) {
        plan.recordings.push({line, recordingPath, fingerprint});
      }
    } else if (!entry?.recorded) {
      const words = listRomanianWords(line.spokenSegments).map(word =>
        word.toLowerCase(),
      );
      const lexiconEntries = words
        .flatMap(listLookupWords)
        .map(word => lexicon.get(word));
      const fingerprint = createFingerprint(line, [
        SYNTHESIS_VERSION,
        getProsody(line),
        lexiconEntries,
      ]);
      if (entry?.fingerprint !== fingerprint) {
        plan.syntheses.push({line, words, fingerprint});
      }
    }
  }
  return plan;
}
