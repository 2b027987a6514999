import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppProviders} from '../../src/AppProviders';
import {StartupLoader} from '../../src/screens/status/StartupLoader';
import {repository, services} from './reviewContent';

export function ReviewProviders({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppProviders services={services} repository={repository}>
          <StartupLoader repository={repository}>{children}</StartupLoader>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
