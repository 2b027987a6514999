import {useEffect, useRef} from 'react';
import type {AssistantController} from '../../assistant/assistantController';
import type {AwaitedInput} from '../../assistant/events';
import {MAXIMUM_NUDGE_COUNT} from '../../assistant/exerciseScripts';

const IDLE_TIMEOUT_MS = 12000;

interface IdleOptions {
  controller: AssistantController;
  exerciseIndex: number;
  awaitedInput: AwaitedInput;
  isEnabled: boolean;
}

/** Reports 12 s without speech, a demonstration or any other event of the assistant's. */
export function useIdleNudge({
  controller,
  exerciseIndex,
  awaitedInput,
  isEnabled,
}: IdleOptions): void {
  const timeoutCountRef = useRef(0);

  useEffect(() => {
    timeoutCountRef.current = 0;
  }, [awaitedInput, exerciseIndex]);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | undefined;

    function reportTimeout(): void {
      timeoutCountRef.current += 1;
      controller.reportEvent({
        type: 'idleTimedOut',
        awaitedInput,
        timeoutCount: timeoutCountRef.current,
      });
    }

    function restartTimer(): void {
      clearTimeout(timer);
      const {isSpeaking, isDemonstrating} = controller.store.getState();
      if (
        !isSpeaking &&
        !isDemonstrating &&
        timeoutCountRef.current <= MAXIMUM_NUDGE_COUNT
      ) {
        timer = setTimeout(reportTimeout, IDLE_TIMEOUT_MS);
      }
    }

    restartTimer();
    const unsubscribe = controller.store.subscribe(restartTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [awaitedInput, controller, exerciseIndex, isEnabled]);
}
