import {readFileSync} from 'node:fs';

/** Reads UTF-8 text in NFC, without a BOM and with LF line endings. */
export function readTextFile(filePath: string): string {
  return new TextDecoder()
    .decode(readFileSync(filePath))
    .replaceAll('\r\n', '\n')
    .normalize('NFC');
}

/** Reads whitespace-separated words; `#` starts a comment. */
export function readWordList(filePath: string): string[] {
  return readTextFile(filePath).replace(/#.*/g, '').match(/\S+/g) ?? [];
}
