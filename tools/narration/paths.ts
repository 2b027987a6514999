import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const AUDIO_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/audio');
export const MANIFEST_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content/clips');
