import {useEffect, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AssistantButton} from '../../assistant/AssistantButton';
import {isNewBest} from '../../assistant/resultScripts';
import {SpeechBubble} from '../../assistant/SpeechBubble';
import {useAssistant, useAssistantState} from '../../assistant/useAssistant';
import {useScreenShown} from '../../assistant/useScreenShown';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {LessonText} from '../../components/LessonText';
import {Screen} from '../../components/Screen';
import {usePlaySoundEffect} from '../../components/SoundEffectContext';
import {useWindowLayout} from '../../components/useWindowLayout';
import {findNextLesson} from '../../domain/course';
import {isLessonCompleted} from '../../domain/progress';
import type {LessonContent} from '../../services/contentRepository';
import {useActiveProfile, useActiveProgress} from '../../store/AppStoreContext';
import {resultStrings} from '../../strings/children';
import {hues} from '../../theme/colors';
import {COLUMN_MAXIMUM_WIDTH, spacing} from '../../theme/layout';
import {Footer} from '../layout/Footer';
import type {ScreenProps} from '../routes';
import {LessonLoader} from '../status/LessonLoader';
import {Confetti} from './Confetti';
import {ResultStars} from './ResultStars';
import {ResultStats} from './ResultStats';

type Props = ScreenProps<'LessonResult'>;

export function LessonResultScreen(props: Props): ReactElement {
  return (
    <LessonLoader location={props.route.params}>
      {content => <LessonResult {...props} content={content} />}
    </LessonLoader>
  );
}

function getTitle(outcome: Props['route']['params']['outcome']): string {
  if (outcome.starCount === 0) {
    return resultStrings.zeroStarTitle;
  }
  return isNewBest(outcome) ? resultStrings.newBest : resultStrings.title;
}

function LessonResult({
  navigation,
  route,
  content,
}: Props & {content: LessonContent}): ReactElement {
  const {grade, lessonId, outcome, mistakenExerciseIds, isPracticeFinished} =
    route.params;
  const profile = useActiveProfile();
  const {results} = useActiveProgress();
  const controller = useAssistant(content.assistant);
  const caption = useAssistantState(controller, state => state.caption);
  const playSoundEffect = usePlaySoundEffect();
  const {contentWidth, isShort, hasTwoPanes, hasLargeText} = useWindowLayout();

  const next = findNextLesson(content.units, lessonId, results, profile);
  const hasNextLesson = next !== null;
  const hasMistakes = mistakenExerciseIds.length > 0 && !isPracticeFinished;
  const isFirstCompletion = outcome.starCount > 0 && !outcome.previousBestStars;
  const isUnitFinished =
    isFirstCompletion &&
    content.unit.lessons.every(({id}) => isLessonCompleted(results, id));
  const paneWidth = hasTwoPanes
    ? (contentWidth - spacing.screen) / 2
    : Math.min(contentWidth, COLUMN_MAXIMUM_WIDTH);
  const isCompact = isShort && !hasLargeText;

  useEffect(() => playSoundEffect('finish'), [playSoundEffect]);
  useScreenShown(
    isFirstTime => {
      if (isFirstTime) {
        controller.reportEvent(
          isPracticeFinished
            ? {type: 'practiceFinished', hasNextLesson}
            : {
                type: 'resultShown',
                outcome,
                isUnitFinished,
                hasMistakes,
                hasNextLesson,
              },
        );
      }
    },
    isPracticeFinished ? 1 : 0,
  );

  const repeatButton = {
    label: resultStrings.repeat,
    icon: 'restore',
    onPress: () => navigation.replace('ExercisePlayer', {grade, lessonId}),
  } as const;
  const secondaryButtons = (
    <View style={[styles.buttons, !hasLargeText && styles.row]}>
      {hasNextLesson && (
        <Button {...repeatButton} style={!hasLargeText && styles.fill} />
      )}
      <Button
        label={resultStrings.home}
        icon="home"
        onPress={() => navigation.popTo('Home', undefined, {merge: true})}
        style={!hasLargeText && styles.fill}
      />
    </View>
  );

  return (
    <Screen backgroundColor={hues.yellow.tint}>
      <ScrollView
        contentContainerStyle={[styles.content, hasTwoPanes && styles.row]}>
        <View style={[styles.pane, {width: paneWidth}]}>
          <ResultStars
            starCount={outcome.starCount}
            size={isShort ? 84 : 120}
          />
          <AppText
            role="heading"
            variant={isShort ? 'title' : 'display'}
            align="center">
            {getTitle(outcome)}
          </AppText>
        </View>
        <View style={[styles.pane, {width: paneWidth}]}>
          <View style={[styles.speaker, isCompact && styles.compactSpeaker]}>
            <AssistantButton
              controller={controller}
              grade={grade}
              size={isShort ? 96 : 128}
              onPress={() =>
                controller.reportEvent({
                  type: 'linesRequested',
                  lines: caption === null ? [] : [caption],
                })
              }
            />
            <SpeechBubble
              tail={isCompact ? 'left' : 'bottom'}
              style={isCompact ? styles.compactBubble : styles.bubble}>
              {caption !== null && (
                <LessonText
                  {...caption}
                  align={isCompact ? 'left' : 'center'}
                />
              )}
            </SpeechBubble>
          </View>
          <ResultStats outcome={outcome} />
          {hasMistakes && (
            <Button
              label={resultStrings.practice}
              icon="bullseye-arrow"
              onPress={() =>
                navigation.navigate('ExercisePlayer', {
                  grade,
                  lessonId,
                  practiceExerciseIds: mistakenExerciseIds,
                })
              }
            />
          )}
          {hasLargeText && secondaryButtons}
        </View>
      </ScrollView>
      <Footer>
        {next === null ? (
          <Button {...repeatButton} hue="green" />
        ) : (
          <Button
            label={resultStrings.nextLesson}
            icon="arrow-right-bold"
            hue="green"
            onPress={() =>
              navigation.replace('LessonIntro', {
                grade,
                lessonId: next.lesson.id,
              })
            }
          />
        )}
        {!hasLargeText && secondaryButtons}
      </Footer>
      <Confetti />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: spacing.sm,
    columnGap: spacing.screen,
    paddingVertical: spacing.sm,
  },
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  pane: {gap: spacing.sm},
  speaker: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: spacing.sm,
  },
  compactSpeaker: {flexDirection: 'row'},
  bubble: {alignSelf: 'stretch', minHeight: 92},
  compactBubble: {flex: 1, minHeight: 116},
  buttons: {gap: spacing.sm},
});
