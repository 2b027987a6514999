import {Worker, type JestWorkerFarm} from 'jest-worker';
import type {ClipRenderer} from './clipJob';
import type * as renderClips from './renderClips';

type WorkerPool = ClipRenderer & {close: () => Promise<unknown>};

/** Returns a renderer that runs in `processCount` worker processes. */
export function createWorkerPool(
  processCount: number,
  getVoiceDirectory: () => string,
): WorkerPool {
  const workers = new Worker(require.resolve('./renderClips'), {
    exposedMethods: ['synthesizeClips', 'convertRecordings'],
    numWorkers: processCount,
    forkOptions: {serialization: 'advanced'},
  }) as JestWorkerFarm<typeof renderClips>;
  return {
    synthesizeClips: jobs => workers.synthesizeClips(jobs, getVoiceDirectory()),
    convertRecordings: jobs => workers.convertRecordings(jobs),
    close: () => workers.end(),
  };
}
