import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {buildClips} from './buildClips';
import {ClipStore} from './ClipStore';
import {compileSpeech} from './compileSpeech';
import {listFiles} from './listFiles';
import {planBuild} from './planBuild';
import {listRecordings} from './recordings';

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'clips-'));
});
afterEach(() => fs.rmSync(directory, {recursive: true}));

function createLine(source) {
  return {...compileSpeech(source), tone: 'neutral', grade: 0};
}

const apple = createLine('Un măr.');
const pear = createLine('O pară.');

async function runBuild(
  lines,
  {lexicon = new Map(), phonemes = "p 'a r @", failingLine = null} = {},
) {
  const synthesized = [];
  const converted = [];
  const renderer = {
    async synthesizeClips(jobs) {
      if (jobs.some(job => job.line === failingLine)) {
        throw new Error('The synthesizer stopped.');
      }
      synthesized.push(...jobs.map(job => job.line));
      return jobs.map(job => ({
        mp3: Buffer.from([...job.respellings.values()].join(' ')),
        timings: [[0, 100]],
      }));
    },
    async convertRecordings(jobs) {
      converted.push(...jobs.map(job => job.line));
      return jobs.map(job => ({
        mp3: fs.readFileSync(job.recordingPath),
        timings: [[0, 200]],
      }));
    },
  };
  const store = new ClipStore(directory);
  const plan = planBuild(
    lines,
    lexicon,
    listRecordings(path.join(directory, 'recordings')),
    store,
  );
  const failures = await buildClips(plan, {
    store,
    lexicon,
    renderer,
    readPhonemes: words => words.map(() => phonemes),
    onClipsSaved: () => {},
  });
  return {synthesized, converted, failures};
}

function getClipFile(line) {
  return new ClipStore(directory).getFilePath(line.audioId);
}

function readClip(line) {
  return fs.readFileSync(getClipFile(line), 'utf8');
}

function writeFile(relativePath, content) {
  const filePath = path.join(directory, relativePath);
  fs.mkdirSync(path.dirname(filePath), {recursive: true});
  fs.writeFileSync(filePath, content);
  return filePath;
}

describe('synthesis', () => {
  test('saves the clip of a line with its word timings', async () => {
    await runBuild([pear]);
    expect(readClip(pear)).toBe("'o 'pa-ră");
    expect(new ClipStore(directory).getEntry(pear.audioId).timings).toEqual([
      [0, 100],
    ]);
  });

  test('does nothing when every clip is up to date', async () => {
    await runBuild([apple, pear]);
    expect((await runBuild([apple, pear])).synthesized).toEqual([]);
  });

  test('builds only a new line', async () => {
    await runBuild([apple]);
    expect((await runBuild([apple, pear])).synthesized).toEqual([pear]);
  });

  test('rebuilds only the lines that a lexicon entry affects', async () => {
    await runBuild([apple, pear]);
    const {synthesized} = await runBuild([apple, pear], {
      lexicon: new Map([['pară', "pa-'ră"]]),
    });
    expect(synthesized).toEqual([pear]);
  });

  test('rebuilds an inflected form when the entry of its stem changes', async () => {
    const line = createLine('Numerele.');
    await runBuild([line]);
    await runBuild([line], {lexicon: new Map([['numere', "'nu-me-re"]])});
    expect(readClip(line)).toBe("'nu-me-re-le");
  });

  test('rebuilds a clip whose file is missing', async () => {
    await runBuild([apple, pear]);
    fs.rmSync(getClipFile(apple));
    expect((await runBuild([apple, pear])).synthesized).toEqual([apple]);
  });

  test('rebuilds a clip that an interrupted build did not add to the manifest', async () => {
    writeFile(path.relative(directory, getClipFile(apple)), 'unlisted');
    expect((await runBuild([apple])).synthesized).toEqual([apple]);
  });
});

describe('a failure', () => {
  test('is reported with the text of its line', async () => {
    const {failures} = await runBuild([apple, pear], {failingLine: pear});
    expect(failures).toEqual([
      `${pear.audioId} "O pară.": The synthesizer stopped.`,
    ]);
  });

  test('leaves complete files of the other lines and nothing else', async () => {
    await runBuild([apple, pear], {failingLine: pear});
    const shard = apple.audioId.slice(0, 2);
    expect(listFiles(directory)).toEqual([
      `assets/audio/${shard}/${apple.audioId}.mp3`,
      `content/clips/${shard}.json`,
    ]);
  });

  test('is all that the next build repeats', async () => {
    await runBuild([apple, pear], {failingLine: pear});
    expect((await runBuild([apple, pear])).synthesized).toEqual([pear]);
  });

  test('names a word with an unknown phoneme, after building the other lines', async () => {
    const {failures, synthesized} = await runBuild([apple, pear], {
      phonemes: "T 'a",
    });
    expect(failures).toEqual([
      expect.stringMatching(/"pară".*unknown phoneme "T"/),
    ]);
    expect(synthesized).toEqual([apple]);
  });
});

describe('deletion', () => {
  test('removes the file and the entry of an unused clip', async () => {
    await runBuild([apple, pear]);
    new ClipStore(directory).deleteUnusedClips(new Set([apple.audioId]));
    expect(listFiles(directory)).toHaveLength(2);
    expect(
      new ClipStore(directory).listEntries().map(([audioId]) => audioId),
    ).toEqual([apple.audioId]);
  });

  test('removes the temporary file of a killed build', () => {
    writeFile(path.relative(directory, `${getClipFile(apple)}.123`), 'partial');
    new ClipStore(directory).deleteUnusedClips(new Set([apple.audioId]));
    expect(listFiles(directory)).toEqual([]);
  });

  test('keeps the sound effects', () => {
    writeFile('assets/audio/effects/tap.mp3', 'effect');
    new ClipStore(directory).deleteUnusedClips(new Set());
    expect(listFiles(directory)).toEqual(['assets/audio/effects/tap.mp3']);
  });
});

describe('a recording', () => {
  test('replaces the synthesized clip', async () => {
    await runBuild([pear]);
    writeFile(`recordings/${pear.audioId}.wav`, 'take 1');
    await runBuild([pear]);
    expect(readClip(pear)).toBe('take 1');
  });

  test('is converted only once', async () => {
    writeFile(`recordings/${pear.audioId}.wav`, 'take 1');
    await runBuild([pear]);
    expect((await runBuild([pear])).converted).toEqual([]);
  });

  test('is replaced by a new take', async () => {
    writeFile(`recordings/${pear.audioId}.wav`, 'take 1');
    await runBuild([pear]);
    writeFile(`recordings/${pear.audioId}.wav`, 'take 2');
    await runBuild([pear]);
    expect(readClip(pear)).toBe('take 2');
  });

  test('is not overwritten by synthesis when its source file is absent', async () => {
    const recordingPath = writeFile(`recordings/${pear.audioId}.wav`, 'take 1');
    await runBuild([pear]);
    fs.rmSync(recordingPath);
    await runBuild([pear], {lexicon: new Map([['pară', "pa-'ră"]])});
    expect(readClip(pear)).toBe('take 1');
  });

  test('is rejected when its line has two files', async () => {
    writeFile(`recordings/${pear.audioId}.wav`, 'take 1');
    writeFile(`recordings/${pear.audioId}.flac`, 'take 2');
    await expect(runBuild([pear])).rejects.toThrow('record the same line');
  });
});
