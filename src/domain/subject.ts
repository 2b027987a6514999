import * as v from 'valibot';
import {GRADES, type Grade} from './grade';

/** In the order in which Home shows them. */
export const SUBJECT_IDS = [
  'romanian',
  'math',
  'english',
  'science',
  'history',
  'geography',
  'civics',
  'personalDevelopment',
  'visualArts',
  'music',
  'physicalEducation',
  'religion',
] as const;
export const subjectIdSchema = v.picklist(SUBJECT_IDS);
export type SubjectId = v.InferOutput<typeof subjectIdSchema>;

/** The subjects that the national plan limits to some grades. */
const RESTRICTED_GRADES: Partial<Record<SubjectId, readonly Grade[]>> = {
  science: [3, 4],
  history: [4],
  geography: [4],
  civics: [3, 4],
  personalDevelopment: [0, 1, 2],
};

export function getSubjectGrades(subjectId: SubjectId): readonly Grade[] {
  return RESTRICTED_GRADES[subjectId] ?? GRADES;
}
