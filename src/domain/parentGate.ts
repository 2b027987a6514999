import * as v from 'valibot';
import {createIntegerSchema} from './integerSchema';

export const MAXIMUM_WRONG_ANSWER_COUNT = 3;
export const GATE_LOCK_DURATION_MS = 30_000;
const FACTORS = [6, 7, 8, 9];

export const gateAttemptsSchema = v.object({
  wrongAnswerCount: createIntegerSchema(0, MAXIMUM_WRONG_ANSWER_COUNT - 1),
  /** The start of the lock, in milliseconds since the epoch. */
  lockedAtMs: v.nullable(v.number()),
});
export type GateAttempts = v.InferOutput<typeof gateAttemptsSchema>;

export const NO_GATE_ATTEMPTS: GateAttempts = {
  wrongAnswerCount: 0,
  lockedAtMs: null,
};

export interface GateQuestion {
  leftFactor: number;
  rightFactor: number;
}

const QUESTIONS: GateQuestion[] = FACTORS.flatMap(leftFactor =>
  FACTORS.map(rightFactor => ({leftFactor, rightFactor})),
);

export function getGateAnswer(question: GateQuestion): number {
  return question.leftFactor * question.rightFactor;
}

/**
 * Picks a question whose answer differs from that of `previousQuestion`.
 * `randomNumber` is from 0 (inclusive) to 1 (exclusive).
 */
export function pickGateQuestion(
  randomNumber: number,
  previousQuestion?: GateQuestion,
): GateQuestion {
  const previousAnswer = previousQuestion && getGateAnswer(previousQuestion);
  const candidates = QUESTIONS.filter(
    question => getGateAnswer(question) !== previousAnswer,
  );
  return candidates[Math.floor(randomNumber * candidates.length)];
}

export function recordWrongAnswer(
  attempts: GateAttempts,
  currentTime: Date,
): GateAttempts {
  const wrongAnswerCount = attempts.wrongAnswerCount + 1;
  return wrongAnswerCount < MAXIMUM_WRONG_ANSWER_COUNT
    ? {wrongAnswerCount, lockedAtMs: null}
    : {wrongAnswerCount: 0, lockedAtMs: currentTime.getTime()};
}

/** A `currentTime` before `lockedAtMs` ends the lock instead of lengthening it. */
export function getRemainingLockMs(
  {lockedAtMs}: GateAttempts,
  currentTime: Date,
): number {
  if (lockedAtMs === null || currentTime.getTime() < lockedAtMs) {
    return 0;
  }
  return Math.max(
    0,
    lockedAtMs + GATE_LOCK_DURATION_MS - currentTime.getTime(),
  );
}
