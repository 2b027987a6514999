import * as v from 'valibot';

/** Grade 0 is the preparatory grade. */
export const GRADES = [0, 1, 2, 3, 4] as const;
export const gradeSchema = v.picklist(GRADES);
export type Grade = v.InferOutput<typeof gradeSchema>;
