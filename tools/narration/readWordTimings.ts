import fs from 'node:fs';
import path from 'node:path';
import {getClipPath} from '../../src/domain/content/pack';
import {readClipManifest, type WordTiming} from './clipManifest';
import {AUDIO_DIRECTORY, MANIFEST_DIRECTORY} from './paths';

/**
 * Returns `[startMs, endMs]` of each displayed word by audio id, for the clips
 * that exist. A displayed word that is not spoken has a zero-length span.
 */
export function readWordTimings(
  audioDirectory: string = AUDIO_DIRECTORY,
  manifestDirectory: string = MANIFEST_DIRECTORY,
): Map<string, WordTiming[]> {
  return new Map(
    [...readClipManifest(manifestDirectory)]
      .filter(([audioId]) =>
        fs.existsSync(path.join(audioDirectory, getClipPath(audioId))),
      )
      .map(([audioId, entry]) => [audioId, entry.timings]),
  );
}
