import type {Services} from '../services/types';
import {createContentSource} from './createContentSource';
import {createScreenReaderSource} from './createScreenReaderSource';
import {createSoundServices} from './createSoundServices';
import {createSpeechEngine} from './createSpeechEngine';
import {createStorage} from './createStorage';

export function createDeviceServices(): Services {
  return {
    ...createSoundServices(),
    storage: createStorage(),
    contentSource: createContentSource(),
    speechEngine: createSpeechEngine(),
    screenReaderSource: createScreenReaderSource(),
    clock: {getCurrentTime: () => new Date()},
    randomSource: {getRandomNumber: Math.random},
  };
}
