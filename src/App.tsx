import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppProviders} from './AppProviders';
import {MutedPrompt} from './assistant/MutedPrompt';
import {AboutScreen} from './screens/AboutScreen';
import {ExercisePlayerScreen} from './screens/ExercisePlayerScreen/ExercisePlayerScreen';
import {GradeBrowserScreen} from './screens/GradeBrowserScreen';
import {HomeScreen} from './screens/HomeScreen/HomeScreen';
import {LessonIntroScreen} from './screens/LessonIntroScreen';
import {LessonResultScreen} from './screens/LessonResultScreen/LessonResultScreen';
import {ParentAreaScreen} from './screens/ParentAreaScreen/ParentAreaScreen';
import {ParentGateScreen} from './screens/ParentGateScreen';
import {ProfileEditorScreen} from './screens/ProfileEditorScreen/ProfileEditorScreen';
import {ProfilePickerScreen} from './screens/ProfilePickerScreen';
import type {RootStackParams} from './screens/routes';
import {FailureScreen} from './screens/status/FailureScreen';
import {StartupLoader} from './screens/status/StartupLoader';
import {SubjectScreen} from './screens/SubjectScreen/SubjectScreen';
import {WelcomeScreen} from './screens/WelcomeScreen';
import {createContentRepository} from './services/contentRepository';
import type {Services} from './services/types';
import {useAppStoreApi} from './store/AppStoreContext';
import {getInitialRouteName} from './store/selectors';
import {statusStrings} from './strings/children';
import {colors} from './theme/colors';

const Stack = createNativeStackNavigator<RootStackParams>();

const navigationTheme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

function RootStack(): ReactElement {
  const store = useAppStoreApi();
  const [initialRouteName] = useState(() =>
    getInitialRouteName(store.getState()),
  );
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{headerShown: false, animation}}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
        <Stack.Screen name="ParentGate" component={ParentGateScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="ParentArea" component={ParentAreaScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="GradeBrowser" component={GradeBrowserScreen} />
        <Stack.Screen name="Subject" component={SubjectScreen} />
        <Stack.Screen name="LessonIntro" component={LessonIntroScreen} />
        <Stack.Screen
          name="ExercisePlayer"
          component={ExercisePlayerScreen}
          // Only a swipe from the edge goes back, so that dragging a tile never does.
          options={{fullScreenGestureEnabled: false}}
        />
        <Stack.Screen
          name="LessonResult"
          component={LessonResultScreen}
          options={{animation: 'fade'}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function UnexpectedErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title={statusStrings.unexpectedErrorTitle}
      message={statusStrings.unexpectedErrorMessage}
      onRetry={resetErrorBoundary}
    />
  );
}

export function App({services}: {services: Services}): ReactElement {
  const [repository] = useState(() =>
    createContentRepository(services.contentSource),
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <AppProviders services={services} repository={repository}>
          <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
            <StartupLoader repository={repository}>
              <RootStack />
              <MutedPrompt />
            </StartupLoader>
          </ErrorBoundary>
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
