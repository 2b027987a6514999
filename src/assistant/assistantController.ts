import {AccessibilityInfo} from 'react-native';
import {createStore, type StoreApi} from 'zustand';
import {EMPTY_ASSISTANT_HISTORY} from '../domain/assistantHistory';
import type {Assistant, CommonLines} from '../domain/content/assistant';
import type {SpokenText} from '../domain/content/narration';
import type {SpeechQueue} from '../services/speechQueue';
import type {Services} from '../services/types';
import type {AppStore} from '../store/appState';
import {getActiveProfile} from '../store/selectors';
import type {AssistantEvent} from './events';
import {planSpeech, type SpeechPlan, type SpeechStep} from './planSpeech';
import type {LineDisplay} from './script';
import type {Pose} from './spritePaths';

const DEMONSTRATION_DURATION_MS = 7000;

export interface AssistantState {
  pose: Pose;
  caption: SpokenText | null;
  aside: SpokenText | null;
  isSpeaking: boolean;
  isDemonstrating: boolean;
}

export interface AssistantController {
  store: StoreApi<AssistantState>;
  reportEvent(event: AssistantEvent): void;
  /** Stops this controller's own speech and demonstration. */
  stop(): void;
}

interface Dependencies {
  assistant: Assistant | null;
  commonLines: CommonLines;
  appStore: AppStore;
  speechQueue: SpeechQueue;
  services: Pick<Services, 'clock' | 'randomSource'>;
  isScreenReaderEnabled: () => boolean;
}

function findDisplayedLine(
  {steps}: SpeechPlan,
  display: LineDisplay,
): SpokenText | undefined {
  return steps.find(step => step.display === display)?.line;
}

/** Carries out the plans of one screen's assistant: speech, poses, captions and the history. */
export function createAssistantController({
  assistant,
  commonLines,
  appStore,
  speechQueue,
  services,
  isScreenReaderEnabled,
}: Dependencies): AssistantController {
  const store = createStore<AssistantState>(() => ({
    pose: 'idle',
    caption: null,
    aside: null,
    isSpeaking: false,
    isDemonstrating: false,
  }));
  let cancelSpeech: (() => void) | undefined;
  let demonstrationTimer: ReturnType<typeof setTimeout> | undefined;

  function createPlan(event: AssistantEvent): SpeechPlan {
    const state = appStore.getState();
    const profile = getActiveProfile(state);
    const history =
      profile === undefined
        ? EMPTY_ASSISTANT_HISTORY
        : state.dataByProfileId[profile.id].assistantHistory;
    const plan = planSpeech(event, {
      assistant,
      commonLines,
      history,
      currentTime: services.clock.getCurrentTime(),
      randomNumber: services.randomSource.getRandomNumber(),
    });
    if (profile !== undefined && plan.history !== history) {
      state.updateAssistantHistory(profile.id, plan.history);
    }
    return plan;
  }

  /** The picker serves every child, so it speaks when any of them uses the narrator. */
  function isNarratorOn(event: AssistantEvent): boolean {
    const state = appStore.getState();
    return event.type === 'pickerShown'
      ? state.profiles.some(profile => profile.narratorOn)
      : getActiveProfile(state)?.narratorOn === true;
  }

  function setDemonstrating(isDemonstrating: boolean): void {
    clearTimeout(demonstrationTimer);
    store.setState(({aside, isSpeaking}) => ({
      isDemonstrating,
      aside: isSpeaking ? aside : null,
    }));
    if (isDemonstrating) {
      demonstrationTimer = setTimeout(
        () => setDemonstrating(false),
        DEMONSTRATION_DURATION_MS,
      );
    }
  }

  function showStep({line, pose, display}: SpeechStep): void {
    store.setState(({caption}) => ({
      pose,
      isSpeaking: true,
      caption: display === 'caption' ? line : caption,
      aside: display === 'aside' ? line : null,
    }));
  }

  function speakPlan({steps, restingPose}: SpeechPlan): void {
    cancelSpeech = speechQueue.playLines({
      lines: steps.map(step => step.line),
      rate: appStore.getState().settings.narratorRate,
      onLineStarted: index => showStep(steps[index]),
      onFinished: () =>
        store.setState({pose: restingPose, aside: null, isSpeaking: false}),
    });
  }

  function reportEvent(event: AssistantEvent): void {
    const plan = createPlan(event);
    setDemonstrating(plan.showsGesture);
    if (plan.replacesSpeech) {
      cancelSpeech?.();
    }
    store.setState(({caption, isSpeaking, pose}) => ({
      caption: findDisplayedLine(plan, 'caption') ?? caption,
      aside: findDisplayedLine(plan, 'aside') ?? null,
      pose: isSpeaking ? pose : plan.restingPose,
    }));
    if (plan.steps.length === 0) {
      return;
    }
    if (plan.isRequested || (isNarratorOn(event) && !isScreenReaderEnabled())) {
      speakPlan(plan);
    } else if (isScreenReaderEnabled()) {
      AccessibilityInfo.announceForAccessibility(
        plan.steps.map(step => step.line.text).join(' '),
      );
    }
  }

  function stop(): void {
    cancelSpeech?.();
    setDemonstrating(false);
  }

  return {store, reportEvent, stop};
}
