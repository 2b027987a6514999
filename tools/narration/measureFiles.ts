import {decodeAudioFiles} from './audio/ffmpeg';
import {measureClip, type ClipMeasurement} from './measureClip';

/** Runs in a worker process of `audio:measure`. */
export function measureFiles(filePaths: string[]): ClipMeasurement[] {
  return decodeAudioFiles(filePaths).map(measureClip);
}
