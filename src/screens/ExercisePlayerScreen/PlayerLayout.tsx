import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {Exercise} from '../../domain/content/exercise';
import type {SpokenText} from '../../domain/content/narration';
import {clampValue} from '../../exercises/layout/geometry';
import {useContent} from '../../services/ContentContext';
import {playerStrings} from '../../strings/children';
import {
  COLUMN_MAXIMUM_WIDTH,
  CONTENT_MAXIMUM_WIDTH,
  spacing,
} from '../../theme/layout';
import {Footer} from '../layout/Footer';
import {AsideBanner} from './AsideBanner';
import {FeedbackPanel, type Feedback} from './FeedbackPanel';
import {PlayerTopBar, type PlayerTopBarProps} from './PlayerTopBar';
import {PromptRow} from './PromptRow';

const FOOTER_HEIGHT = 72;
const BODY_MINIMUM_HEIGHT = 200;
const BODY_MAXIMUM_HEIGHT = 680;
const PROMPT_PANE_RATIO = 0.36;
const TABLET_PROMPT_FONT_SIZE = 25;
/** A body with more room than this leaves up to PANEL_ALLOWANCE of it free for the feedback panel. */
const BODY_COMFORTABLE_HEIGHTS = {short: 360, tall: 440};
const PANEL_ALLOWANCE = 96;
/** Stand in for the first frame, until the layout is measured. */
const ESTIMATED_BAR_HEIGHTS = 56 + FOOTER_HEIGHT;
const ESTIMATED_PROMPT_HEIGHT = 96;

interface PlayerLayoutProps {
  exercise: Exercise;
  topBar: PlayerTopBarProps;
  /** Covers the check button, and so is shown only while that is disabled. */
  aside: SpokenText | null;
  renderAssistant: (size: number) => ReactNode;
  renderBody: (width: number, height: number) => ReactNode;
  /** Null while there is no answer to check. */
  onCheck: (() => void) | null;
  feedback: Feedback | null;
  isScrollEnabled: boolean;
}

function useMeasuredHeight(
  estimatedHeight: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState<number | null>(null);
  // A screen under another one can report a height of 0.
  return [
    height || estimatedHeight,
    event => setHeight(event.nativeEvent.layout.height),
  ];
}

/**
 * Arranges one exercise. The body keeps its box under praise or a hint, and can then
 * scroll. A shown answer is fitted and scrolled into the part that the panel leaves free.
 */
export function PlayerLayout({
  exercise,
  topBar,
  aside,
  renderAssistant,
  renderBody,
  onCheck,
  feedback,
  isScrollEnabled,
}: PlayerLayoutProps): ReactElement {
  const {namedLines} = useContent().commonLines;
  const {
    contentWidth,
    contentHeight,
    isShort,
    isTablet,
    hasTwoPanes,
    hasLargeText,
  } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [viewportHeight, measureViewport] = useMeasuredHeight(
    contentHeight - ESTIMATED_BAR_HEIGHTS,
  );
  const [promptHeight, measurePrompt] = useMeasuredHeight(
    ESTIMATED_PROMPT_HEIGHT,
  );
  const [panelHeight, measurePanel] = useMeasuredHeight(FOOTER_HEIGHT);

  useEffect(
    () => scrollViewRef.current?.scrollTo({y: 0, animated: false}),
    [exercise],
  );

  const promptWidth = hasTwoPanes
    ? contentWidth * PROMPT_PANE_RATIO
    : Math.min(contentWidth, COLUMN_MAXIMUM_WIDTH);
  const bodyWidth = hasTwoPanes
    ? contentWidth - promptWidth - spacing.screen
    : promptWidth;
  const occupiedHeight =
    2 * spacing.sm + (hasTwoPanes ? 0 : promptHeight + spacing.md);
  const freeHeight = viewportHeight - occupiedHeight;
  const panelAllowance = clampValue(
    freeHeight - BODY_COMFORTABLE_HEIGHTS[isShort ? 'short' : 'tall'],
    0,
    PANEL_ALLOWANCE,
  );

  const coveredHeight =
    feedback === null ? 0 : panelHeight - FOOTER_HEIGHT - insets.bottom;
  const isAnswerShown = feedback?.phase === 'answerShown';
  const uncoveredHeight = viewportHeight - coveredHeight - 2 * spacing.sm;
  const bodyHeight = clampValue(
    Math.min(
      freeHeight - panelAllowance,
      isAnswerShown ? uncoveredHeight : Infinity,
    ),
    BODY_MINIMUM_HEIGHT,
    BODY_MAXIMUM_HEIGHT,
  );

  const assistantSize = (isShort ? 64 : 96) * (hasTwoPanes ? 1.5 : 1);
  const prompt =
    exercise.type === 'trueFalse'
      ? namedLines.trueFalseQuestion
      : {text: exercise.promptText, audioId: exercise.promptAudioId};

  function revealShownAnswer(): void {
    if (isAnswerShown) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <View style={styles.root}>
      <Screen>
        <View style={styles.content}>
          <PlayerTopBar {...topBar} />
          <ScrollView
            ref={scrollViewRef}
            testID="player-scroll-view"
            scrollEnabled={isScrollEnabled}
            bounces={false}
            onLayout={measureViewport}
            onContentSizeChange={revealShownAnswer}>
            <View style={[styles.panes, hasTwoPanes && styles.sideBySide]}>
              <View onLayout={measurePrompt} style={{width: promptWidth}}>
                <PromptRow
                  assistantView={renderAssistant(assistantSize)}
                  prompt={prompt}
                  isStacked={hasTwoPanes || hasLargeText}
                  fontSize={isTablet ? TABLET_PROMPT_FONT_SIZE : undefined}
                />
              </View>
              {renderBody(bodyWidth, Math.floor(bodyHeight))}
            </View>
            <View style={{height: Math.max(0, coveredHeight)}} />
          </ScrollView>
          <Footer style={styles.footer}>
            {feedback === null && exercise.type !== 'memory' && (
              <Button
                label={
                  exercise.type === 'countTap'
                    ? playerStrings.done
                    : playerStrings.check
                }
                icon="check-bold"
                hue="green"
                isDisabled={onCheck === null}
                onPress={() => onCheck?.()}
              />
            )}
            {aside !== null && onCheck === null && <AsideBanner line={aside} />}
          </Footer>
        </View>
      </Screen>
      {feedback !== null && (
        <FeedbackPanel {...feedback} onLayout={measurePanel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden'},
  content: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_MAXIMUM_WIDTH,
    alignSelf: 'center',
  },
  panes: {alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm},
  sideBySide: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.screen,
  },
  footer: {minHeight: FOOTER_HEIGHT},
});
