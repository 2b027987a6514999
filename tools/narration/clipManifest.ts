import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import {listFiles} from './listFiles';
import {writeFileAtomically} from './writeFileAtomically';

const clipEntrySchema = v.object({
  /** A hash of everything that the clip was made from. */
  fingerprint: v.string(),
  /** Present when the clip was encoded from a studio recording. */
  recorded: v.optional(v.literal(true)),
  /** `[startMs, endMs]` of each displayed word. */
  timings: v.array(v.tuple([v.number(), v.number()])),
});
export type ClipEntry = v.InferOutput<typeof clipEntrySchema>;
export type WordTiming = ClipEntry['timings'][number];

/** Clip entries by audio id. */
export type ClipManifest = Map<string, ClipEntry>;

const shardSchema = v.record(v.string(), clipEntrySchema);

export function readClipManifest(directory: string): ClipManifest {
  return new Map(
    listFiles(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => fs.readFileSync(path.join(directory, fileName), 'utf8'))
      .flatMap(json => Object.entries(v.parse(shardSchema, JSON.parse(json)))),
  );
}

function getShardName(audioId: string): string {
  return audioId.slice(0, 2);
}

/** Rewrites the files that hold `changedIds`. A file has one entry per line, which keeps diffs small. */
export function writeClipManifest(
  directory: string,
  manifest: ClipManifest,
  changedIds: string[],
): void {
  const audioIds = [...manifest.keys()];
  for (const shardName of new Set(changedIds.map(getShardName))) {
    const filePath = path.join(directory, `${shardName}.json`);
    const rows = audioIds
      .filter(audioId => audioId.startsWith(shardName))
      .sort()
      .map(audioId => `"${audioId}":${JSON.stringify(manifest.get(audioId))}`);
    if (rows.length > 0) {
      writeFileAtomically(filePath, `{\n${rows.join(',\n')}\n}\n`);
    } else {
      fs.rmSync(filePath, {force: true});
    }
  }
}
