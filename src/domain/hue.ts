import * as v from 'valibot';

/** The theme's hues, which are also the avatar and subject colours. */
export const HUES = [
  'pink',
  'teal',
  'blue',
  'green',
  'yellow',
  'orange',
  'violet',
  'red',
] as const;
export const hueSchema = v.picklist(HUES);
export type Hue = v.InferOutput<typeof hueSchema>;
