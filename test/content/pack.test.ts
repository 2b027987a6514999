import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {INTERFACE_IMAGE_IDS} from '../../src/domain/content/pack';
import {compileContent} from '../../tools/content/compileContent';
import {createPack} from '../../tools/content/createPack';
import {writePack} from '../../tools/content/writePack';
import {
  createChoice,
  createDirectory,
  createLesson,
  formatUnit,
  writeFile,
} from './lessonBuilders';

const UNIT_TEXT = formatUnit(createLesson());
const SVG_TEXT =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10"><circle r="5"/></svg>';

const createUnitPack = text =>
  createPack(compileContent(writeFile(text)), new Map());
const readJson = (pack, packPath) => JSON.parse(pack.jsonTexts.get(packPath));
const fixturePack = createPack(
  compileContent('test/fixtures/lessons'),
  new Map(),
);

function createSmallPack(catalogText, svgText = SVG_TEXT) {
  return {
    jsonTexts: new Map([['catalog.json', catalogText]]),
    pictureSourcePaths: new Map([
      ['images/dot.webp', writeFile(svgText, 'dot.svg')],
    ]),
  };
}

describe('createPack', () => {
  test.each([
    ['a BOM', `\uFEFF${UNIT_TEXT}`],
    ['CRLF', UNIT_TEXT.replaceAll('\n', '\r\n')],
    ['no-break spaces', UNIT_TEXT.replace('Azi ', 'Azi\u00A0')],
    ['decomposed diacritics', UNIT_TEXT.normalize('NFD')],
  ])('a source with %s gives the same pack', (_name, text) => {
    expect(createUnitPack(text)).toEqual(createUnitPack(UNIT_TEXT));
  });

  test('every file holds the line of each audio id that it names', () => {
    const missingIds = [...fixturePack.jsonTexts.values()].flatMap(text => {
      const {lines} = JSON.parse(text);
      return [...text.matchAll(/udioId":"(\w*)"/g)]
        .map(match => match[1])
        .filter(audioId => !(audioId in lines));
    });
    expect(missingIds).toEqual([]);
  });

  test('the catalog lists the lessons of a course in unit order', () => {
    expect(readJson(fixturePack, 'catalog.json').courses).toContainEqual({
      grade: 1,
      subjectId: 'math',
      lessonIds: ['g1-ten-exercises', 'g1-second', 'g1-third', 'g1-fourth'],
    });
  });

  test('an edited lesson changes contentVersion', () => {
    const getVersion = text =>
      readJson(createUnitPack(text), 'catalog.json').contentVersion;
    expect(getVersion(UNIT_TEXT.replace('morcov', 'cartof'))).not.toBe(
      getVersion(UNIT_TEXT),
    );
  });

  test('a line with a clip carries its word timings', () => {
    const content = compileContent(writeFile(UNIT_TEXT));
    const {titleAudioId} = content.units[0].summary;
    const pack = createPack(content, new Map([[titleAudioId, [[0, 400]]]]));
    expect(
      readJson(pack, 'grades/4.json').lines[titleAudioId].wordTimings,
    ).toEqual([[0, 400]]);
  });

  test('the pictures are those in use and those of the interface', () => {
    const pack = createUnitPack(
      formatUnit(
        createLesson(
          createChoice({image: {kind: 'group', image: 'pear', count: 2}}),
        ),
      ),
    );
    const icons = readJson(pack, 'catalog.json').subjects.map(
      subject => subject.icon,
    );
    const expectedIds = [
      ...INTERFACE_IMAGE_IDS,
      ...icons,
      'abacus',
      'red_apple',
      'pear',
    ];
    expect(new Set(pack.pictureSourcePaths.keys())).toEqual(
      new Set(expectedIds.map(id => `images/${id}.webp`)),
    );
  });
});

describe('writePack', () => {
  test('an SVG picture becomes a 256 px WebP', async () => {
    const directory = createDirectory();
    await writePack(createSmallPack('{}'), directory);
    expect(
      await sharp(path.join(directory, 'images/dot.webp')).metadata(),
    ).toMatchObject({format: 'webp', width: 256, height: 256});
  });

  test('a file of the previous pack is removed', async () => {
    const directory = createDirectory();
    await writePack(createSmallPack('{}'), directory);
    await writePack(
      {...createSmallPack('{}'), pictureSourcePaths: new Map()},
      directory,
    );
    expect(readdirSync(directory)).toEqual(['catalog.json']);
  });

  test('a failed build leaves the previous pack', async () => {
    const directory = createDirectory();
    await writePack(createSmallPack('previous'), directory);
    await expect(
      writePack(createSmallPack('next', '<svg'), directory),
    ).rejects.toThrow('dot.svg');
    expect(readFileSync(path.join(directory, 'catalog.json'), 'utf8')).toBe(
      'previous',
    );
  });

  test('a directory with other files is not replaced', async () => {
    const directory = createDirectory();
    writeFileSync(path.join(directory, 'notes.txt'), '');
    await expect(writePack(createSmallPack('{}'), directory)).rejects.toThrow(
      'neither empty nor a content pack',
    );
    expect(readdirSync(directory)).toEqual(['notes.txt']);
  });
});
