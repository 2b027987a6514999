import path from 'node:path';
import {listFiles} from './listFiles';

const RECORDING_EXTENSION = /\.(wav|flac|aiff?|m4a|mp3|ogg)$/i;

/** Returns the path of each studio recording in `directory`, by audio id. */
export function listRecordings(directory: string): Map<string, string> {
  const pathsById = new Map<string, string>();
  for (const file of listFiles(directory).filter(name =>
    RECORDING_EXTENSION.test(name),
  )) {
    const audioId = path.parse(file).name;
    const filePath = path.join(directory, file);
    if (pathsById.has(audioId)) {
      throw new Error(
        `${pathsById.get(
          audioId,
        )} and ${filePath} record the same line. Keep one of them.`,
      );
    }
    pathsById.set(audioId, filePath);
  }
  return pathsById;
}
