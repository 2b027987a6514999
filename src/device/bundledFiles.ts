import {
  exists,
  existsAssets,
  MainBundlePath,
  readFile,
  readFileAssets,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

/** A Hermes global that React Native's typings omit. */
declare function atob(base64: string): string;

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

/**
 * Hermes implements these three functions natively. The 'utf8' option of
 * react-native-fs loops over the bytes in JavaScript, which is far slower
 * without a JIT compiler.
 */
function decodeBase64Utf8(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export async function readBundledText(path: string): Promise<string> {
  const base64 = await (isAndroid()
    ? readFileAssets(path, 'base64')
    : readFile(getIosPath(path), 'base64'));
  return decodeBase64Utf8(base64);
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
