import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {getClipPath} from '../domain/content/pack';
import {getSoundEffectPath, type SoundEffect} from '../domain/soundEffect';
import type {Clip, Services} from '../services/types';
import {getBundledSoundUri, hasBundledFile} from './bundledFiles';

/** Added to the duration of an effect before its completion callback counts as lost. */
const EFFECT_TIMEOUT_MARGIN_MS = 1000;

/** `getSystemVolume` is missing from the library's typings. Android passes an object on error. */
type VolumeReader = Sound & {
  getSystemVolume(callback: (volume: unknown) => void): void;
};

function loadSound(path: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    // A callback in the second position would be concatenated into the path.
    const sound: Sound = new Sound(getBundledSoundUri(path), '', error => {
      if (error) {
        reject(new Error(`Cannot load ${path}: ${JSON.stringify(error)}`));
      } else {
        resolve(sound);
      }
    });
  });
}

function createClip(sound: Sound): Clip {
  return {
    durationMs: sound.getDuration() * 1000,
    play(rate, onEnded) {
      sound.play(onEnded);
      // On Android, setSpeed starts playback, and a later play never calls back.
      if (rate !== 1) {
        sound.setSpeed(rate);
      }
    },
    release() {
      sound.release();
    },
  };
}

async function loadClip(audioId: string): Promise<Clip> {
  const path = `audio/${getClipPath(audioId)}`;
  if (!(await hasBundledFile(path))) {
    throw new Error(`The app bundle has no file ${path}`);
  }
  return createClip(await loadSound(path));
}

function loadEffect(effect: SoundEffect): Promise<Sound> {
  return loadSound(`audio/${getSoundEffectPath(effect)}`);
}

/** Players are not cached: after a phone call, iOS restarts the last unreleased one. */
async function playEffect(effect: SoundEffect): Promise<void> {
  const clip = createClip(await loadEffect(effect));
  const timer = setTimeout(
    clip.release,
    clip.durationMs + EFFECT_TIMEOUT_MARGIN_MS,
  );
  clip.play(1, () => {
    clearTimeout(timer);
    clip.release();
  });
}

/** The library reads the volume through an instance, and a released one serves. */
async function createVolumeReader(): Promise<VolumeReader> {
  const sound = await loadEffect('tap');
  return sound.release() as VolumeReader;
}

export function createSoundServices(): Pick<
  Services,
  'clipPlayer' | 'soundEffectPlayer' | 'volumeSource'
> {
  // Playback ignores the silent switch. On Android a category would request
  // audio focus, and a clip that regains focus loses its completion callback.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Playback', false);
  }
  let volumeReader: VolumeReader | undefined;

  async function getVolume(): Promise<number> {
    const reader = (volumeReader ??= await createVolumeReader());
    const volume = await new Promise(resolve =>
      reader.getSystemVolume(resolve),
    );
    if (typeof volume !== 'number') {
      throw new Error(`getSystemVolume returned ${JSON.stringify(volume)}`);
    }
    return volume;
  }

  return {
    clipPlayer: {loadClip},
    soundEffectPlayer: {
      playEffect(effect) {
        // A missing effect must not disturb a lesson.
        playEffect(effect).catch(() => {});
      },
    },
    volumeSource: {getVolume},
  };
}
