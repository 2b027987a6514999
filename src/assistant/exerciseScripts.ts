import type {PhraseEvent} from '../domain/content/assistant';
import type {Exercise, ExerciseType, Item} from '../domain/content/exercise';
import type {SpokenText} from '../domain/content/narration';
import {getDisplayedItems} from '../domain/exercises/displayOrder';
import type {ExercisePhase} from '../domain/lessonSession';
import type {AwaitedInput, PresentedExercise} from './events';
import {
  createCues,
  createInstructionCues,
  isPreReader,
  type Script,
  type SpeechContext,
} from './script';

export const MAXIMUM_NUDGE_COUNT = 2;
const PRAISED_RUN_LENGTH = 3;

const DEMONSTRATIONS: Record<ExerciseType, PhraseEvent> = {
  choice: 'demonstrateChoice',
  trueFalse: 'demonstrateTrueFalse',
  countTap: 'demonstrateCountTap',
  dragMatch: 'demonstrateDragMatch',
  memory: 'demonstrateMemory',
  order: 'demonstrateOrder',
  fillBlank: 'demonstrateFillBlank',
  trace: 'demonstrateTrace',
};

/** Returns no line for a silent item. */
export function getItemLines({audioId, description}: Item): SpokenText[] {
  return audioId === undefined ? [] : [{text: description, audioId}];
}

export function getPromptLines(
  {exercise, displayOrder}: PresentedExercise,
  context: SpeechContext,
): SpokenText[] {
  const {trueFalseQuestion, trueOption, falseOption} =
    context.commonLines.namedLines;
  const lines = [{text: exercise.promptText, audioId: exercise.promptAudioId}];
  if (exercise.type === 'trueFalse') {
    lines.push(trueFalseQuestion);
  } else if (exercise.type === 'fillBlank') {
    lines.push({
      text: exercise.payload.sentence,
      audioId: exercise.payload.sentenceAudioId,
    });
  }
  const optionLines =
    exercise.type === 'trueFalse'
      ? [trueOption, falseOption]
      : getDisplayedItems(exercise, displayOrder).flatMap(getItemLines);
  // With hidden labels the options can be known only by ear, in any grade.
  const areLabelsHidden =
    exercise.type === 'choice' && exercise.payload.areLabelsHidden;
  return isPreReader(context) || areLabelsHidden
    ? [...lines, ...optionLines]
    : lines;
}

export function getHintLines(exercise: Exercise): SpokenText[] {
  return exercise.type === 'memory'
    ? []
    : [{text: exercise.hintText, audioId: exercise.hintAudioId}];
}

export function getAnswerLines(exercise: Exercise): SpokenText[] {
  if (exercise.type === 'memory') {
    return [];
  }
  return exercise.explanation === undefined
    ? exercise.answerLines
    : [exercise.explanation];
}

/** Reads the prompt, after a demonstration the first time that the profile meets the type. */
export function createExerciseScript(
  presented: PresentedExercise,
  context: SpeechContext,
): Script {
  const {type} = presented.exercise;
  const {demonstratedTypes} = context.history;
  const promptCues = createCues(getPromptLines(presented, context));
  if (demonstratedTypes.includes(type)) {
    return {cues: promptCues};
  }
  return {
    cues: [
      {source: DEMONSTRATIONS[type], pose: 'point', display: 'aside'},
      ...promptCues,
    ],
    showsGesture: true,
    historyChanges: {demonstratedTypes: [...demonstratedTypes, type]},
  };
}

/** Reads the prompt again, then the hint or the answer that is on screen. */
export function createResumeScript(
  presented: PresentedExercise,
  phase: ExercisePhase,
  context: SpeechContext,
): Script {
  const {exercise} = presented;
  const promptLines = getPromptLines(presented, context);
  if (phase === 'answering') {
    return {cues: createCues(promptLines)};
  }
  const {retryInstruction, continueInstruction} =
    context.commonLines.namedLines;
  const feedbackLines = {
    correct: [],
    hint: getHintLines(exercise),
    answerShown: getAnswerLines(exercise),
  }[phase];
  return {
    cues: [
      ...createCues([promptLines[0], ...feedbackLines]),
      ...createInstructionCues(
        phase === 'hint' ? retryInstruction : continueInstruction,
        context,
      ),
    ],
  };
}

export function createIdleScript(
  awaitedInput: AwaitedInput,
  timeoutCount: number,
  {commonLines}: SpeechContext,
): Script {
  if (timeoutCount > MAXIMUM_NUDGE_COUNT) {
    return {cues: [], restingPose: 'sleep'};
  }
  if (awaitedInput === 'answer') {
    return {
      cues: [{source: 'idleNudge', pose: 'point', display: 'aside'}],
      showsGesture: true,
    };
  }
  const {retryInstruction, continueInstruction} = commonLines.namedLines;
  return {
    cues: createCues(
      [awaitedInput === 'retryButton' ? retryInstruction : continueInstruction],
      'point',
    ),
  };
}

function selectPraise(
  attemptCount: number,
  exerciseScores: readonly number[],
): PhraseEvent {
  if (attemptCount > 1) {
    return 'praiseSecondAttempt';
  }
  const lastMistakeIndex = exerciseScores
    .map(score => score === 1)
    .lastIndexOf(false);
  const runLength = exerciseScores.length - 1 - lastMistakeIndex;
  return runLength > 0 && runLength % PRAISED_RUN_LENGTH === 0
    ? 'praiseThreeInARow'
    : 'praise';
}

export function createPraiseScript(
  attemptCount: number,
  exerciseScores: readonly number[],
  context: SpeechContext,
): Script {
  const isFirstExercise = exerciseScores.length === 1;
  return {
    cues: [
      {
        source: selectPraise(attemptCount, exerciseScores),
        pose: 'celebrate',
        display: 'caption',
      },
      ...(isFirstExercise
        ? createInstructionCues(
            context.commonLines.namedLines.continueInstruction,
            context,
          )
        : []),
    ],
    restingPose: 'celebrate',
  };
}

export function createHintScript(
  exercise: Exercise,
  context: SpeechContext,
): Script {
  return {
    cues: [
      {source: 'encouragement', pose: 'encourage', display: 'caption'},
      ...createCues(getHintLines(exercise), 'think'),
      ...createInstructionCues(
        context.commonLines.namedLines.retryInstruction,
        context,
      ),
    ],
    restingPose: 'think',
  };
}

export function createAnswerScript(
  exercise: Exercise,
  context: SpeechContext,
): Script {
  return {
    cues: [
      {source: 'answerShown', pose: 'point', display: 'caption'},
      ...createCues(getAnswerLines(exercise), 'point'),
      ...createInstructionCues(
        context.commonLines.namedLines.continueInstruction,
        context,
      ),
    ],
    restingPose: 'point',
  };
}
