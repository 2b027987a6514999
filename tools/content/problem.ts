import path from 'node:path';

/** The keys and indexes that lead from the root of a YAML file to one value. */
export type KeyPath = readonly (string | number)[];

/** A failure in a content source, with a one-based `line`. */
export interface Problem {
  filePath: string;
  line: number;
  message: string;
}

/** Records a failure of the value at `keyPath`. */
export type ReportProblem = (keyPath: KeyPath, message: string) => void;

/** Returns one `file:line: cause` row per distinct problem, in file order. */
export function formatProblems(problems: Problem[]): string {
  const rows = problems
    .toSorted(
      (first, second) =>
        first.filePath.localeCompare(second.filePath) ||
        first.line - second.line,
    )
    .map(
      ({filePath, line, message}) =>
        `${path.relative('.', filePath)}:${line}: ${message}`,
    );
  return [...new Set(rows)].join('\n');
}

/** Throws one error that lists `problems`, unless there are none. */
export function assertNoProblems(problems: Problem[]): void {
  if (problems.length > 0) {
    throw new Error(formatProblems(problems));
  }
}
