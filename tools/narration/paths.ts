import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Where the builder writes, relative to its output directory. */
export const AUDIO_PATH = 'assets/audio';
export const MANIFEST_PATH = 'content/clips';

export const AUDIO_DIRECTORY = path.join(PROJECT_DIRECTORY, AUDIO_PATH);
export const LEXICON_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'content/pronunciation',
);
export const RECORDINGS_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'content/recordings',
);
