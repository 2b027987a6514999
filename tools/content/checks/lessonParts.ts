import type {KeyPath} from '../problem';
import {isSilent, listItems} from '../source/exerciseItems';
import type {ImageSource} from '../source/itemSchema';
import type {ExerciseSource, LessonSource} from '../source/unitSchema';

// Every `keyPath` in this module is relative to the lesson or exercise given.

export interface LocatedText {
  source: string;
  keyPath: KeyPath;
}

export interface LessonText extends LocatedText {
  role:
    | 'title'
    | 'intro'
    | 'passage'
    | 'prompt'
    | 'sentence'
    | 'hint'
    | 'explanation'
    | 'item'
    | 'distractor';
  exercise?: ExerciseSource;
}

function listExerciseTexts(
  exercise: ExerciseSource,
  keyPath: KeyPath,
): LessonText[] {
  const fields: Partial<Record<LessonText['role'], string>> = exercise;
  const roles = ['prompt', 'sentence', 'hint', 'explanation'] as const;
  const fieldTexts = roles.flatMap(role => {
    const source = fields[role];
    return source === undefined
      ? []
      : [{source, role, keyPath: [...keyPath, role], exercise}];
  });
  const itemTexts = listItems(exercise, keyPath).flatMap(item =>
    [item.text, item.say]
      .filter(source => source !== undefined)
      .map(
        (source): LessonText => ({
          source,
          role: item.isDistractor ? 'distractor' : 'item',
          keyPath: item.keyPath,
          exercise,
        }),
      ),
  );
  return [...fieldTexts, ...itemTexts];
}

export function listLessonTexts(lesson: LessonSource): LessonText[] {
  const texts: LessonText[] = [
    {source: lesson.title, role: 'title', keyPath: ['title']},
    ...lesson.intro.map(
      ({text}, index): LessonText => ({
        source: text,
        role: 'intro',
        keyPath: ['intro', index, 'text'],
      }),
    ),
    ...lesson.exercises.flatMap((exercise, index) =>
      listExerciseTexts(exercise, ['exercises', index]),
    ),
  ];
  if (lesson.passage !== undefined) {
    texts.push({source: lesson.passage, role: 'passage', keyPath: ['passage']});
  }
  return texts;
}

/** A silent distractor may be misspelled on purpose. */
export function isSilentDistractor({role, exercise}: LessonText): boolean {
  return role === 'distractor' && exercise !== undefined && isSilent(exercise);
}

interface LocatedImage {
  image: ImageSource;
  keyPath: KeyPath;
}

export function listExerciseImages(
  exercise: ExerciseSource,
  keyPath: KeyPath,
): LocatedImage[] {
  const ownImage = 'image' in exercise ? exercise.image : undefined;
  return [
    {image: ownImage, keyPath: [...keyPath, 'image']},
    ...listItems(exercise, keyPath),
  ].flatMap(owner =>
    owner.image === undefined
      ? []
      : [{image: owner.image, keyPath: owner.keyPath}],
  );
}

export function listLessonImages(lesson: LessonSource): LocatedImage[] {
  return [
    ...lesson.intro.map(({image}, index) => ({
      image,
      keyPath: ['intro', index, 'image'],
    })),
    ...lesson.exercises.flatMap((exercise, index) =>
      listExerciseImages(exercise, ['exercises', index]),
    ),
  ];
}
