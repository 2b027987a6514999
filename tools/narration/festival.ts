import fs from 'node:fs';
import path from 'node:path';
import type {PhraseAudio, Span} from './assembleSpeech';
import {SAMPLE_RATE} from './audio/samples';
import type {Phrase} from './phrases';
import {runProgram} from './runProgram';
import {withTemporaryDirectory} from './withTemporaryDirectory';

/** Slower than the voice's own pace, for beginners. */
const SPEECH_RATE = 0.88;

/** `speak` saves raw audio, and prints one line with the token, start and end of each phone. */
const SCRIPT_HEADER = `
(voice_cmu_us_slt_arctic_hts)
(set! hts_engine_params (append hts_engine_params '(("-r" ${SPEECH_RATE}))))
(define (speak text file)
  (let ((utterance (utt.synth (eval (list 'Utterance 'Text text)))))
    (utt.wave.resample utterance ${SAMPLE_RATE})
    (utt.save.wave utterance file 'raw)
    (mapcar
      (lambda (phone)
        (if (item.relation phone 'SylStructure)
          (format t "%s %f %f;"
            (item.feat phone "R:SylStructure.parent.parent.R:Token.parent.id")
            (item.feat phone "segment_start")
            (item.feat phone "end"))))
      (utt.relation.items utterance 'Segment))
    (format t "\\n")))
`;

/** Returns `phrase` in ASCII, since Festival spells out any other character. */
export function formatEnglishText(phrase: Phrase): string {
  const words = phrase.words.map(word =>
    word.text
      .normalize('NFD')
      .replaceAll('’', "'")
      .replace(/[^A-Za-z'-]/g, '')
      // The voice is American, and the lessons teach British English.
      .replace(/^z$/i, 'zed'),
  );
  return words.join(' ') + (/[,!?]/.exec(phrase.punctuation)?.[0] ?? '.');
}

/** Parses a line printed by `speak` into one span per token. */
export function parseTokenSpans(line: string): Span[] {
  const spansByToken = new Map<string, Span>();
  for (const phone of line.split(';').slice(0, -1)) {
    const [token, start, end] = phone.split(' ');
    spansByToken.set(token, {
      startMs: spansByToken.get(token)?.startMs ?? Number(start) * 1000,
      endMs: Number(end) * 1000,
    });
  }
  return [...spansByToken.values()];
}

function readRawAudio(filePath: string): Float32Array {
  return new Float32Array(
    new Int16Array(new Uint8Array(fs.readFileSync(filePath)).buffer),
  );
}

/** Synthesizes English `texts` in one Festival process, and returns their audio by text. */
export function synthesizeEnglish(texts: string[]): Map<string, PhraseAudio> {
  const uniqueTexts = [...new Set(texts)];
  if (uniqueTexts.length === 0) {
    return new Map();
  }
  return withTemporaryDirectory(directory => {
    const audioPaths = uniqueTexts.map((_, index) =>
      path.join(directory, String(index)),
    );
    const calls = uniqueTexts.map(
      (text, index) =>
        `(speak ${JSON.stringify(text)} ${JSON.stringify(audioPaths[index])})`,
    );
    const scriptPath = path.join(directory, 'script.scm');
    fs.writeFileSync(scriptPath, SCRIPT_HEADER + calls.join('\n'));
    const lines = runProgram('festival', ['--batch', scriptPath]).split('\n');
    return new Map(
      uniqueTexts.map((text, index) => {
        const spans = parseTokenSpans(lines[index]);
        if (spans.length !== text.split(' ').length) {
          throw new Error(`festival did not speak every word of "${text}".`);
        }
        return [text, {samples: readRawAudio(audioPaths[index]), spans}];
      }),
    );
  });
}
