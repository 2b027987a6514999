import fs from 'node:fs';
import os from 'node:os';
import {parseArgs} from 'node:util';
import {Worker, type JestWorkerFarm} from 'jest-worker';
import {runCommand} from '../content/runCommand';
import type {ClipEntry} from './clipManifest';
import {ClipStore} from './ClipStore';
import {listClipDefects, type ClipMeasurement} from './measureClip';
import type * as measureFiles from './measureFiles';
import {PROJECT_DIRECTORY} from './paths';
import {splitBatches} from './splitBatches';

async function measureInParallel(
  filePaths: string[],
): Promise<ClipMeasurement[]> {
  const workers = new Worker(require.resolve('./measureFiles'), {
    numWorkers: os.availableParallelism(),
    forkOptions: {serialization: 'advanced'},
  }) as JestWorkerFarm<typeof measureFiles>;
  try {
    const batches = await Promise.all(
      splitBatches(filePaths).map(batch => workers.measureFiles(batch)),
    );
    return batches.flat();
  } finally {
    await workers.end();
  }
}

function hasSpeech({timings}: ClipEntry): boolean {
  return timings.some(([startMs, endMs]) => endMs > startMs);
}

function summarizeValues(values: number[]): Record<string, number> {
  const sorted = values.toSorted((first, second) => first - second);
  const quantiles = {
    minimum: 0,
    '1%': 0.01,
    median: 0.5,
    '99%': 0.99,
    maximum: 1,
  };
  return Object.fromEntries(
    Object.entries(quantiles).map(([name, quantile]) => [
      name,
      Number(sorted[Math.round(quantile * (sorted.length - 1))].toFixed(1)),
    ]),
  );
}

runCommand(async () => {
  const {values} = parseArgs({
    options: {'output-directory': {type: 'string', default: PROJECT_DIRECTORY}},
  });
  const store = new ClipStore(values['output-directory']);
  const filePaths = store
    .listEntries()
    .filter(([, entry]) => hasSpeech(entry))
    .map(([audioId]) => store.getFilePath(audioId));
  if (filePaths.length === 0) {
    throw new Error(`${values['output-directory']} has no clips.`);
  }
  const measurements = await measureInParallel(filePaths);
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + fs.statSync(filePath).size,
    0,
  );
  const seconds = measurements.reduce(
    (sum, {durationMs}) => sum + durationMs / 1000,
    0,
  );

  console.log(
    `${filePaths.length} clips, ${(seconds / 60).toFixed(1)} minutes, ` +
      `${(byteCount / 1e6).toFixed(2)} MB, ${Math.round(
        byteCount / seconds,
      )} bytes per second`,
  );
  const metrics = [
    'durationMs',
    'loudnessLufs',
    'peakDbfs',
    'leadingSilenceMs',
  ] as const;
  console.table(
    Object.fromEntries(
      metrics.map(metric => [
        metric,
        summarizeValues(measurements.map(measurement => measurement[metric])),
      ]),
    ),
  );
  const defects = measurements.flatMap((measurement, index) =>
    listClipDefects(measurement).map(
      defect => `${filePaths[index]}: ${defect}`,
    ),
  );
  if (defects.length > 0) {
    throw new Error(defects.join('\n'));
  }
});
