/** 1 for a correct first attempt, 0.5 for a correct second attempt, otherwise 0. */
export type ExerciseScore = 1 | 0.5 | 0;
type StarCount = 0 | 1 | 2 | 3;

interface LessonScore {
  /** An integer from 0 to 100. */
  score: number;
  starCount: StarCount;
  xp: number;
}

const FULL_SCORE_XP = 10;

export function getExerciseXp(score: ExerciseScore): number {
  return score * FULL_SCORE_XP;
}

function getStarCount(score: number): StarCount {
  if (score >= 90) {
    return 3;
  }
  if (score >= 70) {
    return 2;
  }
  return score >= 40 ? 1 : 0;
}

function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeLessonScore(
  exerciseScores: readonly ExerciseScore[],
): LessonScore {
  if (exerciseScores.length === 0) {
    throw new RangeError('exerciseScores must have at least one element.');
  }
  const score = Math.round(
    (computeSum(exerciseScores) * 100) / exerciseScores.length,
  );
  return {
    score,
    starCount: getStarCount(score),
    xp: computeSum(exerciseScores.map(getExerciseXp)),
  };
}
