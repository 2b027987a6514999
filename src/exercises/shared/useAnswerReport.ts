import {useEffect, useEffectEvent} from 'react';
import type {Answer} from '../../domain/exercises/answer';

/** Calls `onAnswerChange` on mount and whenever the value of `answer` changes. */
export function useAnswerReport(
  answer: Answer | null,
  onAnswerChange: (answer: Answer | null) => void,
): void {
  const reportAnswer = useEffectEvent(() => onAnswerChange(answer));
  const serializedAnswer = JSON.stringify(answer);
  useEffect(() => {
    reportAnswer();
  }, [serializedAnswer]);
}
