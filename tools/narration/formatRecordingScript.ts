import {stringify} from 'csv-stringify/sync';
import type {ContentLine} from '../content/compileContent';

/** Returns the lines as CSV, with a byte order mark so that spreadsheets read the diacritics. */
export function formatRecordingScript(lines: ContentLine[]): string {
  return stringify(
    lines.map(line => [
      line.audioId,
      line.assistantName,
      line.text,
      line.spokenSegments
        .map(({language, text}) => (language === 'en' ? `[${text}]` : text))
        .join(' '),
      line.tone,
      line.grade,
    ]),
    {
      bom: true,
      escape_formulas: true,
      header: true,
      columns: [
        'audio_id',
        'assistant',
        'text',
        'spoken_text',
        'tone',
        'grade',
      ],
    },
  );
}
