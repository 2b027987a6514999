import * as v from 'valibot';

export const NARRATOR_RATES = [0.8, 1, 1.2] as const;
export type NarratorRate = (typeof NARRATOR_RATES)[number];

export const settingsSchema = v.object({
  narratorRate: v.picklist(NARRATOR_RATES),
  sfxOn: v.boolean(),
  lastProfileId: v.nullable(v.string()),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  narratorRate: 1,
  sfxOn: true,
  lastProfileId: null,
};
