import {spawnSync} from 'node:child_process';

const DEBIAN_PACKAGES = {
  'espeak-ng': 'espeak-ng',
  festival: 'festival and festvox-us-slt-hts',
  ffmpeg: 'ffmpeg',
};
type Program = keyof typeof DEBIAN_PACKAGES;

/** Runs `program` to completion and returns its standard output. */
export function runProgram(
  program: Program,
  programArguments: string[],
  options: {input?: string; env?: NodeJS.ProcessEnv} = {},
): string {
  const {error, status, signal, stdout, stderr} = spawnSync(
    program,
    programArguments,
    {
      ...options,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (error && 'code' in error && error.code === 'ENOENT') {
    throw new Error(
      `Program "${program}" was not found. On Debian, install ${DEBIAN_PACKAGES[program]}.`,
    );
  }
  if (error || status !== 0) {
    throw new Error(
      `${program} failed (${signal ?? `exit code ${status}`}): ${
        stderr || error
      }`,
    );
  }
  return stdout;
}
