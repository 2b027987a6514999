import {readdirSync} from 'node:fs';
import path from 'node:path';
import {loadModule} from 'hunspell-asm';
import {contentPaths} from '../contentPaths';
import {readWordList} from '../source/readTextFile';
import type {Dictionaries} from './checkSpelling';

function readExtraWords(): Set<string> {
  const {spellingDirectory} = contentPaths;
  return new Set(
    readdirSync(spellingDirectory)
      .filter(fileName => fileName.endsWith('.txt'))
      .flatMap(fileName => readWordList(path.join(spellingDirectory, fileName)))
      .map(word => word.toLowerCase()),
  );
}

async function createWordTest(
  {aff, dic}: {aff: Uint8Array; dic: Uint8Array},
  extraWords: Set<string>,
): Promise<(word: string) => boolean> {
  const factory = await loadModule();
  const hunspell = factory.create(
    factory.mountBuffer(aff),
    factory.mountBuffer(dic),
  );
  return word => extraWords.has(word.toLowerCase()) || hunspell.spell(word);
}

/** Uses Hunspell, because the cspell build of the same dictionary lacks common verbs such as „merge”. */
export async function loadDictionaries(): Promise<Dictionaries> {
  // The dictionaries use top-level await, which a static import here cannot load.
  const romanian = await import('dictionary-ro');
  const english = await import('dictionary-en-gb');
  const extraWords = readExtraWords();
  return {
    isRomanianWord: await createWordTest(romanian.default, extraWords),
    isEnglishWord: await createWordTest(english.default, extraWords),
  };
}
