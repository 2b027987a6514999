import os from 'node:os';
import {parseArgs} from 'node:util';
import {GRADES, type Grade} from '../../src/domain/grade';
import {parsePositiveInteger} from './parsePositiveInteger';
import {PROJECT_DIRECTORY} from './paths';

export type BuildOptions = {
  voiceDirectory: string | undefined;
  lessonsDirectory: string | undefined;
  outputDirectory: string;
  grades: readonly Grade[];
  processCount: number;
};

function parseGrade(text: string): Grade {
  const grade = GRADES.find(candidate => String(candidate) === text);
  if (grade === undefined) {
    throw new Error(
      `--grades takes a list such as ${GRADES.join(
        ',',
      )}; "${text}" is not a grade.`,
    );
  }
  return grade;
}

export function parseBuildOptions(commandArguments: string[]): BuildOptions {
  const {values} = parseArgs({
    args: commandArguments,
    options: {
      'voice-directory': {type: 'string'},
      'lessons-directory': {type: 'string'},
      'output-directory': {type: 'string'},
      grades: {type: 'string'},
      jobs: {type: 'string', default: String(os.availableParallelism())},
    },
  });
  if (values['lessons-directory'] && !values['output-directory']) {
    throw new Error(
      '--lessons-directory needs --output-directory, because the build deletes the clips of all other lessons there.',
    );
  }
  return {
    voiceDirectory: values['voice-directory'],
    lessonsDirectory: values['lessons-directory'],
    outputDirectory: values['output-directory'] ?? PROJECT_DIRECTORY,
    grades: values.grades?.split(',').map(parseGrade) ?? GRADES,
    processCount: parsePositiveInteger('jobs', values.jobs),
  };
}
