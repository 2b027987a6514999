import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {useStore} from 'zustand';
import {useScreenReaderEnabled} from '../components/useScreenReaderEnabled';
import type {Assistant} from '../domain/content/assistant';
import {useContent} from '../services/ContentContext';
import {useServices} from '../services/ServicesContext';
import {useSpeechQueue} from '../services/speechQueue';
import {useAppStoreApi} from '../store/AppStoreContext';
import {
  createAssistantController,
  type AssistantController,
  type AssistantState,
} from './assistantController';

/** Returns this screen's assistant, which falls silent when the screen loses focus or a screen reader starts. */
export function useAssistant(assistant: Assistant | null): AssistantController {
  const {commonLines} = useContent();
  const appStore = useAppStoreApi();
  const speechQueue = useSpeechQueue();
  const services = useServices();
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const screenReaderRef = useRef(isScreenReaderEnabled);

  const controller = useMemo(
    () =>
      createAssistantController({
        assistant,
        commonLines,
        appStore,
        speechQueue,
        services,
        isScreenReaderEnabled: () => screenReaderRef.current,
      }),
    [appStore, assistant, commonLines, services, speechQueue],
  );
  useLayoutEffect(() => {
    screenReaderRef.current = isScreenReaderEnabled;
    if (isScreenReaderEnabled) {
      controller.stop();
    }
  }, [controller, isScreenReaderEnabled]);
  useFocusEffect(useCallback(() => controller.stop, [controller]));
  return controller;
}

export function useAssistantState<Selection>(
  controller: AssistantController,
  selector: (state: AssistantState) => Selection,
): Selection {
  return useStore(controller.store, selector);
}
