import type {PhraseEvent} from '../domain/content/assistant';
import type {ResultSummary} from './events';
import {
  createInstructionCues,
  type Cue,
  type Script,
  type SpeechContext,
} from './script';

const STAR_PHRASES: PhraseEvent[] = [
  'resultZeroStars',
  'resultOneStar',
  'resultTwoStars',
  'resultThreeStars',
];

function createButtonCues(
  hasNextLesson: boolean,
  context: SpeechContext,
): Cue[] {
  const {nextLessonInstruction, repeatInstruction, homeButtonInstruction} =
    context.commonLines.namedLines;
  return [
    hasNextLesson ? nextLessonInstruction : repeatInstruction,
    homeButtonInstruction,
  ].flatMap(line => createInstructionCues(line, context));
}

export function isNewBest({
  starCount,
  previousBestStars,
}: ResultSummary['outcome']): boolean {
  return previousBestStars !== null && starCount > previousBestStars;
}

export function createResultScript(
  {outcome, isUnitFinished, hasMistakes, hasNextLesson}: ResultSummary,
  context: SpeechContext,
): Script {
  const {streakLines, namedLines} = context.commonLines;
  const pose = outcome.starCount > 0 ? 'celebrate' : 'encourage';
  const cues: Cue[] = [
    {source: STAR_PHRASES[outcome.starCount], pose, display: 'caption'},
  ];
  if (isNewBest(outcome)) {
    cues.push({source: 'newBest', pose, display: 'caption'});
  }
  if (isUnitFinished) {
    cues.push({source: 'unitFinished', pose, display: 'caption'});
  }
  if (outcome.hasStreakChanged) {
    const source =
      streakLines[outcome.streakCount - 1] ?? namedLines.longStreak;
    cues.push({source, pose: 'encourage', display: 'caption'});
  }
  if (hasMistakes) {
    cues.push({source: 'practiceOffer', pose: 'point', display: 'caption'});
  }
  return {
    cues: [...cues, ...createButtonCues(hasNextLesson, context)],
    restingPose: pose,
  };
}

export function createPracticeFinishedScript(
  hasNextLesson: boolean,
  context: SpeechContext,
): Script {
  return {
    cues: [
      {source: 'practiceFinished', pose: 'celebrate', display: 'caption'},
      ...createButtonCues(hasNextLesson, context),
    ],
    restingPose: 'encourage',
  };
}
