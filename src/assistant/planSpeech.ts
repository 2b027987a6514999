import type {AssistantHistory} from '../domain/assistantHistory';
import type {SpokenText} from '../domain/content/narration';
import {drawPhrase} from './drawPhrase';
import type {AssistantEvent} from './events';
import {
  createAnswerScript,
  createExerciseScript,
  createHintScript,
  createIdleScript,
  createPraiseScript,
  createResumeScript,
  getAnswerLines,
  getHintLines,
  getItemLines,
  getPromptLines,
} from './exerciseScripts';
import {createGreetingScript} from './greetingScript';
import {
  createPracticeFinishedScript,
  createResultScript,
} from './resultScripts';
import {
  createCues,
  createInstructionCues,
  type LineDisplay,
  type Script,
  type SpeechContext,
} from './script';
import type {Pose} from './spritePaths';

export interface SpeechStep {
  line: SpokenText;
  pose: Pose;
  display?: LineDisplay;
}

export interface SpeechPlan {
  steps: SpeechStep[];
  /** The user asked to hear it, so it is spoken even with the narrator off. */
  isRequested: boolean;
  /** False when the event leaves the current speech running. */
  replacesSpeech: boolean;
  restingPose: Pose;
  showsGesture: boolean;
  /** The context's own history object when nothing in it changed. */
  history: AssistantHistory;
}

function createScript(event: AssistantEvent, context: SpeechContext): Script {
  const {namedLines, numberLines} = context.commonLines;
  switch (event.type) {
    case 'pickerShown':
      return {cues: createCues([namedLines.pickerInstruction])};
    case 'gradeBrowserShown':
      return {cues: createCues([namedLines.gradeBrowserInstruction])};
    case 'rateSampleRequested':
      return {cues: createCues([namedLines.rateSample])};
    case 'homeShown':
      return createGreetingScript(event, context);
    case 'jokeRequested':
      return {cues: [{source: 'joke', pose: 'encourage', display: 'caption'}]};
    case 'subjectShown':
      return {
        cues: [
          {source: event.title},
          ...createInstructionCues(namedLines.subjectInstruction, context),
        ],
      };
    case 'linesRequested':
      return {cues: createCues(event.lines)};
    case 'lockedLessonPressed':
      return {
        cues: [{source: 'lockedLesson', pose: 'point', display: 'caption'}],
      };
    case 'lessonUnreadable':
      return {cues: createCues([namedLines.lessonUnreadable])};
    case 'introCardShown':
      return {
        cues: [
          ...createCues(
            event.title === undefined ? [] : [event.title],
            'greet',
          ),
          {source: event.card},
          ...createInstructionCues(
            event.isLastCard
              ? namedLines.startInstruction
              : namedLines.nextCardInstruction,
            context,
          ),
        ],
      };
    case 'exerciseShown':
      return createExerciseScript(event, context);
    case 'exerciseResumed':
      return createResumeScript(event, event.phase, context);
    case 'promptRequested':
      return {cues: createCues(getPromptLines(event, context))};
    case 'itemPressed':
      return {cues: createCues(getItemLines(event.item))};
    case 'truthValuePressed':
      return {
        cues: createCues([
          event.value ? namedLines.trueOption : namedLines.falseOption,
        ]),
      };
    case 'objectCounted':
      return {cues: createCues([numberLines[event.count - 1]])};
    case 'exerciseTouched':
      return {cues: []};
    case 'idleTimedOut':
      return createIdleScript(event.awaitedInput, event.timeoutCount, context);
    case 'answerCorrect':
      return createPraiseScript(
        event.attemptCount,
        event.exerciseScores,
        context,
      );
    case 'answerWrong':
      return createHintScript(event.exercise, context);
    case 'hintRequested':
      return {
        cues: createCues(getHintLines(event.exercise), 'think'),
        restingPose: 'think',
      };
    case 'answerShown':
      return createAnswerScript(event.exercise, context);
    case 'answerRequested':
      return {
        cues: createCues(getAnswerLines(event.exercise), 'point'),
        restingPose: 'point',
      };
    case 'retryStarted':
    case 'dialogClosed':
      return {cues: [], stopsSpeech: true};
    case 'exitDialogShown':
      return {
        cues: createCues(
          [
            namedLines.exitQuestion,
            namedLines.exitWarning,
            namedLines.exitInstruction,
          ],
          'think',
        ),
        restingPose: 'think',
      };
    case 'resultShown':
      return createResultScript(event, context);
    case 'practiceFinished':
      return createPracticeFinishedScript(event.hasNextLesson, context);
  }
}

/** Decides what the assistant says and does for `event`. It is a pure function. */
export function planSpeech(
  event: AssistantEvent,
  context: SpeechContext,
): SpeechPlan {
  const {
    cues,
    restingPose = 'idle',
    stopsSpeech = false,
    showsGesture = false,
    historyChanges,
  } = createScript(event, context);
  let history =
    historyChanges === undefined
      ? context.history
      : {...context.history, ...historyChanges};
  const steps: SpeechStep[] = [];
  for (const {source, pose = 'idle', display} of cues) {
    if (typeof source !== 'string') {
      steps.push({line: source, pose, display});
    } else if (context.assistant !== null) {
      const {phrase, playedAudioIds} = drawPhrase(
        context.assistant.phrases[source],
        history.playedAudioIds,
        context.randomNumber,
      );
      history = {...history, playedAudioIds};
      steps.push({line: phrase, pose, display});
    }
  }
  return {
    steps,
    isRequested: event.type.endsWith('Requested'),
    replacesSpeech: stopsSpeech || steps.length > 0,
    restingPose,
    showsGesture,
    history,
  };
}
