import {BLANK} from '../../../src/domain/content/narration';
import type {KeyPath, ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import {listItems, listPairs} from '../source/exerciseItems';
import type {
  ExerciseSource,
  ExerciseSourceOf,
  LessonSource,
} from '../source/unitSchema';
import {areEqual, evaluateExpression} from './arithmetic/expression';
import {
  convertWordedRelation,
  findRelations,
  isNotationOnly,
} from './arithmetic/relations';
import {listLessonTexts} from './lessonParts';

/** A text with these words may quote a wrong calculation on purpose. */
const MISTAKE_PATTERN = /greș|fals|incorect/i;
const CALCULATION_PROMPT_PATTERN =
  /(?:Cât (?:este|e|fac|face)|Calculează:?) ([\d([][^\p{L}=?]*?)[?.]$/u;
/** A number, a sign, or a quotient with its remainder. */
const SIMPLE_OPTION_PATTERN = /^([\d\s/]+(,? rest \d+)?|[-+−×:=<>])$/;

function reportFalseRelations(
  text: string,
  keyPath: KeyPath,
  report: ReportProblem,
): void {
  if (MISTAKE_PATTERN.test(text)) {
    return;
  }
  for (const relation of findRelations(text).filter(({isTrue}) => !isTrue)) {
    report(keyPath, `wrong arithmetic: ${relation.text}`);
  }
}

/** Checks the equations in the texts that teach. */
export function checkStatedArithmetic(
  lesson: LessonSource,
  report: ReportProblem,
): void {
  for (const {source, role, keyPath} of listLessonTexts(lesson)) {
    if (['intro', 'passage', 'hint', 'explanation'].includes(role)) {
      reportFalseRelations(getDisplayText(source), keyPath, report);
    }
  }
  lesson.intro.forEach(({image}, index) => {
    if (typeof image !== 'string' && image.kind === 'text') {
      reportFalseRelations(image.text, ['intro', index, 'image'], report);
    }
  });
}

function checkStatement(
  exercise: ExerciseSourceOf<'trueFalse'>,
  report: ReportProblem,
): void {
  const statement = convertWordedRelation(getDisplayText(exercise.prompt));
  const relations = findRelations(statement);
  if (exercise.answer) {
    reportFalseRelations(statement, ['prompt'], report);
  } else if (
    isNotationOnly(statement) &&
    relations.length > 0 &&
    relations.every(({isTrue}) => isTrue)
  ) {
    report(['answer'], `answer is false, but ${statement} is true`);
  }
}

/** Checks that the answer, and no distractor, makes `template` true in place of its blank. */
function checkTemplate(
  template: string,
  exercise: ExerciseSource,
  report: ReportProblem,
): void {
  const knownRelationCount = findRelations(template).length;
  // The prompt of „5 < ___” can add a condition that only the answer meets.
  const hasExtraCondition =
    !template.includes('=') &&
    /\b(par|impar|cel mai|cea mai|vecin)/i.test(exercise.prompt);
  for (const {text, keyPath, isDistractor} of listItems(exercise, [])) {
    const statement = template.replace(BLANK, () => getDisplayText(text));
    const relations = findRelations(statement);
    if (!isDistractor) {
      reportFalseRelations(statement, keyPath, report);
    } else if (
      !hasExtraCondition &&
      relations.length > knownRelationCount &&
      relations.every(({isTrue}) => isTrue)
    ) {
      report(keyPath, `the distractor is also right: ${statement}`);
    }
  }
}

/** Returns the equation that `prompt` asks to complete, with a blank for its unknown. */
function createPromptTemplate(prompt: string): string | undefined {
  const calculation = CALCULATION_PROMPT_PATTERN.exec(prompt)?.[1];
  if (calculation !== undefined) {
    return `${calculation} = ${BLANK}`;
  }
  const template = prompt.replace(/(?<=^|\s)\?/g, BLANK);
  return template.split(BLANK).length === 2 ? template : undefined;
}

function checkChoice(
  exercise: ExerciseSourceOf<'choice'>,
  report: ReportProblem,
): void {
  const prompt = getDisplayText(exercise.prompt);
  const answer = getDisplayText(exercise.answer.text);
  const template = createPromptTemplate(prompt);
  if (template !== undefined && SIMPLE_OPTION_PATTERN.test(answer)) {
    checkTemplate(template, exercise, report);
  } else if (!MISTAKE_PATTERN.test(prompt) && !/\bnu\b/i.test(prompt)) {
    reportFalseRelations(answer, ['answer'], report);
  }
}

/** Applies only when at least half of the pairs match by value; other pairs follow another rule. */
function checkPairs(exercise: ExerciseSource, report: ReportProblem): void {
  const pairs = listPairs(exercise, []).map(([left, right]) => {
    const texts = [left.text, right.text].map(getDisplayText);
    const [value, rightValue] = texts.map(evaluateExpression);
    const isNumeric = !Number.isNaN(value + rightValue);
    return {
      texts,
      value,
      isNumeric,
      isEqual: areEqual(value, rightValue),
      keyPath: left.keyPath,
    };
  });
  const equalPairs = pairs.filter(
    pair => pair.isEqual && pair.texts[0] !== pair.texts[1],
  );
  if (equalPairs.length * 2 < pairs.length) {
    return;
  }
  pairs.forEach(({texts, value, isNumeric, isEqual, keyPath}, index) => {
    const twin = pairs
      .slice(0, index)
      .find(
        other => areEqual(other.value, value) && other.texts[1] !== texts[1],
      );
    if (isNumeric && !isEqual) {
      report(keyPath, `wrong arithmetic: ${texts.join(' = ')}`);
    } else if (twin !== undefined) {
      report(keyPath, `ambiguous pair: ${texts[0]} equals ${twin.texts[0]}`);
    }
  });
}

/** Returns 1 for ascending, -1 for descending and 0 when `prompt` names no order by value. */
function getOrderDirection(prompt: string): number {
  const cue =
    /descresc|cresc|(?:de la|încep\S* cu) (?:\S+ ){0,3}?(?:mic|mare)/i.exec(
      prompt,
    )?.[0];
  if (cue === undefined || /după|rest/i.test(prompt)) {
    return 0;
  }
  return /descresc|mare$/i.test(cue) ? -1 : 1;
}

function checkOrder(
  exercise: ExerciseSourceOf<'order'>,
  report: ReportProblem,
): void {
  const direction = getOrderDirection(exercise.prompt);
  const texts = exercise.items.map(item => getDisplayText(item.text));
  const values = texts.map(evaluateExpression);
  if (direction === 0 || values.some(Number.isNaN)) {
    return;
  }
  for (let index = 1; index < values.length; index++) {
    const [previous, current] = values.slice(index - 1);
    if (
      areEqual(previous, current) ||
      Math.sign(current - previous) !== direction
    ) {
      const sign = direction === 1 ? '<' : '>';
      report(
        ['items', index],
        `wrong order: ${texts[index - 1]} ${sign} ${texts[index]} is false`,
      );
    }
  }
}

/** Checks the key of an exercise against its calculations. */
export function checkExerciseArithmetic(
  exercise: ExerciseSource,
  report: ReportProblem,
): void {
  switch (exercise.type) {
    case 'trueFalse':
      return checkStatement(exercise, report);
    case 'fillBlank':
      return checkTemplate(getDisplayText(exercise.sentence), exercise, report);
    case 'choice':
      return checkChoice(exercise, report);
    case 'dragMatch':
    case 'memory':
      return checkPairs(exercise, report);
    case 'order':
      return checkOrder(exercise, report);
  }
}
