import path from 'node:path';
import {readVoice} from './readVoice';

test('names a missing voice file', () => {
  expect(() => readVoice(__dirname)).toThrow(
    `Voice file ${path.join(__dirname, 'voice.data')} was not found.`,
  );
});
