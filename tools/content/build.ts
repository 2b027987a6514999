import path from 'node:path';
import {parseArgs} from 'node:util';
import {readWordTimings} from '../narration/readWordTimings';
import {compileContent} from './compileContent';
import {contentPaths} from './contentPaths';
import {createPack} from './createPack';
import {runCommand} from './runCommand';
import {writePack} from './writePack';

runCommand(async () => {
  const {values} = parseArgs({
    options: {
      'lessons-directory': {
        type: 'string',
        default: contentPaths.lessonsDirectory,
      },
      'output-directory': {type: 'string', default: contentPaths.packDirectory},
    },
  });
  const outputDirectory = values['output-directory'];
  const content = compileContent(values['lessons-directory']);
  await writePack(createPack(content, readWordTimings()), outputDirectory);
  const lessonCount = content.units.flatMap(unit => unit.lessons).length;
  console.log(
    `Wrote ${lessonCount} lessons to ${path.relative('.', outputDirectory)}.`,
  );
});
