import {parseArgs} from 'node:util';
import {compileContent} from './compileContent';
import {assertNoProblems} from './problem';
import {
  compareAnswers,
  formatReviewSheet,
  listReviewLessons,
} from './review/reviewLessons';
import {runCommand} from './runCommand';

runCommand(() => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {answers: {type: 'string'}},
  });
  if (positionals.length === 0) {
    throw new Error('Usage: npm run content:review -- PATH… [--answers FILE]');
  }
  const lessons = listReviewLessons(compileContent(positionals).units);
  if (values.answers === undefined) {
    console.log(formatReviewSheet(lessons));
    return;
  }
  assertNoProblems(compareAnswers(lessons, values.answers));
  console.log('Every answer agrees with the key.');
});
