import type {Lesson} from '../../../src/domain/content/pack';
import type {CompiledUnit} from '../compile/compileUnit';
import {hashText} from '../hashText';
import type {Problem} from '../problem';
import {readTextFile} from '../source/readTextFile';
import {
  createReviewQuestion,
  formatIllustration,
  isAnswerRight,
  type ReviewQuestion,
} from './reviewQuestion';

interface ReviewLesson {
  lesson: Lesson;
  filePath: string;
  questions: (ReviewQuestion & {shortId: string; line: number})[];
}

const LESSON_CODE_LENGTH = 6;

const INSTRUCTIONS = `Solve each exercise. In a file, write one line an exercise: its id, a space and your answer.
  choice, fillBlank: one letter (id b). trueFalse: T or F. countTap: how many objects to tap.
  order: all letters in the right order (id cab). dragMatch: the letters for 1), 2), 3)… (id bca).
  memory and trace need no answer. Text after # is a note, such as: id b # c is also right
Then run this command again with --answers FILE. [x] is a picture or figure; (x) is spoken, not shown.`;

export function listReviewLessons(units: CompiledUnit[]): ReviewLesson[] {
  return units.flatMap(({file, lessons, exercises}) =>
    lessons.map((lesson, lessonIndex) => {
      const lessonCode = hashText(lesson.id).slice(0, LESSON_CODE_LENGTH);
      const questions = exercises
        .filter(exercise => lesson.exerciseIds.includes(exercise.id))
        .map((exercise, index) => ({
          ...createReviewQuestion(exercise),
          shortId: `${lessonCode}.${index + 1}`,
          line: file.getLine(['lessons', lessonIndex, 'exercises', index]),
        }));
      return {lesson, filePath: file.filePath, questions};
    }),
  );
}

/** Returns the lessons without keys, hints and explanations. */
export function formatReviewSheet(reviewLessons: ReviewLesson[]): string {
  const sections = reviewLessons.map(({lesson, questions}) =>
    [
      `## ${lesson.title} [${lesson.imageId}] ${lesson.id}`,
      ...lesson.introCards.map(
        card => `> ${card.text} ${formatIllustration(card.illustration)}`,
      ),
      ...(lesson.passage ? [`Passage: ${lesson.passage.text}`] : []),
      ...questions.map(({shortId, text}) => `${shortId} ${text}`),
    ].join('\n'),
  );
  return [INSTRUCTIONS, ...sections].join('\n\n');
}

interface ReaderAnswer {
  shortId: string;
  answer: string;
  note?: string;
  line: number;
}

function readAnswers(answersPath: string): ReaderAnswer[] {
  return readTextFile(answersPath)
    .split('\n')
    .map((text, index) => {
      const [entry, note] = text.split(/#(.*)/);
      const [shortId, ...parts] = entry.trim().split(/[\s,]+/);
      return {
        shortId,
        answer: parts.join(''),
        note: note?.trim(),
        line: index + 1,
      };
    })
    .filter(({shortId}) => shortId !== '');
}

function findComplaints(
  question: ReviewQuestion,
  reply: ReaderAnswer | undefined,
): string[] {
  const notes = reply?.note ? [`note: ${reply.note}`] : [];
  if (question.key === undefined) {
    return notes;
  }
  if (!reply?.answer) {
    return ['unanswered', ...notes];
  }
  return isAnswerRight(question, reply.answer)
    ? notes
    : [`reader ${reply.answer}, key ${question.key}`, ...notes];
}

/** Returns the disagreements, the notes, the unanswered exercises and the unknown ids. */
export function compareAnswers(
  reviewLessons: ReviewLesson[],
  answersPath: string,
): Problem[] {
  const answers = readAnswers(answersPath);
  const questions = reviewLessons.flatMap(lesson =>
    lesson.questions.map(question => ({
      ...question,
      filePath: lesson.filePath,
    })),
  );
  const unknownIdProblems = answers
    .filter(
      answer => !questions.some(({shortId}) => shortId === answer.shortId),
    )
    .map(({shortId, line}) => ({
      filePath: answersPath,
      line,
      message: `unknown exercise id ${shortId}`,
    }));
  const answerProblems = questions.flatMap(question => {
    const {shortId, filePath, line, text} = question;
    const complaints = findComplaints(
      question,
      answers.findLast(answer => answer.shortId === shortId),
    );
    const message = `${shortId} ${complaints.join('; ')} | ${text}`;
    return complaints.length === 0 ? [] : [{filePath, line, message}];
  });
  return [...unknownIdProblems, ...answerProblems];
}
