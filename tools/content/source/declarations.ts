import path from 'node:path';
import type {Problem} from '../problem';
import type {UnitSourceFile} from './readUnit';

/** A name that must be unique in the course, and where it is declared. */
export interface Declaration {
  name: string;
  /** What is compared, when `name` does not identify the declaration. */
  key?: string;
  filePath: string;
  line: number;
}

export function listDeclarations(unit: UnitSourceFile): Declaration[] {
  const {filePath, grade, subjectId, order} = unit;
  return [
    {name: `unit id ${unit.id}`, filePath, line: 1},
    {name: `unit order ${order} of g${grade}-${subjectId}`, filePath, line: 1},
    ...unit.source.lessons.map((lesson, index) => ({
      name: `lesson id ${lesson.id}`,
      filePath,
      line: unit.getLine(['lessons', index, 'id']),
    })),
  ];
}

/** Reports every declaration whose key an earlier one has. */
export function findDuplicates(declarations: Declaration[]): Problem[] {
  const firstByKey = new Map<string, Declaration>();
  const problems: Problem[] = [];
  for (const declaration of declarations) {
    const {name, key = name, filePath, line} = declaration;
    const first = firstByKey.get(key);
    if (first === undefined) {
      firstByKey.set(key, declaration);
    } else {
      const origin = `${path.relative('.', first.filePath)}:${first.line}`;
      problems.push({
        filePath,
        line,
        message: `duplicate ${name}; also at ${origin}`,
      });
    }
  }
  return problems;
}
