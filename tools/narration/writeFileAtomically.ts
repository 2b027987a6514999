import fs from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Creates the parent directory and replaces the file, so that an interruption leaves no partial file. */
export function writeFileAtomically(
  filePath: string,
  data: string | Buffer,
): void {
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileAtomic.sync(filePath, data, {fsync: false});
}
