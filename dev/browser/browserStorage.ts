import type {KeyValueStorage} from '../../src/services/types';
import {throwIfFailing} from './previewSettings';

/** Keeps the app's keys in `localStorage`, under their own names. */
export const browserStorage: KeyValueStorage = {
  async getItem(key) {
    throwIfFailing('failsReads');
    return localStorage.getItem(key);
  },
  async multiSet(entries) {
    throwIfFailing('failsWrites');
    entries.forEach(([key, value]) => localStorage.setItem(key, value));
  },
  async multiRemove(keys) {
    throwIfFailing('failsWrites');
    keys.forEach(key => localStorage.removeItem(key));
  },
};
