import * as v from 'valibot';
import {gradeSchema} from './grade';
import {HUES, hueSchema} from './hue';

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

/** The fields that the profile editor sets. */
export type ProfileDraft = Pick<
  Profile,
  'name' | 'grade' | 'avatarColor' | 'narratorOn'
>;

/** The fields that the Parent Area switches. */
export type ProfileOptions = Pick<
  Profile,
  'allGrades' | 'allLessonsOpen' | 'religionHidden'
>;

export const DEFAULT_PROFILE_OPTIONS: ProfileOptions = {
  allGrades: false,
  allLessonsOpen: false,
  religionHidden: false,
};

/** Returns the editor's fields of `profile`, or a blank draft in a colour that no profile uses. */
export function createProfileDraft(
  profiles: readonly Profile[],
  profile?: Profile,
): ProfileDraft {
  if (profile !== undefined) {
    const {name, grade, avatarColor, narratorOn} = profile;
    return {name, grade, avatarColor, narratorOn};
  }
  const usedHues = profiles.map(({avatarColor}) => avatarColor);
  return {
    name: '',
    grade: 0,
    avatarColor: HUES.find(hue => !usedHues.includes(hue)) ?? HUES[0],
    narratorOn: true,
  };
}
