import {parseArgs} from 'node:util';
import {compileContent, listContentLines} from '../content/compileContent';
import {runCommand} from '../content/runCommand';
import {parsePositiveInteger} from './parsePositiveInteger';
import {LEXICON_DIRECTORY} from './paths';
import {readEspeakPhonemes} from './pronunciation/espeak';
import {readLexicon} from './pronunciation/lexicon';
import {respellWords} from './pronunciation/respellWords';
import {selectReviewWords} from './pronunciation/selectReviewWords';

runCommand(() => {
  const {values} = parseArgs({
    options: {
      count: {type: 'string', default: '2000'},
      'lessons-directory': {type: 'string'},
    },
  });
  const limit = parsePositiveInteger('count', values.count);
  const lines = listContentLines(compileContent(values['lessons-directory']));
  const lexicon = readLexicon(LEXICON_DIRECTORY);
  const reviewWords = selectReviewWords(
    lines.map(line => line.spokenSegments),
    limit,
  );
  const {respellings, errors} = respellWords(
    reviewWords.map(({word}) => word),
    lexicon,
    readEspeakPhonemes,
  );
  for (const {word, count} of reviewWords) {
    const source = lexicon.has(word) ? ' lexicon' : '';
    console.log(
      errors.has(word)
        ? `# ${errors.get(word)}`
        : `${word} ${respellings.get(word)} # ${count}${source}`,
    );
  }
});
