import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import type {Exercise} from '../../src/domain/content/exercise';
import type {Grade} from '../../src/domain/grade';
import type {ExercisePhase} from '../../src/domain/lessonSession';
import '../base.css';
import {inspectFrame} from './inspectFrame';
import {PhoneFrame} from './PhoneFrame';
import {loadUnitFile} from './reviewContent';
import {ReviewProviders} from './ReviewProviders';
import {SilentExercise} from './SilentExercise';

/** The shown answer fills the slots and the blank, and reveals hidden labels. */
const CHECKED_PHASES: ExercisePhase[] = ['answering', 'answerShown'];
/** A measured size reaches React within this many frames. */
const STABLE_FRAME_COUNT = 3;

const rootElement = document.getElementById('root')!;
const root = createRoot(rootElement);

/** Resolves once the frames are mounted and the page has stopped changing. */
async function waitForStableLayout(): Promise<void> {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(rootElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
  while (
    stableFrameCount < STABLE_FRAME_COUNT ||
    document.querySelector('[data-testid=phone-frame]') === null
  ) {
    stableFrameCount++;
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve));
  }
  observer.disconnect();
}

async function renderExercises(
  exercises: Exercise[],
  grade: Grade,
  phase: ExercisePhase,
): Promise<void> {
  // Frames are keyed by position, so that the next unit reuses their bars and prompts.
  flushSync(() =>
    root.render(
      <ReviewProviders>
        {exercises.map((exercise, index) => (
          <PhoneFrame key={index} id={exercise.id}>
            <SilentExercise exercise={exercise} grade={grade} phase={phase} />
          </PhoneFrame>
        ))}
      </ReviewProviders>,
    ),
  );
  await waitForStableLayout();
}

/** Returns one `<exercise id>: <problem>` line per layout problem of the unit. */
async function checkUnitLayout(
  unitId: string,
  grade: Grade,
): Promise<string[]> {
  await Promise.all([...document.fonts].map(font => font.load()));
  const {exercises} = await loadUnitFile(unitId);
  const problems = new Set<string>();
  for (const phase of CHECKED_PHASES) {
    await renderExercises(exercises, grade, phase);
    for (const {id} of exercises) {
      inspectFrame(document.getElementById(id)!).forEach(problem =>
        problems.add(`${id}: ${problem}`),
      );
    }
  }
  return [...problems].sort();
}

// tools/layout/check.ts calls it.
Object.assign(window, {checkUnitLayout});
