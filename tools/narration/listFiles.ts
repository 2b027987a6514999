import fs from 'node:fs';
import path from 'node:path';

/** Returns the sorted paths of the files under `directory`, relative to it; none if it does not exist. */
export function listFiles(directory: string): string[] {
  if (!fs.existsSync(directory)) {
    return [];
  }
  return fs
    .readdirSync(directory, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry =>
      path.relative(directory, path.join(entry.parentPath, entry.name)),
    )
    .sort();
}
