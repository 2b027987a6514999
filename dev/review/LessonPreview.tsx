import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {Unit} from '../../src/domain/content/pack';
import {ExercisePlayerScreen} from '../../src/screens/ExercisePlayerScreen/ExercisePlayerScreen';
import {LessonIntroScreen} from '../../src/screens/LessonIntroScreen';
import {LessonResultScreen} from '../../src/screens/LessonResultScreen/LessonResultScreen';
import type {RootStackParams} from '../../src/screens/routes';
import {PhoneFrame} from './PhoneFrame';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Plays one lesson with its narration, whether or not a profile has unlocked it. */
export function LessonPreview({
  unit,
  lessonId,
}: {
  unit: Unit;
  lessonId: string;
}): ReactElement {
  const galleryUrl = `?unit=${unit.id}`;
  const initialState = {
    routes: [
      {name: 'Home'},
      {name: 'LessonIntro', params: {grade: unit.grade, lessonId}},
    ],
  };
  return (
    <main className="review">
      <p>
        <a href={galleryUrl}>{unit.title}</a>
      </p>
      <PhoneFrame id={lessonId}>
        <NavigationContainer
          initialState={initialState}
          documentTitle={{enabled: false}}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {/* Leaving the lesson returns to the gallery. */}
            <Stack.Screen
              name="Home"
              listeners={{focus: () => window.location.assign(galleryUrl)}}>
              {() => null}
            </Stack.Screen>
            <Stack.Screen name="LessonIntro" component={LessonIntroScreen} />
            <Stack.Screen
              name="ExercisePlayer"
              component={ExercisePlayerScreen}
            />
            <Stack.Screen name="LessonResult" component={LessonResultScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </PhoneFrame>
    </main>
  );
}
