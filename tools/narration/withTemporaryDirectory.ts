import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Calls `action` with a new directory, which is deleted afterwards. */
export function withTemporaryDirectory<Result>(
  action: (directory: string) => Result,
): Result {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'narration-'));
  try {
    return action(directory);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}
