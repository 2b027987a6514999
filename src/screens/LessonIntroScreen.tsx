import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AssistantButton} from '../assistant/AssistantButton';
import {SpeechBubble} from '../assistant/SpeechBubble';
import {useAssistant} from '../assistant/useAssistant';
import {useScreenShown} from '../assistant/useScreenShown';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {IconButton} from '../components/IconButton';
import {IllustrationView} from '../components/IllustrationView';
import {LessonText} from '../components/LessonText';
import {Screen} from '../components/Screen';
import {useWindowLayout} from '../components/useWindowLayout';
import type {Illustration} from '../domain/content/exercise';
import type {SpokenText} from '../domain/content/narration';
import {getSubject, getTitleLine} from '../domain/content/pack';
import type {Hue} from '../domain/hue';
import {createIndexes} from '../domain/shuffle';
import {useContent} from '../services/ContentContext';
import type {LessonContent} from '../services/contentRepository';
import {childStrings, introStrings} from '../strings/children';
import {commonStrings, joinClitics} from '../strings/common';
import {colors, hues, PLAIN_SURFACE} from '../theme/colors';
import {COLUMN_MAXIMUM_WIDTH, radii, spacing} from '../theme/layout';
import {Footer} from './layout/Footer';
import type {ScreenProps} from './routes';
import {LessonLoader} from './status/LessonLoader';

const LONG_TEXT_LENGTH = 110;

type Props = ScreenProps<'LessonIntro'>;

/** An intro card, or the lesson's passage, which has no illustration. */
type Page = SpokenText & {illustration?: Illustration};

export function LessonIntroScreen(props: Props): ReactElement {
  return (
    <LessonLoader location={props.route.params}>
      {content => <LessonIntro {...props} content={content} />}
    </LessonLoader>
  );
}

/** Returns the illustration's share of the screen height. */
function getIllustrationRatio(text: string, isSplit: boolean): number {
  if (isSplit) {
    return 0.34;
  }
  return text.length > LONG_TEXT_LENGTH ? 0.19 : 0.25;
}

function PageDots({
  count,
  index,
  hue,
}: {
  count: number;
  index: number;
  hue: Hue;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={introStrings.formatCardPosition(index + 1, count)}
      style={styles.dots}>
      {createIndexes(count).map(dotIndex => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            dotIndex === index && styles.currentDot,
            {
              backgroundColor:
                dotIndex <= index ? hues[hue].dark : hues[hue].light,
            },
          ]}
        />
      ))}
    </View>
  );
}

function LessonIntro({
  navigation,
  route,
  content,
}: Props & {content: LessonContent}): ReactElement {
  const {lesson, unit} = content;
  const {hue, title: subjectTitle} = getSubject(
    useContent().catalog,
    unit.subjectId,
  );
  const controller = useAssistant(content.assistant);
  const {contentWidth, contentHeight, isShort, hasTwoPanes} = useWindowLayout();
  const [pageIndex, setPageIndex] = useState(0);

  const pages: Page[] =
    lesson.passage === undefined
      ? lesson.introCards
      : [...lesson.introCards, lesson.passage];
  const {illustration, ...line} = pages[pageIndex];
  const isLastCard = pageIndex === pages.length - 1;
  const isSplit = hasTwoPanes && illustration !== undefined;
  const paneWidth = isSplit
    ? (contentWidth - spacing.screen) / 2
    : Math.min(contentWidth, COLUMN_MAXIMUM_WIDTH);

  useScreenShown(() => {
    const title = pageIndex === 0 ? getTitleLine(lesson) : undefined;
    controller.reportEvent({
      type: 'introCardShown',
      title,
      card: line,
      isLastCard,
    });
  }, pageIndex);

  function replayPage(): void {
    controller.reportEvent({type: 'linesRequested', lines: [line]});
  }

  return (
    <Screen backgroundColor={hues[hue].tint}>
      <View style={[styles.topBar, {width: contentWidth}]}>
        <IconButton
          icon="arrow-left"
          label={commonStrings.back}
          isThrottled
          onPress={
            pageIndex === 0
              ? navigation.goBack
              : () => setPageIndex(pageIndex - 1)
          }
        />
        {pages.length > 1 && (
          <PageDots count={pages.length} index={pageIndex} hue={hue} />
        )}
        <IconButton
          icon="volume-high"
          label={childStrings.listenAgain}
          color={colors.textOnDark}
          backgroundColor={hues[hue].dark}
          onPress={replayPage}
        />
      </View>
      <ScrollView
        key={pageIndex}
        contentContainerStyle={[
          styles.content,
          isSplit && styles.splitContent,
        ]}>
        <View style={[styles.pane, {width: paneWidth}]}>
          <View>
            <AppText
              variant="captionStrong"
              color={hues[hue].darkest}
              align="center">{`${subjectTitle} · ${unit.title}`}</AppText>
            <AppText
              role="heading"
              variant={isShort ? 'heading' : 'title'}
              align="center">
              {joinClitics(lesson.title)}
            </AppText>
          </View>
          {illustration !== undefined && (
            <Card
              surface={{...PLAIN_SURFACE, edge: hues[hue].light}}
              style={styles.illustrationCard}>
              <IllustrationView
                illustration={illustration}
                width={paneWidth - 2 * spacing.lg}
                height={Math.round(
                  contentHeight * getIllustrationRatio(line.text, isSplit),
                )}
              />
            </Card>
          )}
        </View>
        <View style={[styles.pane, {width: paneWidth}]}>
          <SpeechBubble tail="bottom" style={!isShort && styles.roomyBubble}>
            <LessonText
              {...line}
              fontSize={isShort ? 19 : 21}
              align={illustration === undefined ? 'left' : 'center'}
            />
          </SpeechBubble>
          <View style={styles.assistant}>
            <AssistantButton
              controller={controller}
              grade={unit.grade}
              size={isShort ? 80 : 128}
              onPress={replayPage}
            />
          </View>
        </View>
      </ScrollView>
      <Footer>
        {isLastCard ? (
          <Button
            label={introStrings.start}
            icon="play"
            hue={hue}
            onPress={() => navigation.replace('ExercisePlayer', route.params)}
          />
        ) : (
          <Button
            label={introStrings.nextCard}
            icon="arrow-right-bold"
            hue={hue}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        )}
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
  },
  dots: {flexDirection: 'row', gap: 6},
  dot: {width: 10, height: 10, borderRadius: radii.pill},
  currentDot: {width: 26},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  splitContent: {flexDirection: 'row', gap: spacing.screen},
  pane: {gap: spacing.md},
  illustrationCard: {alignItems: 'center', paddingVertical: spacing.sm},
  roomyBubble: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  assistant: {alignItems: 'center'},
});
