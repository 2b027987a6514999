import {runProgram} from './runProgram';

test.each([
  ['espeak-ng', 'espeak-ng'],
  ['festival', 'festival and festvox-us-slt-hts'],
  ['ffmpeg', 'ffmpeg'],
])(
  'names %s and its Debian package when it is missing',
  (program, packages) => {
    expect(() => runProgram(program, [], {env: {PATH: __dirname}})).toThrow(
      `Program "${program}" was not found. On Debian, install ${packages}.`,
    );
  },
);
