import type {PhraseAudio, Span} from './assembleSpeech';
import {generateParameters, type TimedLabel} from './hts/generateParameters';
import {createLabels, type TranscribedWord} from './hts/labels';
import type {Voice} from './hts/readVoice';
import {Vocoder} from './hts/vocoder';
import {groupSentences, type Phrase} from './phrases';
import {brightenPitch, getStateFrameCounts, type Prosody} from './prosody';
import {transcribePhrase} from './transcribePhrase';

/** Frames per state of the pauses around a phrase: just enough for the onset and the decay. */
const LEADING_PAUSE_FRAMES = [0, 0, 0, 2, 3];
const TRAILING_PAUSE_FRAMES = [5, 3, 2, 0, 0];

export class RomanianSynthesizer {
  private readonly vocoder: Vocoder;

  constructor(private readonly voice: Voice) {
    this.vocoder = new Vocoder(voice);
  }

  /** Returns the audio of the Romanian ones among the `phrases` of a line. */
  synthesize(
    phrases: Phrase[],
    respellings: Map<string, string>,
    prosody: Prosody,
  ): Map<Phrase, PhraseAudio> {
    const audioByPhrase = new Map<Phrase, PhraseAudio>();
    for (const sentence of groupSentences(phrases)) {
      const words = sentence.map(phrase =>
        transcribePhrase(phrase, respellings),
      );
      const isQuestion = sentence.some(phrase =>
        phrase.punctuation.includes('?'),
      );
      const labels = createLabels(words, isQuestion);
      sentence.forEach((phrase, index) => {
        if (phrase.kind === 'ro') {
          audioByPhrase.set(
            phrase,
            this.synthesizePhrase(words[index], labels[index], prosody),
          );
        }
      });
    }
    return audioByPhrase;
  }

  private synthesizePhrase(
    words: TranscribedWord[],
    labels: string[],
    prosody: Prosody,
  ): PhraseAudio {
    const {model} = this.voice;
    const timedLabels: TimedLabel[] = [];
    let positionMs = 0;

    function appendNextLabel(stateFrameCounts: number[]): void {
      timedLabels.push({label: labels[timedLabels.length], stateFrameCounts});
      positionMs +=
        stateFrameCounts.reduce((sum, count) => sum + count) *
        model.frameSeconds *
        1000;
    }

    appendNextLabel(LEADING_PAUSE_FRAMES);
    const spans = words.map((word): Span => {
      const startMs = positionMs;
      for (const phone of word.phones) {
        const durations = model.findStateDurations(labels[timedLabels.length]);
        appendNextLabel(
          getStateFrameCounts(durations, phone, word.text, prosody.paceScale),
        );
      }
      return {startMs, endMs: positionMs};
    });
    appendNextLabel(TRAILING_PAUSE_FRAMES);

    const parameters = generateParameters(model, timedLabels);
    if (prosody.isBright) {
      parameters.logPitch = brightenPitch(parameters.logPitch);
    }
    return {samples: this.vocoder.synthesize(parameters), spans};
  }
}
