import path from 'node:path';
import {readTextFile} from '../../content/source/readTextFile';
import {listFiles} from '../listFiles';
import {
  convertRespellingToPhones,
  PronunciationError,
  STRESS_MARK,
} from './respelling';

/** Respellings by lower-case word. */
export type Lexicon = Map<string, string>;

function addEntry(lexicon: Lexicon, line: string): void {
  const [word, respelling, ...rest] = line.toLowerCase().split(/\s+/);
  if (!respelling?.includes(STRESS_MARK) || rest.length > 0) {
    throw new PronunciationError(
      "expected a word and its respelling with a stress mark, such as: copii co-'pii",
    );
  }
  if (lexicon.has(word)) {
    throw new PronunciationError(`"${word}" already has an entry`);
  }
  convertRespellingToPhones(respelling);
  lexicon.set(word, respelling);
}

/** Reads every `.txt` file of `directory`, or throws an error that lists each invalid line. */
export function readLexicon(directory: string): Lexicon {
  const lexicon: Lexicon = new Map();
  const problems: string[] = [];
  for (const fileName of listFiles(directory).filter(name =>
    name.endsWith('.txt'),
  )) {
    const filePath = path.join(directory, fileName);
    const lines = readTextFile(filePath).split('\n');
    for (const [index, line] of lines.entries()) {
      const entry = line.replace(/#.*/, '').trim();
      try {
        if (entry !== '') {
          addEntry(lexicon, entry);
        }
      } catch (error) {
        if (!(error instanceof PronunciationError)) {
          throw error;
        }
        problems.push(`${filePath}:${index + 1}: ${error.message}`);
      }
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
  return lexicon;
}
