import type {Grade} from '../domain/grade';
import type {Hue} from '../domain/hue';

/** The hue that goes with each grade's assistant. */
export const gradeHues: Record<Grade, Hue> = {
  0: 'red',
  1: 'teal',
  2: 'orange',
  3: 'violet',
  4: 'green',
};
