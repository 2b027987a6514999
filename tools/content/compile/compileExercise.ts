import type {
  Exercise,
  Illustration,
  Item,
} from '../../../src/domain/content/exercise';
import type {SpokenText} from '../../../src/domain/content/narration';
import {getGlyphTemplate} from '../glyphs/getGlyphTemplate';
import type {KeyPath} from '../problem';
import {shuffleBySeed} from '../shuffleBySeed';
import {
  isSilent,
  listItems,
  listPairs,
  type LocatedItem,
} from '../source/exerciseItems';
import {describeUnknownGlyph} from '../source/itemSchema';
import type {ExerciseSource} from '../source/unitSchema';
import type {FileCompiler} from './FileCompiler';

/** The sources of the common lines that voice a true/false answer. */
export interface TruthLines {
  trueOption: string;
  falseOption: string;
}

interface ExerciseContext {
  id: string;
  exercise: ExerciseSource;
  keyPath: KeyPath;
  compiler: FileCompiler;
  truthLines: TruthLines;
}

function compileItem(
  {exercise, compiler}: ExerciseContext,
  {text, image, say, keyPath}: LocatedItem,
): Item {
  const illustration =
    image === undefined ? undefined : compiler.compileImage(image, keyPath);
  const label = text && compiler.compileLabel(text, keyPath);
  const speech = say ?? text;
  const audioId =
    speech === undefined || isSilent(exercise)
      ? undefined
      : compiler.compileLine(speech, keyPath).audioId;
  const description =
    label ??
    (say && compiler.compileLabel(say, keyPath)) ??
    illustration?.description ??
    '';
  return {...illustration, description, label, audioId};
}

function compileOptions(context: ExerciseContext): {
  options: Item[];
  correctIndex: number;
} {
  const items = shuffleBySeed(
    listItems(context.exercise, context.keyPath),
    context.id,
  );
  return {
    options: items.map(item => compileItem(context, item)),
    correctIndex: items.findIndex(item => !item.isDistractor),
  };
}

function compilePairs(context: ExerciseContext): {left: Item; right: Item}[] {
  return listPairs(context.exercise, context.keyPath).map(([left, right]) => ({
    left: compileItem(context, left),
    right: compileItem(context, right),
  }));
}

function compileIllustration({
  exercise,
  keyPath,
  compiler,
}: ExerciseContext): Illustration | undefined {
  return 'image' in exercise && exercise.image !== undefined
    ? compiler.compileImage(exercise.image, [...keyPath, 'image'])
    : undefined;
}

function compileAnswerLines(context: ExerciseContext): SpokenText[] {
  const {exercise, keyPath, compiler, truthLines} = context;
  if (exercise.type === 'trueFalse') {
    const {trueOption, falseOption} = truthLines;
    const source = exercise.answer ? trueOption : falseOption;
    return [compiler.compileLine(source, keyPath)];
  }
  if (exercise.type === 'countTap') {
    return [compiler.compileLine(String(exercise.count), keyPath)];
  }
  return listItems(exercise, keyPath).flatMap(item => {
    const speech = item.say ?? item.text;
    return item.isDistractor || speech === undefined
      ? []
      : [compiler.compileLine(speech, item.keyPath)];
  });
}

/** Returns undefined, after reporting it, for a trace of an unknown glyph. */
export function compileExercise(
  context: ExerciseContext,
): Exercise | undefined {
  const {id, exercise, keyPath, compiler} = context;
  const compileField = (source: string, key: string): SpokenText =>
    compiler.compileLine(source, [...keyPath, key]);

  const prompt = compileField(exercise.prompt, 'prompt');
  const promptFields = {
    id,
    promptText: prompt.text,
    promptAudioId: prompt.audioId,
  };
  if (exercise.type === 'memory') {
    const payload = {pairs: compilePairs(context)};
    return {...promptFields, type: 'memory', payload};
  }

  const hint = compileField(exercise.hint, 'hint');
  const fields = {
    ...promptFields,
    hintText: hint.text,
    hintAudioId: hint.audioId,
    explanation:
      exercise.explanation === undefined
        ? undefined
        : compileField(exercise.explanation, 'explanation'),
    answerLines: compileAnswerLines(context),
  };
  switch (exercise.type) {
    case 'choice':
      return {
        ...fields,
        type: 'choice',
        illustration: compileIllustration(context),
        payload: {
          ...compileOptions(context),
          areLabelsHidden: exercise.hideLabels || undefined,
        },
      };
    case 'trueFalse':
      return {
        ...fields,
        type: 'trueFalse',
        illustration: compileIllustration(context),
        payload: {answer: exercise.answer},
      };
    case 'countTap': {
      const picture = compiler.compilePicture(exercise.image, [
        ...keyPath,
        'image',
      ]);
      return {
        ...fields,
        type: 'countTap',
        payload: {
          objectImageId: picture.imageId,
          objectDescription: picture.description,
          count: exercise.count,
          displayedObjectCount: exercise.shown,
        },
      };
    }
    case 'dragMatch':
      return {
        ...fields,
        type: 'dragMatch',
        payload: {pairs: compilePairs(context)},
      };
    case 'order': {
      const items = listItems(exercise, keyPath).map(item =>
        compileItem(context, item),
      );
      return {...fields, type: 'order', payload: {items}};
    }
    case 'fillBlank': {
      const sentence = compileField(exercise.sentence, 'sentence');
      return {
        ...fields,
        type: 'fillBlank',
        illustration: compileIllustration(context),
        payload: {
          ...compileOptions(context),
          sentence: sentence.text,
          sentenceAudioId: sentence.audioId,
        },
      };
    }
    case 'trace': {
      const template = getGlyphTemplate(exercise.glyph, exercise.style);
      if (template === undefined) {
        compiler.report([...keyPath, 'glyph'], describeUnknownGlyph(exercise));
        return undefined;
      }
      return {...fields, type: 'trace', payload: template};
    }
  }
}
