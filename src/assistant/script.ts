import type {AssistantHistory} from '../domain/assistantHistory';
import type {
  Assistant,
  CommonLines,
  PhraseEvent,
} from '../domain/content/assistant';
import type {SpokenText} from '../domain/content/narration';
import type {Pose} from './spritePaths';

/** Everything that the decision of what to say depends on, besides the event. */
export interface SpeechContext {
  /** Null on the screens that belong to no grade. */
  assistant: Assistant | null;
  commonLines: CommonLines;
  history: AssistantHistory;
  currentTime: Date;
  /** From 0 (inclusive) to 1 (exclusive). */
  randomNumber: number;
}

/**
 * Where a line that is not already on screen appears. A caption stays until the
 * next one; an aside lasts while it is spoken or, unspoken, while its gesture is shown.
 */
export type LineDisplay = 'caption' | 'aside';

export interface Cue {
  /** A fixed line, or the event whose phrases to draw from. */
  source: SpokenText | PhraseEvent;
  pose?: Pose;
  display?: LineDisplay;
}

/** The assistant's reaction to one event, before its phrases are drawn. */
export interface Script {
  cues: Cue[];
  /** The pose after the last line, or at once when nothing is spoken. */
  restingPose?: Pose;
  /** Cuts the current speech off even though `cues` is empty. */
  stopsSpeech?: boolean;
  showsGesture?: boolean;
  historyChanges?: Partial<AssistantHistory>;
}

/** In the preparatory grade and grade I, options and button instructions are read aloud too. */
export function isPreReader({assistant}: SpeechContext): boolean {
  return assistant !== null && assistant.grade <= 1;
}

export function createCues(lines: SpokenText[], pose?: Pose): Cue[] {
  return lines.map(source => ({source, pose}));
}

/** Returns the cue that tells a pre-reader which button to press, or none for a reader. */
export function createInstructionCues(
  line: SpokenText,
  context: SpeechContext,
): Cue[] {
  return isPreReader(context) ? createCues([line], 'point') : [];
}
