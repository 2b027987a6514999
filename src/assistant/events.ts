import type {Exercise, Item} from '../domain/content/exercise';
import type {SpokenText} from '../domain/content/narration';
import type {LessonOutcome} from '../domain/lessonOutcome';
import type {ExercisePhase} from '../domain/lessonSession';

export interface PresentedExercise {
  exercise: Exercise;
  displayOrder: readonly number[];
}

/** What the child has to do next: work on the exercise, or press the main button. */
export type AwaitedInput =
  | 'answer'
  | 'checkButton'
  | 'retryButton'
  | 'continueButton';

export interface ResultSummary {
  outcome: LessonOutcome;
  isUnitFinished: boolean;
  hasMistakes: boolean;
  hasNextLesson: boolean;
}

/** What a screen reports. An event named `…Requested` is the user's own request to hear something. */
export type AssistantEvent =
  | {type: 'pickerShown'}
  | {type: 'gradeBrowserShown'}
  | {type: 'rateSampleRequested'}
  /** `isVisitStart` is false on a return to Home from one of its own screens. */
  | {type: 'homeShown'; isVisitStart: boolean; isAllCompleted: boolean}
  | {type: 'jokeRequested'}
  | {type: 'subjectShown'; title: SpokenText}
  | {type: 'linesRequested'; lines: SpokenText[]}
  | {type: 'lockedLessonPressed'}
  | {type: 'lessonUnreadable'}
  /** `title` is set for the first card. */
  | {
      type: 'introCardShown';
      title?: SpokenText;
      card: SpokenText;
      isLastCard: boolean;
    }
  | ({type: 'exerciseShown' | 'promptRequested'} & PresentedExercise)
  | ({type: 'exerciseResumed'; phase: ExercisePhase} & PresentedExercise)
  | {type: 'itemPressed'; item: Item}
  | {type: 'truthValuePressed'; value: boolean}
  | {type: 'objectCounted'; count: number}
  | {type: 'exerciseTouched'}
  /** `timeoutCount` counts the idle timeouts while `awaitedInput` is due, this one included. */
  | {type: 'idleTimedOut'; awaitedInput: AwaitedInput; timeoutCount: number}
  | {
      type: 'answerCorrect';
      attemptCount: number;
      exerciseScores: readonly number[];
    }
  | {
      type: 'answerWrong' | 'answerShown' | 'hintRequested' | 'answerRequested';
      exercise: Exercise;
    }
  | {type: 'retryStarted' | 'dialogClosed'}
  | {type: 'exitDialogShown'}
  | ({type: 'resultShown'} & ResultSummary)
  | {type: 'practiceFinished'; hasNextLesson: boolean};
