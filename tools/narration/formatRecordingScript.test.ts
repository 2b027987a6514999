import {compileSpeech} from './compileSpeech';
import {formatRecordingScript} from './formatRecordingScript';

function formatRow(source) {
  const line = {
    ...compileSpeech(source),
    tone: 'neutral',
    grade: 1,
    assistantName: 'Țopi',
  };
  return formatRecordingScript([line])
    .split('\n')[1]
    .replace(line.audioId, 'ID');
}

test('lists the audio id, the assistant, the text and its spoken form', () => {
  expect(formatRow('Da, 3 este <en:three>.')).toBe(
    'ID,Țopi,"Da, 3 este three.","Da, trei este [three.]",neutral,1',
  );
});

test('keeps a spreadsheet from reading a text as a formula', () => {
  expect(formatRow('= 3')).toContain(",'= 3,");
});
