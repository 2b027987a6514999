import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AppState} from 'react-native';
import type {StoreApi} from 'zustand';
import {
  createPressThrottle,
  PressThrottleContext,
} from './components/pressThrottle';
import {SoundEffectContext} from './components/SoundEffectContext';
import {AppActiveContext} from './components/useIsAppActive';
import {ScreenReaderContext} from './components/useScreenReaderEnabled';
import type {SoundEffect} from './domain/soundEffect';
import type {ContentRepository} from './services/contentRepository';
import {createNarrator} from './services/narrator/createNarrator';
import {ServicesContext} from './services/ServicesContext';
import {
  createSpeechQueue,
  SpeechQueueContext,
  type SpeechQueue,
} from './services/speechQueue';
import {
  createSpeechStore,
  SpeechStoreContext,
  type SpeechState,
} from './services/speechState';
import type {Services} from './services/types';
import type {AppStore} from './store/appState';
import {AppStoreContext} from './store/AppStoreContext';
import {createAppStore} from './store/createAppStore';

/** The objects that live as long as the app. */
interface Runtime {
  appStore: AppStore;
  speechStore: StoreApi<SpeechState>;
  speechQueue: SpeechQueue;
  playSoundEffect: (effect: SoundEffect) => void;
}

function createRuntime(
  services: Services,
  {findLine}: ContentRepository,
): Runtime {
  const {clipPlayer, speechEngine, soundEffectPlayer} = services;
  const appStore = createAppStore(services);
  const speechStore = createSpeechStore();
  return {
    appStore,
    speechStore,
    speechQueue: createSpeechQueue(
      createNarrator({clipPlayer, speechEngine, findLine}),
      speechStore,
    ),
    playSoundEffect(effect) {
      if (appStore.getState().settings.sfxOn) {
        soundEffectPlayer.playEffect(effect);
      }
    },
  };
}

/** Tells the speech queue and the store when the app leaves or enters the foreground. */
function useAppLifecycle({appStore, speechQueue}: Runtime): boolean {
  const [isAppActive, setIsAppActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      const isActive = state === 'active';
      speechQueue.setSuspended(!isActive);
      appStore.getState().handleAppStateChange(state !== 'background');
      setIsAppActive(isActive);
    });
    return () => subscription.remove();
  }, [appStore, speechQueue]);
  return isAppActive;
}

interface AppProvidersProps {
  services: Services;
  repository: ContentRepository;
  children: ReactNode;
}

export function AppProviders({
  services,
  repository,
  children,
}: AppProvidersProps): ReactElement {
  const [runtime] = useState(() => createRuntime(services, repository));
  const [throttlePress] = useState(() => createPressThrottle());
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  const isAppActive = useAppLifecycle(runtime);
  useEffect(
    () => services.screenReaderSource.subscribe(setIsScreenReaderEnabled),
    [services],
  );

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={runtime.appStore}>
        <SpeechStoreContext value={runtime.speechStore}>
          <SpeechQueueContext value={runtime.speechQueue}>
            <SoundEffectContext value={runtime.playSoundEffect}>
              <PressThrottleContext value={throttlePress}>
                <ScreenReaderContext value={isScreenReaderEnabled}>
                  <AppActiveContext value={isAppActive}>
                    {children}
                  </AppActiveContext>
                </ScreenReaderContext>
              </PressThrottleContext>
            </SoundEffectContext>
          </SpeechQueueContext>
        </SpeechStoreContext>
      </AppStoreContext>
    </ServicesContext>
  );
}
