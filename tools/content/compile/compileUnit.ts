import type {Exercise} from '../../../src/domain/content/exercise';
import type {Lesson, Unit} from '../../../src/domain/content/pack';
import type {PictureLibrary} from '../pictures';
import type {Problem} from '../problem';
import {createReporter} from '../source/readSourceFile';
import type {UnitSourceFile} from '../source/readUnit';
import {compileExercise, type TruthLines} from './compileExercise';
import {FileCompiler, type FileAssets} from './FileCompiler';

export interface CompiledUnit extends FileAssets {
  file: UnitSourceFile;
  /** The unit's entry in its grade index. */
  summary: Unit;
  lessons: Lesson[];
  exercises: Exercise[];
}

function getExerciseId(lessonId: string, exerciseIndex: number): string {
  return `${lessonId}-${exerciseIndex + 1}`;
}

export function compileUnit(
  file: UnitSourceFile,
  pictures: PictureLibrary,
  truthLines: TruthLines,
  problems: Problem[],
): CompiledUnit {
  const compiler = new FileCompiler(pictures, createReporter(file, problems));

  const lessons = file.source.lessons.map((lesson, lessonIndex): Lesson => {
    const keyPath = ['lessons', lessonIndex];
    const introCards = lesson.intro.map(({text, image}, index) => ({
      ...compiler.compileLine(text, [...keyPath, 'intro', index, 'text']),
      illustration: compiler.compileImage(image, [
        ...keyPath,
        'intro',
        index,
        'image',
      ]),
    }));
    return {
      id: lesson.id,
      ...compiler.compileTitle(lesson.title, [...keyPath, 'title']),
      imageId: compiler.compilePicture(lesson.image, [...keyPath, 'image'])
        .imageId,
      unitId: file.id,
      order: lessonIndex + 1,
      introAudioId: introCards[0].audioId,
      introCards,
      passage:
        lesson.passage === undefined
          ? undefined
          : compiler.compileLine(lesson.passage, [...keyPath, 'passage']),
      exerciseIds: lesson.exercises.map((_, index) =>
        getExerciseId(lesson.id, index),
      ),
    };
  });

  const exercises = file.source.lessons.flatMap((lesson, lessonIndex) =>
    lesson.exercises.flatMap(
      (exercise, index) =>
        compileExercise({
          id: getExerciseId(lesson.id, index),
          exercise,
          keyPath: ['lessons', lessonIndex, 'exercises', index],
          compiler,
          truthLines,
        }) ?? [],
    ),
  );

  const summary: Unit = {
    id: file.id,
    subjectId: file.subjectId,
    grade: file.grade,
    order: file.order,
    ...compiler.compileTitle(file.source.title, ['title']),
    lessons: lessons.map(({id, title, titleAudioId, imageId}) => ({
      id,
      title,
      titleAudioId,
      imageId,
    })),
  };
  return {file, summary, lessons, exercises, ...compiler.getAssets()};
}
