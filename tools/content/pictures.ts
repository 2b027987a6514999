import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import derivedAnnotations from 'cldr-annotations-derived-full/annotationsDerived/ro/annotations.json';
import baseAnnotations from 'cldr-annotations-full/annotations/ro/annotations.json';
import {distance} from 'fastest-levenshtein';
import emojiData from 'unicode-emoji-json/data-by-emoji.json';
import {contentPaths} from './contentPaths';
import {readTextFile} from './source/readTextFile';

export interface Picture {
  /** A 256 px WebP file or an SVG file. */
  filePath: string;
  /** Romanian; empty when an SVG file has no title. */
  description: string;
}

/** The available pictures by name. */
export type PictureLibrary = Map<string, Picture>;

const SUGGESTION_COUNT = 5;

function listEmojiPictures(): [string, Picture][] {
  const directory = path.join(
    path.dirname(require.resolve('@lobehub/fluent-emoji-3d/package.json')),
    'assets',
  );
  const annotations: Record<string, {tts?: string[]}> = {
    ...baseAnnotations.annotations.annotations,
    ...derivedAnnotations.annotationsDerived.annotations,
  };
  return Object.entries(emojiData).flatMap(([emoji, {slug}]) => {
    const codePoints = [...emoji].map(character =>
      character.codePointAt(0)?.toString(16).padStart(4, '0'),
    );
    const filePath = path.join(directory, `${codePoints.join('-')}.webp`);
    // CLDR keys omit the emoji variation selector.
    const description = annotations[emoji.replaceAll('\uFE0F', '')]?.tts?.[0];
    return description !== undefined && existsSync(filePath)
      ? [[slug, {filePath, description}]]
      : [];
  });
}

function listOriginalPictures(): [string, Picture][] {
  return readdirSync(contentPaths.picturesDirectory)
    .filter(fileName => fileName.endsWith('.svg'))
    .map(fileName => {
      const filePath = path.join(contentPaths.picturesDirectory, fileName);
      const title = /<title>([^<]*)<\/title>/.exec(readTextFile(filePath));
      const description = title?.[1].trim() ?? '';
      return [path.basename(fileName, '.svg'), {filePath, description}];
    });
}

/** An original picture replaces the emoji of the same name. */
export function loadPictureLibrary(): PictureLibrary {
  return new Map([...listEmojiPictures(), ...listOriginalPictures()]);
}

/** Returns the names nearest to `name`: those that share a word with it come first. */
export function suggestPictureNames(
  library: PictureLibrary,
  name: string,
): string[] {
  const lowerCaseName = name.toLowerCase();
  const words = lowerCaseName.split(/[_-]/);
  return [...library.keys()]
    .map(candidate => ({
      candidate,
      sharedWordCount: candidate.split('_').filter(word => words.includes(word))
        .length,
      editCount: distance(lowerCaseName, candidate),
    }))
    .sort(
      (first, second) =>
        second.sharedWordCount - first.sharedWordCount ||
        first.editCount - second.editCount,
    )
    .slice(0, SUGGESTION_COUNT)
    .map(({candidate}) => candidate);
}
