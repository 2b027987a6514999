import * as v from 'valibot';
import {gradeSchema} from './grade';
import {hueSchema} from './hue';

export const MAXIMUM_PROFILE_COUNT = 8;

export const profileSchema = v.object({
  id: v.string(),
  name: v.string(),
  grade: gradeSchema,
  avatarColor: hueSchema,
  narratorOn: v.boolean(),
  allGrades: v.boolean(),
  allLessonsOpen: v.boolean(),
  religionHidden: v.boolean(),
  createdAt: v.string(),
});
export type Profile = v.InferOutput<typeof profileSchema>;
