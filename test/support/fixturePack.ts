import path from 'node:path';
import {packPaths} from '../../src/domain/content/pack';
import {readPackFile, readPackLesson, readPackText} from './packFiles';

export const FIXTURE_PACK_DIRECTORY = path.join(__dirname, '../fixtures/pack');

export function readFixtureText(filePath) {
  return readPackText(FIXTURE_PACK_DIRECTORY, filePath);
}

export function getFixtureAssistant(grade) {
  return readPackFile(
    FIXTURE_PACK_DIRECTORY,
    packPaths.getAssistantPath(grade),
  );
}

export function getFixtureCommonLines() {
  return readPackFile(FIXTURE_PACK_DIRECTORY, packPaths.commonLines);
}

export function getFixtureLesson(lessonId) {
  return readPackLesson(FIXTURE_PACK_DIRECTORY, lessonId);
}
