import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAssistant} from '../../assistant/useAssistant';
import {useScreenShown} from '../../assistant/useScreenShown';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useWindowLayout} from '../../components/useWindowLayout';
import {getSubject} from '../../domain/content/pack';
import {
  findContinueLesson,
  getSubjectCompletion,
  getVisibleSubjects,
} from '../../domain/course';
import type {Grade} from '../../domain/grade';
import {useContent} from '../../services/ContentContext';
import type {GradeContent} from '../../services/contentRepository';
import {useActiveProfile, useActiveProgress} from '../../store/AppStoreContext';
import {homeStrings} from '../../strings/children';
import {colors, hues} from '../../theme/colors';
import {gradeHues} from '../../theme/gradeHues';
import {spacing} from '../../theme/layout';
import {getColumnCount, Grid} from '../layout/Grid';
import type {ScreenProps} from '../routes';
import {GradeLoader} from '../status/GradeLoader';
import {AllCompletedCard, ContinueCard} from './ContinueCard';
import {HomeHeader} from './HomeHeader';
import {SubjectTile} from './SubjectTile';

const TILE_MINIMUM_WIDTHS = {phone: 130, tablet: 200};
const MAXIMUM_COLUMN_COUNT = 4;

interface HomeProps {
  navigation: ScreenProps<'Home'>['navigation'];
  grade: Grade;
  content: GradeContent;
  isBrowsing: boolean;
  onLeave: () => void;
}

export function HomeScreen({
  navigation,
  route,
}: ScreenProps<'Home'>): ReactElement {
  const profile = useActiveProfile();
  const grade = route.params?.grade ?? profile.grade;
  const isBrowsing = grade !== profile.grade;
  const leaveHome = isBrowsing
    ? navigation.goBack
    : () => navigation.reset({routes: [{name: 'ProfilePicker'}]});
  return (
    <GradeLoader grade={grade} onBack={leaveHome}>
      {content => (
        <Home
          navigation={navigation}
          grade={grade}
          content={content}
          isBrowsing={isBrowsing}
          onLeave={leaveHome}
        />
      )}
    </GradeLoader>
  );
}

function Home({
  navigation,
  grade,
  content,
  isBrowsing,
  onLeave,
}: HomeProps): ReactElement {
  const {catalog} = useContent();
  const profile = useActiveProfile();
  const {results} = useActiveProgress();
  const controller = useAssistant(content.assistant);
  const insets = useSafeAreaInsets();
  const {contentWidth, fontScale, isTablet} = useWindowLayout();
  const next = findContinueLesson(content.units, results, profile);
  const columnCount = Math.min(
    getColumnCount(
      contentWidth,
      TILE_MINIMUM_WIDTHS[isTablet ? 'tablet' : 'phone'] * fontScale,
    ),
    MAXIMUM_COLUMN_COUNT,
  );

  useScreenShown(isVisitStart =>
    controller.reportEvent({
      type: 'homeShown',
      isVisitStart,
      isAllCompleted: next === null,
    }),
  );

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={{paddingBottom: insets.bottom}}>
        <HomeHeader
          grade={grade}
          controller={controller}
          isBrowsing={isBrowsing}
          onLeave={onLeave}
        />
        <View style={[styles.content, {width: contentWidth}]}>
          {next === null ? (
            <AllCompletedCard />
          ) : (
            <ContinueCard
              lesson={next.lesson}
              subjectTitle={getSubject(catalog, next.unit.subjectId).title}
              isFirstLesson={Object.keys(results).length === 0}
              onPress={() =>
                navigation.navigate('LessonIntro', {
                  grade,
                  lessonId: next.lesson.id,
                })
              }
            />
          )}
          <View style={styles.headingRow}>
            <AppText role="heading" variant="heading">
              {isBrowsing ? homeStrings.subjects : homeStrings.mySubjects}
            </AppText>
            {profile.allGrades && !isBrowsing && (
              <Button
                label={homeStrings.otherGrades}
                icon="school"
                onPress={() => navigation.navigate('GradeBrowser')}
                style={styles.gradesButton}
              />
            )}
          </View>
          <Grid columnCount={columnCount}>
            {getVisibleSubjects(catalog, grade, profile).map(subject => (
              <SubjectTile
                key={subject.id}
                subject={subject}
                completion={getSubjectCompletion(
                  catalog,
                  grade,
                  subject.id,
                  results,
                )}
                onPress={() =>
                  navigation.navigate('Subject', {grade, subjectId: subject.id})
                }
                onListen={line =>
                  controller.reportEvent({
                    type: 'linesRequested',
                    lines: [line],
                  })
                }
              />
            ))}
          </Grid>
        </View>
      </ScrollView>
      <View
        style={[
          styles.statusBarGround,
          {height: insets.top, backgroundColor: hues[gradeHues[grade]].light},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {alignSelf: 'center', gap: spacing.md, paddingVertical: spacing.lg},
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // Without it, Yoga grows the button to the height of all wrapped lines.
  gradesButton: {alignSelf: 'stretch'},
  statusBarGround: {position: 'absolute', top: 0, right: 0, left: 0},
});
