import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const contentPaths = {
  lessonsDirectory: path.join(ROOT_DIRECTORY, 'content/lessons'),
  assistantsDirectory: path.join(ROOT_DIRECTORY, 'content/assistants'),
  picturesDirectory: path.join(ROOT_DIRECTORY, 'content/pictures'),
  spellingDirectory: path.join(ROOT_DIRECTORY, 'content/spelling'),
  subjectsFile: path.join(ROOT_DIRECTORY, 'content/subjects.yaml'),
  lessonIdsFile: path.join(ROOT_DIRECTORY, 'content/lesson-ids.txt'),
  packDirectory: path.join(ROOT_DIRECTORY, 'assets/pack'),
};
