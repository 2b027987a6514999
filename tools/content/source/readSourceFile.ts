import * as v from 'valibot';
import {isNode, LineCounter, parseDocument, visit, type Document} from 'yaml';
import type {KeyPath, Problem, ReportProblem} from '../problem';
import {readTextFile} from './readTextFile';

export interface SourceFile<Source> {
  filePath: string;
  source: Source;
  /** Returns the line of the value at `keyPath`, or of its nearest ancestor. */
  getLine: (keyPath: KeyPath) => number;
}

/** Returns a function that appends the problems of `file` to `problems`. */
export function createReporter(
  {filePath, getLine}: Omit<SourceFile<unknown>, 'source'>,
  problems: Problem[],
): ReportProblem {
  return (keyPath, message) => {
    problems.push({filePath, line: getLine(keyPath), message});
  };
}

/** Keeps a scalar such as 007 or 1.50 as text, because its number prints differently. */
function preserveTypedNumbers(document: Document): void {
  visit(document, {
    Scalar(_key, node) {
      if (
        typeof node.value === 'number' &&
        String(node.value) !== node.source
      ) {
        node.value = node.source;
      }
    },
  });
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const lastStep = issue.path?.at(-1);
  if (lastStep?.origin === 'key') {
    return issue.expected === 'never'
      ? `unknown key "${lastStep.key}" (inside {…}, quote a text that contains a comma)`
      : `missing key "${lastStep.key}"`;
  }
  const key = issue.path?.findLast(step => typeof step.key === 'string')?.key;
  return key === undefined ? issue.message : `${key}: ${issue.message}`;
}

/** Reads and validates a YAML file. On failure, appends to `problems` and returns undefined. */
export function readSourceFile<Source>(
  filePath: string,
  schema: v.GenericSchema<unknown, Source>,
  problems: Problem[],
): SourceFile<Source> | undefined {
  const lineCounter = new LineCounter();
  const document = parseDocument(readTextFile(filePath), {
    lineCounter,
    prettyErrors: false,
    logLevel: 'error',
  });
  if (document.errors.length > 0) {
    for (const {pos, message} of document.errors) {
      const {line} = lineCounter.linePos(pos[0]);
      problems.push({filePath, line, message: `invalid YAML: ${message}`});
    }
    return undefined;
  }

  function getLine(keyPath: KeyPath): number {
    const node = document.getIn(keyPath, true);
    if (isNode(node) && node.range) {
      return lineCounter.linePos(node.range[0]).line;
    }
    return keyPath.length === 0 ? 1 : getLine(keyPath.slice(0, -1));
  }

  preserveTypedNumbers(document);
  const result = v.safeParse(schema, document.toJS());
  if (result.success) {
    return {filePath, source: result.output, getLine};
  }
  const report = createReporter({filePath, getLine}, problems);
  for (const issue of result.issues) {
    const keyPath = issue.path?.map(step => step.key as string | number);
    report(keyPath ?? [], describeIssue(issue));
  }
  return undefined;
}
