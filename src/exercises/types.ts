import type {ExerciseOf, ExerciseType, Item} from '../domain/content/exercise';
import type {Answer} from '../domain/exercises/answer';
import type {ExercisePhase} from '../domain/lessonSession';

/** Something the child did that the Player may answer with speech or a sound effect. */
export type Interaction =
  /** A tap on an item, the start of its drag, or the flip of its card. */
  | {type: 'itemPressed'; item: Item}
  | {type: 'truthValuePressed'; value: boolean}
  | {type: 'objectCounted'; count: number}
  | {type: 'tileDropped'}
  | {type: 'pairMatched'}
  | {type: 'cleared'}
  /** A drag or a stroke lasts from 'gestureStarted' to 'gestureEnded'. */
  | {type: 'gestureStarted'}
  | {type: 'gestureEnded'};

export interface ExerciseProps<Type extends ExerciseType = ExerciseType> {
  exercise: ExerciseOf<Type>;
  /** The result of `createDisplayOrder`; constant while the exercise is mounted. */
  displayOrder: readonly number[];
  phase: ExercisePhase;
  /** The available box, in dp. The body is taller only when its content cannot fit. */
  width: number;
  height: number;
  /** The line being read; the item that has this `audioId` is highlighted. */
  spokenAudioId: string | null;
  /** The trueFalse option being read. */
  spokenTruthValue: boolean | null;
  /** Shows a hand that repeats the type's gesture. */
  isDemonstrating: boolean;
  /** Receives null while there is no answer to check. */
  onAnswerChange: (answer: Answer | null) => void;
  onInteraction: (interaction: Interaction) => void;
}
