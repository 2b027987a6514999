import type {KeyPath, Problem} from '../problem';
import type {SharedSources} from '../source/readSharedSources';
import {createReporter, type SourceFile} from '../source/readSourceFile';
import type {Dictionaries} from './checkSpelling';
import {checkLanguage} from './checkUnit';
import type {LocatedText} from './lessonParts';

function listNestedTexts(
  value: object | string,
  keyPath: KeyPath,
): LocatedText[] {
  if (typeof value === 'string') {
    return [{source: value, keyPath}];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    listNestedTexts(child, [...keyPath, key]),
  );
}

/** Checks the language of the assistants' lines. */
export function checkSharedSources(
  {common, assistants}: SharedSources,
  dictionaries: Dictionaries,
): Problem[] {
  const problems: Problem[] = [];
  function checkTexts(file: SourceFile<unknown>, texts: LocatedText[]): void {
    const report = createReporter(file, problems);
    texts.forEach(text => checkLanguage(text, dictionaries, report));
  }

  checkTexts(common, listNestedTexts(common.source, []));
  for (const assistant of assistants) {
    checkTexts(
      assistant,
      listNestedTexts(assistant.source.phrases, ['phrases']),
    );
  }
  return problems;
}
