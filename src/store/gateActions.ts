import {
  GATE_LOCK_DURATION_MS,
  getGateAnswer,
  getRemainingLockMs,
  NO_GATE_ATTEMPTS,
  recordWrongAnswer,
} from '../domain/parentGate';
import type {Clock} from '../services/types';
import {commitChanges, type AppStore, type GateActions} from './appState';

export function createGateActions(store: AppStore, clock: Clock): GateActions {
  // A timer is unaffected by clock changes, and runs while the gate is off screen.
  let lockTimer: ReturnType<typeof setTimeout> | undefined;

  function endGateLock(): void {
    clearTimeout(lockTimer);
    commitChanges(store, {gateAttempts: NO_GATE_ATTEMPTS});
  }

  return {
    answerGateQuestion(question, answer) {
      const previousAttempts = store.getState().gateAttempts;
      const currentTime = clock.getCurrentTime();
      if (getRemainingLockMs(previousAttempts, currentTime) > 0) {
        return;
      }
      clearTimeout(lockTimer);
      if (answer === getGateAnswer(question)) {
        commitChanges(store, {
          gateAttempts: NO_GATE_ATTEMPTS,
          isGateOpen: true,
        });
        return;
      }
      const gateAttempts = recordWrongAnswer(previousAttempts, currentTime);
      if (gateAttempts.lockedAtMs !== null) {
        lockTimer = setTimeout(endGateLock, GATE_LOCK_DURATION_MS);
      }
      commitChanges(store, {gateAttempts});
    },

    endGateLock,

    closeGate() {
      store.setState({isGateOpen: false});
    },
  };
}
