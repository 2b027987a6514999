import {packPaths} from '../domain/content/pack';
import type {ContentSource} from '../services/types';
import {getBundledImageUri, readBundledText} from './bundledFiles';

export function createContentSource(): ContentSource {
  return {
    readPackFile: path => readBundledText(`pack/${path}`),
    getImageSource: imageId => ({
      uri: getBundledImageUri(`pack/${packPaths.getImagePath(imageId)}`),
    }),
  };
}
