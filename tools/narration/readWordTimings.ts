import type {WordTiming} from './clipManifest';
import {ClipStore} from './ClipStore';
import {PROJECT_DIRECTORY} from './paths';

/**
 * Returns `[startMs, endMs]` of each displayed word by audio id, for the clips
 * that exist. A displayed word that is not spoken has a zero-length span.
 */
export function readWordTimings(): Map<string, WordTiming[]> {
  const entries = new ClipStore(PROJECT_DIRECTORY).listEntries();
  return new Map(entries.map(([audioId, entry]) => [audioId, entry.timings]));
}
