import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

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
  const fileNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  return new Map(
    fileNames
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => fs.readFileSync(path.join(directory, fileName), 'utf8'))
      .flatMap(json => Object.entries(v.parse(shardSchema, JSON.parse(json)))),
  );
}
