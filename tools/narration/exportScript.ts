import {parseArgs} from 'node:util';
import {compileContent, listContentLines} from '../content/compileContent';
import {runCommand} from '../content/runCommand';
import {formatRecordingScript} from './formatRecordingScript';
import {writeFileAtomically} from './writeFileAtomically';

runCommand(() => {
  const {values} = parseArgs({
    options: {output: {type: 'string', default: 'build/recording-script.csv'}},
  });
  const content = compileContent();
  // A lesson line is spoken by the assistant of its grade.
  const lines = listContentLines(content).map(line => ({
    ...line,
    assistantName:
      line.assistantName ??
      content.assistants.find(
        assistant => assistant.content.grade === line.grade,
      )?.content.displayName ??
      null,
  }));
  writeFileAtomically(values.output, formatRecordingScript(lines));
  console.log(`Wrote ${lines.length} lines to ${values.output}.`);
});
