import {
  useCallback,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {AssistantController} from '../../assistant/assistantController';
import {AssistantSprite} from '../../assistant/AssistantSprite';
import {useAssistant, useAssistantState} from '../../assistant/useAssistant';
import {useScreenShown} from '../../assistant/useScreenShown';
import {AppText} from '../../components/AppText';
import {Dialog} from '../../components/Dialog';
import {Header} from '../../components/Header';
import {LessonText} from '../../components/LessonText';
import {Picture} from '../../components/Picture';
import {Screen} from '../../components/Screen';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {SpokenText} from '../../domain/content/narration';
import {getSubject, getTitleLine} from '../../domain/content/pack';
import {
  findContinueLesson,
  getSubjectCompletion,
  isLessonOpen,
} from '../../domain/course';
import type {Grade} from '../../domain/grade';
import {getBestStars, isLessonCompleted} from '../../domain/progress';
import {useContent} from '../../services/ContentContext';
import type {GradeContent} from '../../services/contentRepository';
import {useActiveProfile, useActiveProgress} from '../../store/AppStoreContext';
import {childStrings, subjectStrings} from '../../strings/children';
import {gradeNames} from '../../strings/common';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/layout';
import type {ScreenProps} from '../routes';
import {GradeLoader} from '../status/GradeLoader';
import {LessonRow} from './LessonRow';

const TWO_COLUMN_MINIMUM_WIDTH = 680;
/** Keeps the row or heading above the next lesson in view. */
const SCROLL_MARGIN = 150;
const NO_BREAK_SPACE = '\u00a0';

type Props = ScreenProps<'Subject'>;

export function SubjectScreen(props: Props): ReactElement {
  return (
    <GradeLoader
      grade={props.route.params.grade}
      onBack={props.navigation.goBack}>
      {content => <LessonList {...props} content={content} />}
    </GradeLoader>
  );
}

function LessonList({
  navigation,
  route,
  content,
}: Props & {content: GradeContent}): ReactElement {
  const {grade, subjectId} = route.params;
  const {catalog} = useContent();
  const profile = useActiveProfile();
  const {results} = useActiveProgress();
  const controller = useAssistant(content.assistant);
  const {contentWidth, hasLargeText} = useWindowLayout();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isLockedDialogOpen, setIsLockedDialogOpen] = useState(false);

  const subject = getSubject(catalog, subjectId);
  const units = content.units.filter(unit => unit.subjectId === subjectId);
  const {completedCount, lessonCount} = getSubjectCompletion(
    catalog,
    grade,
    subjectId,
    results,
  );
  const nextLessonId = findContinueLesson(units, results, profile)?.lesson.id;
  const rowWidth =
    contentWidth >= TWO_COLUMN_MINIMUM_WIDTH
      ? Math.floor((contentWidth - spacing.md) / 2)
      : contentWidth;

  useScreenShown(isFirstTime => {
    if (isFirstTime) {
      controller.reportEvent({
        type: 'subjectShown',
        title: getTitleLine(subject),
      });
    }
  });

  const openLesson = useCallback(
    (lessonId: string, isOpen: boolean) => {
      if (isOpen) {
        navigation.navigate('LessonIntro', {grade, lessonId});
      } else {
        controller.reportEvent({type: 'lockedLessonPressed'});
        setIsLockedDialogOpen(true);
      }
    },
    [controller, grade, navigation],
  );
  const readTitle = useCallback(
    (line: SpokenText) =>
      controller.reportEvent({type: 'linesRequested', lines: [line]}),
    [controller],
  );

  const scrollToRow = useCallback(
    (y: number) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, y - SCROLL_MARGIN),
        animated: false,
      }),
    [],
  );

  function closeLockedDialog(): void {
    controller.reportEvent({type: 'dialogClosed'});
    setIsLockedDialogOpen(false);
  }

  const header = (
    <Header
      title={subject.title}
      subtitle={`${gradeNames[grade]} · ${childStrings
        .formatLessonProgress(completedCount, lessonCount)
        .replaceAll(' ', NO_BREAK_SPACE)}`}
      hue={subject.hue}
      onBack={navigation.goBack}
      accessory={!hasLargeText && <Picture imageId={subject.icon} size={56} />}
    />
  );

  return (
    <Screen header={header}>
      <ScrollView ref={scrollViewRef}>
        <View style={[styles.list, {width: contentWidth}]}>
          {units.flatMap(unit => [
            <View key={unit.id} style={styles.unitHeading}>
              <AppText
                role="heading"
                variant="heading"
                style={styles.unitTitle}>
                {unit.title}
              </AppText>
              <AppText variant="bodyStrong" color={colors.secondaryText}>
                {`${
                  unit.lessons.filter(({id}) => isLessonCompleted(results, id))
                    .length
                }/${unit.lessons.length}`}
              </AppText>
            </View>,
            ...unit.lessons.map(lesson => (
              <LessonRow
                // A row reports its layout on mount, so becoming the next lesson remounts it.
                key={
                  lesson.id === nextLessonId ? `next-${lesson.id}` : lesson.id
                }
                lesson={lesson}
                hue={subject.hue}
                starCount={getBestStars(results, lesson.id)}
                isOpen={isLessonOpen(unit, lesson.id, results, profile)}
                isNext={lesson.id === nextLessonId}
                width={rowWidth}
                onPress={openLesson}
                onListen={readTitle}
                onNextRowLayout={scrollToRow}
              />
            )),
          ])}
        </View>
      </ScrollView>
      {isLockedDialogOpen && (
        <LockedLessonDialog
          controller={controller}
          grade={grade}
          onClose={closeLockedDialog}
        />
      )}
    </Screen>
  );
}

interface LockedLessonDialogProps {
  controller: AssistantController;
  grade: Grade;
  onClose: () => void;
}

function LockedLessonDialog({
  controller,
  grade,
  onClose,
}: LockedLessonDialogProps): ReactElement {
  const caption = useAssistantState(controller, state => state.caption);
  return (
    <Dialog
      title={subjectStrings.lockedTitle}
      illustration={
        <View style={styles.lockedIllustration}>
          <AssistantSprite grade={grade} size={96} pose="point" isAnimated />
          <Picture imageId="locked" size={64} />
        </View>
      }
      buttons={[
        {
          label: subjectStrings.understood,
          icon: 'check-bold',
          hue: 'green',
          onPress: onClose,
        },
      ]}
      onDismiss={onClose}>
      {caption !== null && <LessonText {...caption} align="center" />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.screen,
  },
  unitHeading: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
  },
  unitTitle: {flex: 1},
  lockedIllustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
});
