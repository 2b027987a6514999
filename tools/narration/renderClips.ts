import {splitDisplayedWords} from '../../src/domain/content/narration';
import {alignRecording} from './alignRecording';
import {assembleSpeech, type Speech} from './assembleSpeech';
import {decodeAudioFiles, encodeMp3} from './audio/ffmpeg';
import {SAMPLE_RATE} from './audio/samples';
import type {
  ClipLine,
  RecordingJob,
  RenderedClip,
  SynthesisJob,
} from './clipJob';
import {formatEnglishText, synthesizeEnglish} from './festival';
import {readVoice} from './hts/readVoice';
import {splitPhrases, type Phrase} from './phrases';
import {getProsody} from './prosody';
import {RomanianSynthesizer} from './RomanianSynthesizer';
import {createWordTimings} from './wordTimings';

// The worker processes of createWorkerPool call the exports of this module.

/** The Xing frame stays, since it lets a player skip the encoder's delay of 69 ms. */
const CLIP_FORMAT = {
  sampleRate: SAMPLE_RATE,
  encoderArguments: [
    '-b:a',
    '16k',
    '-cutoff',
    '7000',
    '-compression_level',
    '7',
  ],
};

let romanianSynthesizer: RomanianSynthesizer | undefined;

function encodeClips(lines: ClipLine[], speeches: Speech[]): RenderedClip[] {
  const files = encodeMp3(
    speeches.map(speech => speech.samples),
    CLIP_FORMAT,
  );
  return lines.map((line, index) => ({
    mp3: files[index],
    timings: createWordTimings(
      speeches[index].spans,
      splitDisplayedWords(line.text).length,
    ),
  }));
}

function isEnglish(phrase: Phrase): boolean {
  return phrase.kind === 'en';
}

export function synthesizeClips(
  jobs: SynthesisJob[],
  voiceDirectory: string,
): RenderedClip[] {
  const synthesizer = (romanianSynthesizer ??= new RomanianSynthesizer(
    readVoice(voiceDirectory),
  ));
  const phrasesByJob = jobs.map(job => splitPhrases(job.line.spokenSegments));
  const englishAudio = synthesizeEnglish(
    phrasesByJob.flat().filter(isEnglish).map(formatEnglishText),
  );
  const speeches = jobs.map(({line, respellings}, index) => {
    const phrases = phrasesByJob[index];
    const audioByPhrase = synthesizer.synthesize(
      phrases,
      respellings,
      getProsody(line),
    );
    for (const phrase of phrases.filter(isEnglish)) {
      audioByPhrase.set(phrase, englishAudio.get(formatEnglishText(phrase))!);
    }
    return assembleSpeech(phrases, audioByPhrase);
  });
  return encodeClips(
    jobs.map(job => job.line),
    speeches,
  );
}

export function convertRecordings(jobs: RecordingJob[]): RenderedClip[] {
  const recordings = decodeAudioFiles(jobs.map(job => job.recordingPath));
  const speeches = jobs.map(({line, recordingPath}, index) => {
    const speech = alignRecording(
      recordings[index],
      splitPhrases(line.spokenSegments),
    );
    if (!speech) {
      throw new Error(`The recording ${recordingPath} has no sound.`);
    }
    return speech;
  });
  return encodeClips(
    jobs.map(job => job.line),
    speeches,
  );
}
