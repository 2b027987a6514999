import {Presets, SingleBar} from 'cli-progress';
import {compileContent, listContentLines} from '../content/compileContent';
import {runCommand} from '../content/runCommand';
import {buildClips} from './buildClips';
import {parseBuildOptions, type BuildOptions} from './buildOptions';
import {ClipStore} from './ClipStore';
import {createWorkerPool} from './createWorkerPool';
import {synthesizeEnglish} from './festival';
import {readVoice} from './hts/readVoice';
import {LEXICON_DIRECTORY, RECORDINGS_DIRECTORY} from './paths';
import {hasEnglish, planBuild, type BuildPlan} from './planBuild';
import {readEspeakPhonemes} from './pronunciation/espeak';
import {readLexicon, type Lexicon} from './pronunciation/lexicon';
import {listRecordings} from './recordings';
import {runProgram} from './runProgram';

function getVoiceDirectory({voiceDirectory}: BuildOptions): string {
  if (voiceDirectory === undefined) {
    throw new Error(
      'Synthesis needs --voice-directory. See docs/narration.md for the voice.',
    );
  }
  return voiceDirectory;
}

/** Fails before any work if a program or a voice that `plan` needs is missing. */
function checkRequirements(plan: BuildPlan, options: BuildOptions): void {
  runProgram('ffmpeg', ['-version']);
  if (plan.syntheses.length > 0) {
    readVoice(getVoiceDirectory(options));
  }
  if (plan.syntheses.some(({line}) => hasEnglish(line))) {
    synthesizeEnglish(['Hello.']);
  }
}

/** Returns a message for each failure. */
async function runPlan(
  plan: BuildPlan,
  store: ClipStore,
  lexicon: Lexicon,
  options: BuildOptions,
): Promise<string[]> {
  const clipCount = plan.recordings.length + plan.syntheses.length;
  if (clipCount === 0) {
    console.log('All clips are up to date.');
    return [];
  }
  checkRequirements(plan, options);
  const renderer = createWorkerPool(options.processCount, () =>
    getVoiceDirectory(options),
  );
  const progressBar = new SingleBar(
    {noTTYOutput: true, notTTYSchedule: 15000, etaBuffer: 100},
    Presets.legacy,
  );
  progressBar.start(clipCount, 0);
  try {
    return await buildClips(plan, {
      store,
      lexicon,
      readPhonemes: readEspeakPhonemes,
      renderer,
      onClipsSaved: savedCount => progressBar.increment(savedCount),
    });
  } finally {
    progressBar.stop();
    await renderer.close();
  }
}

runCommand(async () => {
  const options = parseBuildOptions(process.argv.slice(2));
  const lines = listContentLines(compileContent(options.lessonsDirectory));
  const lexicon = readLexicon(LEXICON_DIRECTORY);
  const recordingPaths = listRecordings(RECORDINGS_DIRECTORY);
  const store = new ClipStore(options.outputDirectory);

  const selectedLines = lines.filter(
    ({grade}) => grade === null || options.grades.includes(grade),
  );
  const plan = planBuild(selectedLines, lexicon, recordingPaths, store);
  const failures = await runPlan(plan, store, lexicon, options);

  const usedIds = new Set(lines.map(line => line.audioId));
  console.log(`Deleted ${store.deleteUnusedClips(usedIds)} unused clips.`);
  for (const [audioId, recordingPath] of recordingPaths) {
    if (!usedIds.has(audioId)) {
      console.log(`No line has the audio id of ${recordingPath}.`);
    }
  }
  if (failures.length > 0) {
    throw new Error(failures.join('\n'));
  }
});
