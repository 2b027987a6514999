import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Gender, Noun} from './numerals';

const NOUNS_DIRECTORY = path.resolve(__dirname, '../../../content/nouns');
const NOUN_LINE_PATTERN = /^(\S+)\s+(\S+)\s+([mfn])$/;

let cachedNouns: Noun[] | undefined;

/** Parses lines of `singular plural m|f|n`. Empty lines and `#` comments are skipped. */
export function parseNounList(listText: string, fileName: string): Noun[] {
  return listText.split('\n').flatMap((rawLine, index) => {
    const line = rawLine.trim().toLowerCase();
    if (line === '' || line.startsWith('#')) {
      return [];
    }
    const match = NOUN_LINE_PATTERN.exec(line);
    if (match === null) {
      throw new Error(
        `${fileName}:${
          index + 1
        }: expected "singular plural m|f|n", found "${line}".`,
      );
    }
    return [{singular: match[1], plural: match[2], gender: match[3] as Gender}];
  });
}

function loadNouns(): Noun[] {
  return readdirSync(NOUNS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.txt'))
    .flatMap(fileName =>
      parseNounList(
        readFileSync(path.join(NOUNS_DIRECTORY, fileName), 'utf8'),
        `content/nouns/${fileName}`,
      ),
    );
}

/** Returns the gender of every listed noun whose `form` is `word`. */
export function findGenders(
  word: string,
  form: 'singular' | 'plural',
): Gender[] {
  cachedNouns ??= loadNouns();
  return cachedNouns
    .filter(noun => noun[form] === word)
    .map(noun => noun.gender);
}
