import {readFileSync} from 'node:fs';

/** Reads UTF-8 text in NFC, without a BOM, CRLF or pasted no-break spaces. */
export function readTextFile(filePath: string): string {
  return new TextDecoder()
    .decode(readFileSync(filePath))
    .replaceAll('\r\n', '\n')
    .replaceAll('\u00A0', ' ')
    .normalize('NFC');
}

/** Reads whitespace-separated words; `#` starts a comment. */
export function readWordList(filePath: string): string[] {
  return readTextFile(filePath).replace(/#.*/g, '').match(/\S+/g) ?? [];
}
