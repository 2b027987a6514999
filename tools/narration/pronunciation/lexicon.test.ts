import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {LEXICON_DIRECTORY} from '../paths';
import {readLexicon} from './lexicon';

function readLexiconText(text) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lexicon-'));
  fs.writeFileSync(path.join(directory, 'words.txt'), text);
  try {
    return readLexicon(directory);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

test('reads entries in lower case, without comments', () => {
  expect(readLexiconText("# Names\nVivi 'vi-vi # 12\n")).toEqual(
    new Map([['vivi', "'vi-vi"]]),
  );
});

test.each([
  ['a missing stress mark', 'copii co-pii', /words.txt:1: expected a word/],
  [
    'a missing hyphen',
    "mama 'mama",
    /words.txt:1: "'mama" is not one syllable/,
  ],
  [
    'a second entry',
    "ac 'ac\nac 'ac",
    /words.txt:2: "ac" already has an entry/,
  ],
])('reports %s with its line', (_, text, message) => {
  expect(() => readLexiconText(text)).toThrow(message);
});

test("the project's lexicon is valid", () => {
  expect(readLexicon(LEXICON_DIRECTORY).get('copii')).toBe("co-'pii");
});
