import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useWindowLayout} from '../../components/useWindowLayout';
import {getRemainingLockMs, pickGateQuestion} from '../../domain/parentGate';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {gateStrings} from '../../strings/adults';
import {spacing} from '../../theme/layout';
import {ScrollContent} from '../layout/ScrollContent';
import {GateQuestionView} from './GateQuestionView';
import {LockCountdown} from './LockCountdown';
import {NumberPad} from './NumberPad';

const MAXIMUM_DIGIT_COUNT = 2;

/** Shows the gate instead of `children` whenever it is closed, as it is after backgrounding. */
export function AdultsOnly({children}: {children: ReactNode}): ReactNode {
  const isGateOpen = useAppStore(state => state.isGateOpen);
  return isGateOpen ? children : <ParentGate />;
}

export function ParentGate(): ReactElement {
  const navigation = useNavigation();
  const {clock, randomSource} = useServices();
  const {hasTwoPanes} = useWindowLayout();
  const gateAttempts = useAppStore(state => state.gateAttempts);
  const answerGateQuestion = useAppStore(state => state.answerGateQuestion);
  const [question, setQuestion] = useState(() =>
    pickGateQuestion(randomSource.getRandomNumber()),
  );
  const [digits, setDigits] = useState('');
  const isLocked = getRemainingLockMs(gateAttempts, clock.getCurrentTime()) > 0;

  function appendDigit(digit: string): void {
    setDigits(previous => (previous + digit).slice(0, MAXIMUM_DIGIT_COUNT));
  }

  function submitAnswer(): void {
    if (digits === '') {
      return;
    }
    answerGateQuestion(question, Number(digits));
    setQuestion(pickGateQuestion(randomSource.getRandomNumber(), question));
    setDigits('');
  }

  return (
    <Screen
      header={
        <Header
          title={gateStrings.title}
          hue="teal"
          onBack={navigation.goBack}
        />
      }>
      <ScrollContent contentContainerStyle={hasTwoPanes && styles.panes}>
        <View style={[styles.prompt, hasTwoPanes && styles.pane]}>
          {isLocked ? (
            <LockCountdown />
          ) : (
            <GateQuestionView
              question={question}
              digits={digits}
              wrongAnswerCount={gateAttempts.wrongAnswerCount}
            />
          )}
        </View>
        <View style={[styles.pad, hasTwoPanes && styles.pane]}>
          <NumberPad
            isDisabled={isLocked}
            onDigit={appendDigit}
            onErase={() => setDigits(previous => previous.slice(0, -1))}
            onSubmit={submitAnswer}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flexDirection: 'row', alignItems: 'center'},
  pane: {flex: 1},
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  pad: {width: '100%', maxWidth: 420, alignSelf: 'center'},
});
