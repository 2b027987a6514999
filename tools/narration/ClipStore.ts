import fs from 'node:fs';
import path from 'node:path';
import {getClipPath} from '../../src/domain/content/pack';
import {
  readClipManifest,
  writeClipManifest,
  type ClipEntry,
  type ClipManifest,
} from './clipManifest';
import {listFiles} from './listFiles';
import {AUDIO_PATH, MANIFEST_PATH} from './paths';
import {writeFileAtomically} from './writeFileAtomically';

/** Matches clips and their temporary files, but not the sound effects beside them. */
const CLIP_FILE_PATTERN = /^[0-9a-f]{2}[/\\][0-9a-f]+\.mp3/;

type StoredClip = {audioId: string; mp3: Uint8Array; entry: ClipEntry};

/** The clip files and their manifest under an output directory. */
export class ClipStore {
  private readonly audioDirectory: string;
  private readonly manifestDirectory: string;
  private readonly manifest: ClipManifest;

  constructor(outputDirectory: string) {
    this.audioDirectory = path.join(outputDirectory, AUDIO_PATH);
    this.manifestDirectory = path.join(outputDirectory, MANIFEST_PATH);
    this.manifest = readClipManifest(this.manifestDirectory);
  }

  /** Returns the audio id and the entry of each clip that exists. */
  listEntries(): [string, ClipEntry][] {
    return [...this.manifest].filter(([audioId]) => this.getEntry(audioId));
  }

  getFilePath(audioId: string): string {
    return path.join(this.audioDirectory, getClipPath(audioId));
  }

  /** Returns undefined unless both the entry and the clip file exist. */
  getEntry(audioId: string): ClipEntry | undefined {
    return fs.existsSync(this.getFilePath(audioId))
      ? this.manifest.get(audioId)
      : undefined;
  }

  /** Writes the manifest last, so that an interrupted save is repeated by the next build. */
  saveClips(clips: StoredClip[]): void {
    for (const {audioId, mp3, entry} of clips) {
      writeFileAtomically(this.getFilePath(audioId), Buffer.from(mp3));
      this.manifest.set(audioId, entry);
    }
    writeClipManifest(
      this.manifestDirectory,
      this.manifest,
      clips.map(clip => clip.audioId),
    );
  }

  /** Deletes every clip but those of `usedIds`, and returns the number of deleted files. */
  deleteUnusedClips(usedIds: Set<string>): number {
    const unusedIds = [...this.manifest.keys()].filter(
      audioId => !usedIds.has(audioId),
    );
    unusedIds.forEach(audioId => this.manifest.delete(audioId));
    writeClipManifest(this.manifestDirectory, this.manifest, unusedIds);

    const unusedFiles = listFiles(this.audioDirectory).filter(
      file =>
        CLIP_FILE_PATTERN.test(file) &&
        !usedIds.has(path.basename(file, '.mp3')),
    );
    unusedFiles.forEach(file =>
      fs.rmSync(path.join(this.audioDirectory, file)),
    );
    return unusedFiles.length;
  }
}
