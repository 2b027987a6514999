import {
  getGateAnswer,
  getRemainingLockMs,
  NO_GATE_ATTEMPTS,
  recordWrongAnswer,
} from '../domain/parentGate';
import type {Clock} from '../services/types';
import {commitChanges, type AppStore, type GateActions} from './appState';

export function createGateActions(store: AppStore, clock: Clock): GateActions {
  return {
    answerGateQuestion(question, answer) {
      const {gateAttempts} = store.getState();
      const currentTime = clock.getCurrentTime();
      if (getRemainingLockMs(gateAttempts, currentTime) > 0) {
        return;
      }
      commitChanges(
        store,
        answer === getGateAnswer(question)
          ? {gateAttempts: NO_GATE_ATTEMPTS, isGateOpen: true}
          : {gateAttempts: recordWrongAnswer(gateAttempts, currentTime)},
      );
    },

    endGateLock() {
      commitChanges(store, {gateAttempts: NO_GATE_ATTEMPTS});
    },

    closeGate() {
      store.setState({isGateOpen: false});
    },
  };
}
