import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {
  MAXIMUM_WRONG_ANSWER_COUNT,
  type GateQuestion,
} from '../../domain/parentGate';
import {createIndexes} from '../../domain/shuffle';
import {gateStrings} from '../../strings/adults';
import {colors, getTintSurface, hues} from '../../theme/colors';
import {radii, spacing} from '../../theme/layout';

interface GateQuestionViewProps {
  question: GateQuestion;
  digits: string;
  wrongAnswerCount: number;
}

export function GateQuestionView({
  question,
  digits,
  wrongAnswerCount,
}: GateQuestionViewProps): ReactElement {
  const hasWrongAnswer = wrongAnswerCount > 0;
  return (
    <>
      <AppText
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
        color={hasWrongAnswer ? hues.orange.dark : colors.secondaryText}
        align="center">
        {hasWrongAnswer ? gateStrings.wrongAnswer : gateStrings.instruction}
      </AppText>
      <View style={styles.row}>
        <AppText variant="display" allowFontScaling={false} style={styles.term}>
          {`${question.leftFactor} × ${question.rightFactor} =`}
        </AppText>
        <Card
          accessible
          role="status"
          aria-label={gateStrings.formatAnswer(digits)}
          surface={getTintSurface('blue')}
          style={styles.answer}>
          <AppText
            variant="display"
            allowFontScaling={false}
            style={styles.term}>
            {digits}
          </AppText>
        </Card>
      </View>
      <View
        accessible
        role="img"
        aria-label={gateStrings.formatRemainingAttempts(
          MAXIMUM_WRONG_ANSWER_COUNT - wrongAnswerCount,
        )}
        style={styles.row}>
        {createIndexes(MAXIMUM_WRONG_ANSWER_COUNT).map(index => (
          <View
            key={index}
            style={[styles.dot, index < wrongAnswerCount && styles.usedDot]}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  term: {fontSize: 46, lineHeight: 68},
  answer: {
    width: 104,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  usedDot: {backgroundColor: hues.orange.base},
});
