import * as v from 'valibot';
import {
  packPaths,
  unitFileSchema,
  type Unit,
  type UnitFile,
} from '../../src/domain/content/pack';
import {GRADES} from '../../src/domain/grade';
import {createContentRepository} from '../../src/services/contentRepository';
import type {Services} from '../../src/services/types';
import {createBrowserServices} from '../browser/createBrowserServices';
import {createMemoryStorage} from '../fakes/createMemoryStorage';
import {createStorageEntries} from '../fakes/createStorageEntries';

/** Storage is in memory, so reviewing changes none of the preview's profiles. */
export const services: Services = {
  ...createBrowserServices(),
  storage: createMemoryStorage(
    createStorageEntries([{name: 'Recenzent', allGrades: true}]),
  ),
};

export const repository = createContentRepository(services.contentSource);

export async function loadUnits(): Promise<Unit[]> {
  const grades = await Promise.all(
    GRADES.map(grade => repository.getGradeResource(grade).load()),
  );
  return grades.flatMap(grade => grade.units);
}

export async function loadUnitFile(unitId: string): Promise<UnitFile> {
  const text = await services.contentSource.readPackFile(
    packPaths.getUnitPath(unitId),
  );
  return v.parse(unitFileSchema, JSON.parse(text));
}
