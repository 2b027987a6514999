import path from 'node:path';
import {getSoundEffectPath, SOUND_EFFECTS} from '../../src/domain/soundEffect';
import {encodeMp3} from '../narration/audio/ffmpeg';
import {AUDIO_DIRECTORY} from '../narration/paths';
import {writeFileAtomically} from '../narration/writeFileAtomically';
import {EFFECT_SAMPLE_RATE, synthesizeEffect} from './synthesizeEffect';

const files = encodeMp3(SOUND_EFFECTS.map(synthesizeEffect), {
  sampleRate: EFFECT_SAMPLE_RATE,
  encoderArguments: ['-b:a', '64k'],
});
SOUND_EFFECTS.forEach((effect, index) =>
  writeFileAtomically(
    path.join(AUDIO_DIRECTORY, getSoundEffectPath(effect)),
    files[index],
  ),
);
console.log(`Wrote ${files.length} sound effects.`);
