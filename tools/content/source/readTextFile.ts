import {readFileSync} from 'node:fs';

/** Reads UTF-8 text in NFC, without a BOM and with LF line endings. */
export function readTextFile(filePath: string): string {
  return new TextDecoder()
    .decode(readFileSync(filePath))
    .replaceAll('\r\n', '\n')
    .normalize('NFC');
}
