import {isValid} from 'date-fns/isValid';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';
import * as v from 'valibot';

/** A local date as `YYYY-MM-DD`. String order is chronological order. */
export const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(calendarDate => isValid(parseISO(calendarDate))),
);

export function formatCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getPreviousDate(calendarDate: string): string {
  return formatCalendarDate(subDays(parseISO(calendarDate), 1));
}
