import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {formatCalendarDate} from '../domain/calendarDate';
import type {PhraseEvent} from '../domain/content/assistant';
import {
  createInstructionCues,
  type Cue,
  type Script,
  type SpeechContext,
} from './script';

const WELCOME_BACK_DAY_COUNT = 3;
const MORNING_START_HOUR = 4;
const AFTERNOON_START_HOUR = 11;
const EVENING_START_HOUR = 18;

function selectGreeting({history, currentTime}: SpeechContext): PhraseEvent {
  const {lastVisitDate} = history;
  if (
    lastVisitDate !== null &&
    differenceInCalendarDays(currentTime, parseISO(lastVisitDate)) >=
      WELCOME_BACK_DAY_COUNT
  ) {
    return 'welcomeBack';
  }
  const hour = currentTime.getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'greetingEvening';
  }
  return hour < AFTERNOON_START_HOUR ? 'greetingMorning' : 'greetingAfternoon';
}

/** Greets once per visit. A Home that stayed open into another day starts a new visit. */
export function createGreetingScript(
  {
    isVisitStart,
    isAllCompleted,
  }: {isVisitStart: boolean; isAllCompleted: boolean},
  context: SpeechContext,
): Script {
  const {assistant, history, commonLines} = context;
  const currentDate = formatCalendarDate(context.currentTime);
  if (
    assistant === null ||
    (!isVisitStart && history.lastVisitDate === currentDate)
  ) {
    return {cues: []};
  }
  const isIntroduced = history.introducedGrades.includes(assistant.grade);
  const closingCues: Cue[] = isAllCompleted
    ? [{source: 'allCompleted', pose: 'celebrate', display: 'caption'}]
    : createInstructionCues(commonLines.namedLines.homeInstruction, context);
  return {
    cues: [
      {
        source: isIntroduced ? selectGreeting(context) : 'introduction',
        pose: 'greet',
        display: 'caption',
      },
      ...closingCues,
    ],
    historyChanges: {
      lastVisitDate: currentDate,
      introducedGrades: isIntroduced
        ? history.introducedGrades
        : [...history.introducedGrades, assistant.grade],
    },
  };
}
