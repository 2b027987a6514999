import type {ContentLine} from '../content/compileContent';
import type {WordTiming} from './clipManifest';

export type ClipLine = Omit<ContentLine, 'assistantName'>;

export type SynthesisJob = {line: ClipLine; respellings: Map<string, string>};
export type RecordingJob = {line: ClipLine; recordingPath: string};

export type RenderedClip = {mp3: Uint8Array; timings: WordTiming[]};

/** Each method returns one clip per job, in order. */
export type ClipRenderer = {
  synthesizeClips: (jobs: SynthesisJob[]) => Promise<RenderedClip[]>;
  convertRecordings: (jobs: RecordingJob[]) => Promise<RenderedClip[]>;
};
