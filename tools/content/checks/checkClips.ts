import type {CompiledContent} from '../compileContent';
import type {FileAssets} from '../compile/FileCompiler';
import type {Problem} from '../problem';

/** Reports each file that lacks clips: the shared sources, and the units of `grades`. */
export function findMissingClips(
  content: CompiledContent,
  grades: number[],
  clipIds: Set<string>,
): Problem[] {
  function checkFile(filePath: string, {lines}: FileAssets): Problem[] {
    const missingLines = [...lines.values()].filter(
      ({audioId}) => !clipIds.has(audioId),
    );
    if (missingLines.length === 0) {
      return [];
    }
    const message = `${missingLines.length} lines have no clip, such as "${missingLines[0].text}"; run npm run audio:build`;
    return [{filePath, line: 1, message}];
  }

  return [
    ...[content.subjects, content.common, ...content.assistants].flatMap(file =>
      checkFile(file.filePath, file),
    ),
    ...content.units
      .filter(unit => grades.includes(unit.file.grade))
      .flatMap(unit => checkFile(unit.file.filePath, unit)),
  ];
}
