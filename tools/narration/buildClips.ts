import type {
  ClipLine,
  ClipRenderer,
  RenderedClip,
  SynthesisJob,
} from './clipJob';
import type {ClipStore} from './ClipStore';
import type {BuildPlan} from './planBuild';
import type {Lexicon} from './pronunciation/lexicon';
import {respellWords, type PhonemeReader} from './pronunciation/respellWords';
import {splitBatches} from './splitBatches';

type BuildDependencies = {
  store: ClipStore;
  lexicon: Lexicon;
  readPhonemes: PhonemeReader;
  renderer: ClipRenderer;
  onClipsSaved: (clipCount: number) => void;
};

type PlannedJob = {line: ClipLine; fingerprint: string};

/** Builds every clip of `plan` that can be built, and returns a message for each failure. */
export async function buildClips(
  plan: BuildPlan,
  {store, lexicon, readPhonemes, renderer, onClipsSaved}: BuildDependencies,
): Promise<string[]> {
  const {respellings, errors} = respellWords(
    plan.syntheses.flatMap(({words}) => words),
    lexicon,
    readPhonemes,
  );
  const failures = [...errors.values()];
  const synthesisJobs = plan.syntheses
    .filter(({words}) => words.every(word => respellings.has(word)))
    .map(({line, words, fingerprint}): SynthesisJob & PlannedJob => ({
      line,
      fingerprint,
      respellings: new Map(words.map(word => [word, respellings.get(word)!])),
    }));

  /** Splits a batch that fails, so that one bad line does not hold back the others. */
  async function buildBatch<Job extends PlannedJob>(
    jobs: Job[],
    render: (jobs: Job[]) => Promise<RenderedClip[]>,
    recorded?: true,
  ): Promise<void> {
    let clips: RenderedClip[];
    try {
      clips = await render(jobs);
    } catch (error) {
      if (jobs.length === 1) {
        failures.push(
          `${jobs[0].line.audioId} "${jobs[0].line.text}": ${
            (error as Error).message
          }`,
        );
        return;
      }
      const middle = Math.floor(jobs.length / 2);
      await buildBatch(jobs.slice(0, middle), render, recorded);
      await buildBatch(jobs.slice(middle), render, recorded);
      return;
    }
    store.saveClips(
      jobs.map(({line, fingerprint}, index) => ({
        audioId: line.audioId,
        mp3: clips[index].mp3,
        entry: {fingerprint, recorded, timings: clips[index].timings},
      })),
    );
    onClipsSaved(jobs.length);
  }

  await Promise.all([
    ...splitBatches(plan.recordings).map(jobs =>
      buildBatch(jobs, renderer.convertRecordings, true),
    ),
    ...splitBatches(synthesisJobs).map(jobs =>
      buildBatch(jobs, renderer.synthesizeClips),
    ),
  ]);
  return failures;
}
