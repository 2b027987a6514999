import {Fragment, memo, type ReactElement, type ReactNode} from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import {BLANK, splitDisplayedWords} from '../domain/content/narration';
import {useSpeechState} from '../services/speechState';
import {commonStrings, joinClitics} from '../strings/common';
import {colors} from '../theme/colors';
import {textVariants, type TextVariant} from '../theme/typography';
import {AppText} from './AppText';

const FRACTION_PATTERN = /(\d+\/\d+)/;
const FRACTION_SCALE = 0.85;
const WORD_GAP_SCALE = 0.28;

interface LessonTextProps {
  text: string;
  /** The line that voices `text`: its spoken word is highlighted. */
  audioId?: string;
  variant?: TextVariant;
  fontSize?: number;
  color?: string;
  align?: 'left' | 'center';
  /** Drawn in place of the blank. */
  blank?: ReactNode;
  maxFontSizeMultiplier?: number;
}

interface WordProps {
  word: string;
  blank: ReactNode;
  renderText: (text: string, scale?: number) => ReactElement;
  color: string;
}

/** One word of a text that has fractions or a blank, with any punctuation around them. */
function TypesetWord({
  word,
  blank,
  renderText,
  color,
}: WordProps): ReactElement[] {
  const parts = word
    .split(new RegExp(`(${BLANK})`))
    .flatMap(part => part.split(FRACTION_PATTERN));
  return parts
    .filter(part => part !== '')
    .map((part, index) => {
      if (part === BLANK && blank !== undefined) {
        return <Fragment key={index}>{blank}</Fragment>;
      }
      if (!FRACTION_PATTERN.test(part)) {
        return <Fragment key={index}>{renderText(part)}</Fragment>;
      }
      const [numerator, denominator] = part.split('/');
      return (
        <View key={index} style={styles.fraction}>
          {renderText(numerator, FRACTION_SCALE)}
          <View style={[styles.fractionBar, {backgroundColor: color}]} />
          {renderText(denominator, FRACTION_SCALE)}
        </View>
      );
    });
}

/**
 * Lesson text and speech, with stacked fractions. It subscribes to the narrator
 * itself, so a change of the spoken word re-renders nothing else.
 */
function UnmemoizedLessonText({
  text,
  audioId,
  variant = 'lesson',
  fontSize = textVariants[variant].fontSize,
  color = colors.text,
  align = 'left',
  blank,
  ...scalingProps
}: LessonTextProps): ReactElement {
  const spokenWordIndex = useSpeechState(state =>
    state.audioId === audioId ? state.wordIndex : null,
  );
  const isVoiceless = useSpeechState(
    state => state.audioId === audioId && state.isVoiceless,
  );
  const words = splitDisplayedWords(text);
  const lineHeight =
    (fontSize * textVariants[variant].lineHeight) /
    textVariants[variant].fontSize;

  function renderText(
    children: ReactNode,
    style: StyleProp<TextStyle>,
  ): ReactElement {
    return (
      <AppText
        variant={variant}
        color={color}
        align={align}
        style={[styles.text, style]}
        {...scalingProps}>
        {children}
      </AppText>
    );
  }

  if (blank === undefined && !FRACTION_PATTERN.test(text)) {
    return renderText(highlightWord(joinClitics(text), spokenWordIndex), [
      {fontSize, lineHeight},
      isVoiceless && styles.highlight,
    ]);
  }

  const renderPart = (part: string, scale?: number): ReactElement =>
    renderText(
      part,
      scale === undefined
        ? {fontSize, lineHeight}
        : {fontSize: fontSize * scale, lineHeight: fontSize * scale * 1.05},
    );

  return (
    <View
      accessible
      role="group"
      aria-label={text.replace(BLANK, commonStrings.blank)}
      style={[
        styles.words,
        align === 'center' && styles.centeredWords,
        {columnGap: fontSize * WORD_GAP_SCALE},
      ]}>
      {words.map((word, index) => (
        <View
          key={index}
          style={[
            styles.word,
            (isVoiceless || index === spokenWordIndex) && styles.highlight,
          ]}>
          <TypesetWord
            word={word}
            blank={blank}
            renderText={renderPart}
            color={color}
          />
        </View>
      ))}
    </View>
  );
}

export const LessonText = memo(UnmemoizedLessonText);

function highlightWord(text: string, wordIndex: number | null): ReactNode {
  if (wordIndex === null) {
    return text;
  }
  // Words sit at the even indexes; the separators keep a passage's line breaks.
  return text.split(/([ \n]+)/).map((part, index) =>
    index === wordIndex * 2 ? (
      <Text key={index} testID="highlighted-word" style={styles.highlight}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  centeredWords: {justifyContent: 'center'},
  word: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  highlight: {backgroundColor: colors.translucentHighlight, borderRadius: 6},
  fraction: {alignItems: 'center', paddingHorizontal: 2, paddingVertical: 1},
  fractionBar: {
    alignSelf: 'stretch',
    minWidth: 14,
    height: 2,
    marginTop: 1,
    borderRadius: 1,
  },
});
