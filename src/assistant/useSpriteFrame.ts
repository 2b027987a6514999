import {useEffect, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useSpeechState} from '../services/speechState';
import {getPoseFrame, type Pose, type SpriteFrame} from './spritePaths';

const BLINK_DURATION_MS = 140;
/** Uneven on purpose: a steady blink looks mechanical. */
const BLINK_INTERVALS_MS = [2600, 4100, 1800, 3400, 500, 4700, 2900];
const MOUTH_FRAME_MS = 110;
const TALKING_MOUTHS = ['half', 'open', 'half', 'round'];
const BREATH_FRAME_MS = 1100;
const BREATHS = ['in', 'out'];
const WAVE_FRAME_MS = 260;
const WAVING_ARMS = ['up', 'wave'];

/** Cycles through `variants` while `isRunning`; otherwise returns undefined. */
function useCycledVariant(
  variants: string[],
  frameMs: number,
  isRunning: boolean,
): string | undefined {
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(
      () => setFrameIndex(index => index + 1),
      frameMs,
    );
    return () => clearInterval(interval);
  }, [frameMs, isRunning]);
  return isRunning ? variants[frameIndex % variants.length] : undefined;
}

function useIsBlinking(isEnabled: boolean): boolean {
  // Even steps have the eyes open; odd steps have them closed.
  const [step, setStep] = useState(0);
  const isBlinking = step % 2 === 1;
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const delayMs = isBlinking
      ? BLINK_DURATION_MS
      : BLINK_INTERVALS_MS[(step / 2) % BLINK_INTERVALS_MS.length];
    const timeout = setTimeout(() => setStep(step + 1), delayMs);
    return () => clearTimeout(timeout);
  }, [isEnabled, isBlinking, step]);
  return isEnabled && isBlinking;
}

/** Returns the frame of `pose`, with the breath, the blink, the wave and the talking mouth applied. */
export function useSpriteFrame(pose: Pose, isAnimated: boolean): SpriteFrame {
  const frame = getPoseFrame(pose);
  const isMotionReduced = useReducedMotion();
  const isWordSpoken = useSpeechState(
    state => isAnimated && state.wordIndex !== null,
  );
  const isBlinking = useIsBlinking(isAnimated && frame.eyes === 'open');
  const mouth = useCycledVariant(TALKING_MOUTHS, MOUTH_FRAME_MS, isWordSpoken);
  const leftArm = useCycledVariant(
    WAVING_ARMS,
    WAVE_FRAME_MS,
    isAnimated && pose === 'greet',
  );
  const breath = useCycledVariant(
    BREATHS,
    BREATH_FRAME_MS,
    isAnimated && !isMotionReduced,
  );
  return {
    ...frame,
    isExhaling: breath === 'out',
    eyes: isBlinking ? 'closed' : frame.eyes,
    mouth: mouth ?? frame.mouth,
    leftArm: leftArm ?? frame.leftArm,
  };
}
