import {
  COMMON_LINE_NAMES,
  PHRASE_EVENTS,
  type Assistant,
  type CommonLines,
  type PhraseEvent,
} from '../../../src/domain/content/assistant';
import {MAXIMUM_OBJECT_COUNT} from '../../../src/domain/content/exercise';
import type {Subject} from '../../../src/domain/content/pack';
import {GRADES} from '../../../src/domain/grade';
import {getSubjectGrades, SUBJECT_IDS} from '../../../src/domain/subject';
import type {PictureLibrary} from '../pictures';
import type {Problem} from '../problem';
import type {SharedSources} from '../source/readSharedSources';
import {createReporter, type SourceFile} from '../source/readSourceFile';
import {FileCompiler, type FileAssets} from './FileCompiler';

const BRIGHT_EVENTS: PhraseEvent[] = [
  'praise',
  'praiseSecondAttempt',
  'praiseThreeInARow',
  'resultTwoStars',
  'resultThreeStars',
  'newBest',
  'unitFinished',
  'practiceFinished',
];

interface CompiledFile<Content> extends FileAssets {
  filePath: string;
  content: Content;
}

export interface CompiledSharedSources {
  subjects: CompiledFile<Subject[]>;
  common: CompiledFile<Omit<CommonLines, 'lines'>>;
  assistants: CompiledFile<Omit<Assistant, 'lines'>>[];
}

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> {
  const entries = keys.map(key => [key, getValue(key)]);
  return Object.fromEntries(entries);
}

export function compileSharedSources(
  sources: SharedSources,
  pictures: PictureLibrary,
  problems: Problem[],
): CompiledSharedSources {
  function compileFile<Source, Content>(
    file: SourceFile<Source>,
    compile: (source: Source, compiler: FileCompiler) => Content,
  ): CompiledFile<Content> {
    const compiler = new FileCompiler(pictures, createReporter(file, problems));
    const content = compile(file.source, compiler);
    return {filePath: file.filePath, content, ...compiler.getAssets()};
  }

  const subjects = compileFile(sources.subjects, (source, compiler) =>
    SUBJECT_IDS.map(id => ({
      id,
      ...compiler.compileTitle(source[id].title, [id, 'title']),
      grades: [...getSubjectGrades(id)],
      icon: compiler.compilePicture(source[id].icon, [id, 'icon']).imageId,
      hue: source[id].hue,
    })),
  );

  const common = compileFile(sources.common, (source, compiler) => ({
    namedLines: createRecord(COMMON_LINE_NAMES, name =>
      compiler.compileLine(source.namedLines[name], ['namedLines', name]),
    ),
    numberLines: Array.from({length: MAXIMUM_OBJECT_COUNT}, (_, index) =>
      compiler.compileLine(String(index + 1), []),
    ),
    streakLines: source.streakLines.map((text, index) =>
      compiler.compileLine(text, ['streakLines', index]),
    ),
  }));

  const assistants = GRADES.map(grade =>
    compileFile(sources.assistants[grade], (source, compiler) => ({
      ...source,
      grade,
      phrases: createRecord(PHRASE_EVENTS, event => {
        const tone = BRIGHT_EVENTS.includes(event) ? 'bright' : 'neutral';
        return source.phrases[event].map((text, index) =>
          compiler.compileLine(text, ['phrases', event, index], tone),
        );
      }),
    })),
  );
  return {subjects, common, assistants};
}
