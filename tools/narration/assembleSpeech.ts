import {getLevelingGain, normalizeLoudness} from './audio/loudness';
import {
  applyGain,
  concatenateSamples,
  convertMsToSamples,
  convertSamplesToMs,
} from './audio/samples';
import {trimSilence} from './audio/silence';
import {getPauseMs, type Phrase} from './phrases';

/** A line without a spoken word gets a silent clip, so that every line has one. */
const WORDLESS_CLIP_MS = 80;

export type Span = {startMs: number; endMs: number};
export type WordSpan = Span & {displayedIndex: number};

/** The audio of one phrase, with the span of each of its words. */
export type PhraseAudio = {samples: Float32Array; spans: Span[]};

/** The audio of a whole line, with the span of each spoken word. */
export type Speech = {samples: Float32Array; spans: WordSpan[]};

/** Returns the gain that levels each voice, so that English is as loud as Romanian. */
function getGainsByKind(
  audioByPhrase: Map<Phrase, PhraseAudio>,
): Map<Phrase['kind'], number> {
  const entries = [...audioByPhrase];
  const kinds = new Set(entries.map(([phrase]) => phrase.kind));
  return new Map(
    [...kinds].map(kind => {
      const parts = entries
        .filter(([phrase]) => phrase.kind === kind)
        .map(([, audio]) => audio.samples);
      return [kind, getLevelingGain(concatenateSamples(parts))];
    }),
  );
}

/**
 * Joins the audio of `phrases` with pauses. A blank has no audio: it is a
 * pause, except at either end of the line, where it takes no time.
 */
export function assembleSpeech(
  phrases: Phrase[],
  audioByPhrase: Map<Phrase, PhraseAudio>,
): Speech {
  if (audioByPhrase.size === 0) {
    return {
      samples: new Float32Array(convertMsToSamples(WORDLESS_CLIP_MS)),
      spans: [],
    };
  }
  const gainsByKind = getGainsByKind(audioByPhrase);
  const lastSpokenIndex = phrases.findLastIndex(phrase =>
    audioByPhrase.has(phrase),
  );
  const parts: Float32Array[] = [];
  const spans: WordSpan[] = [];
  let positionMs = 0;

  function appendSamples(samples: Float32Array): void {
    parts.push(samples);
    positionMs += convertSamplesToMs(samples.length);
  }

  function appendPhrase(phrase: Phrase, audio: PhraseAudio): void {
    const {samples, offset} = trimSilence(audio.samples);
    const phraseStartMs = positionMs;
    appendSamples(applyGain(samples, gainsByKind.get(phrase.kind) ?? 1));
    const shiftMs = phraseStartMs - convertSamplesToMs(offset);
    for (const [index, {displayedIndex}] of phrase.words.entries()) {
      const [startMs, endMs] = [
        audio.spans[index].startMs,
        audio.spans[index].endMs,
      ].map(timeMs =>
        Math.min(positionMs, Math.max(phraseStartMs, timeMs + shiftMs)),
      );
      spans.push({displayedIndex, startMs, endMs});
    }
  }

  phrases.forEach((phrase, index) => {
    const audio = audioByPhrase.get(phrase);
    if (audio) {
      appendPhrase(phrase, audio);
    }
    if (parts.length > 0 && index < lastSpokenIndex) {
      appendSamples(new Float32Array(convertMsToSamples(getPauseMs(phrase))));
    }
  });
  return {samples: normalizeLoudness(concatenateSamples(parts)), spans};
}
