import fs from 'node:fs';
import path from 'node:path';
import {runProgram} from '../runProgram';
import {withTemporaryDirectory} from '../withTemporaryDirectory';
import {SAMPLE_RATE} from './samples';

type Mp3Format = {sampleRate: number; encoderArguments: string[]};

function getRawFormatArguments(sampleRate: number): string[] {
  return ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1'];
}

/** Converts all inputs in one process, because ffmpeg's start-up costs more than a clip. */
function convertFiles(
  inputPaths: string[],
  inputArguments: string[],
  outputArguments: string[],
): Buffer[] {
  if (inputPaths.length === 0) {
    return [];
  }
  return withTemporaryDirectory(directory => {
    const outputPaths = inputPaths.map((_, index) =>
      path.join(directory, String(index)),
    );
    runProgram('ffmpeg', [
      ...['-nostdin', '-loglevel', 'error', '-filter_threads', '1'],
      ...inputPaths.flatMap(inputPath => [...inputArguments, '-i', inputPath]),
      ...outputPaths.flatMap((outputPath, index) => [
        '-map',
        `${index}:a:0`,
        ...outputArguments,
        outputPath,
      ]),
    ]);
    return outputPaths.map(outputPath => fs.readFileSync(outputPath));
  });
}

/** Encodes mono signals as MP3 files without ID3 tags. */
export function encodeMp3(
  signals: Float32Array[],
  format: Mp3Format,
): Buffer[] {
  return withTemporaryDirectory(directory => {
    const inputPaths = signals.map((samples, index) => {
      const inputPath = path.join(directory, String(index));
      fs.writeFileSync(inputPath, samples);
      return inputPath;
    });
    return convertFiles(
      inputPaths,
      // A minimal probe size keeps ffmpeg from reading ahead in raw input.
      ['-probesize', '32', ...getRawFormatArguments(format.sampleRate)],
      [
        ...['-f', 'mp3', '-codec:a', 'libmp3lame', '-id3v2_version', '0'],
        ...format.encoderArguments,
      ],
    );
  });
}

/** Decodes audio files of any format to mono at `SAMPLE_RATE`. */
export function decodeAudioFiles(filePaths: string[]): Float32Array[] {
  return convertFiles(filePaths, [], getRawFormatArguments(SAMPLE_RATE)).map(
    bytes => new Float32Array(new Uint8Array(bytes).buffer),
  );
}
