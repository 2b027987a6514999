import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Grade} from '../domain/grade';
import type {LessonOutcome} from '../domain/lessonOutcome';
import type {SubjectId} from '../domain/subject';
import type {LessonLocation} from '../services/contentRepository';

export type RootStackParams = {
  Welcome: undefined;
  ProfilePicker: undefined;
  ParentGate: {destination: 'ParentArea' | 'ProfileEditor'};
  ProfileEditor: {profileId?: string} | undefined;
  ParentArea: undefined;
  About: undefined;
  GradeBrowser: undefined;
  /** `grade` is set while the profile browses a grade other than its own. */
  Home: {grade: Grade} | undefined;
  Subject: {grade: Grade; subjectId: SubjectId};
  LessonIntro: LessonLocation;
  /** With `practiceExerciseIds` only those exercises are played, and nothing is scored. */
  ExercisePlayer: LessonLocation & {practiceExerciseIds?: string[]};
  LessonResult: LessonLocation & {
    outcome: LessonOutcome;
    mistakenExerciseIds: string[];
    isPracticeFinished?: boolean;
  };
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;
