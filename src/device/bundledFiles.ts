import {
  exists,
  existsAssets,
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// Both native projects bundle the subdirectories of assets/ under their own
// names. Every `path` here is relative to assets/, such as "pack/catalog.json".

function isAndroid(): boolean {
  return Platform.OS === 'android';
}

function getIosPath(path: string): string {
  return `${MainBundlePath}/${path}`;
}

/** The iOS sound and image modules parse a URL without escaping it. */
function getIosUrl(path: string): string {
  const segments = getIosPath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

export function readBundledText(path: string): Promise<string> {
  return isAndroid()
    ? readFileAssets(path, 'utf8')
    : readFile(getIosPath(path), 'utf8');
}

export function hasBundledFile(path: string): Promise<boolean> {
  return isAndroid() ? existsAssets(path) : exists(getIosPath(path));
}

export function getBundledImageUri(path: string): string {
  return isAndroid() ? `asset:///${path}` : getIosUrl(path);
}

/** On Android, react-native-sound accepts exactly one slash after the scheme. */
export function getBundledSoundUri(path: string): string {
  return isAndroid() ? `asset:/${path}` : getIosUrl(path);
}
