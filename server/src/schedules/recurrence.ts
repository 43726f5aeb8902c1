import { getLocalDate } from '@fieldvouch/domain';
import type { Calendar, Occurrence, Schedule } from '@fieldvouch/domain';
import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  parseISO,
} from 'date-fns';
import { convertToInstant, convertToWallTime } from './wallTime';

// Arithmetic here is on calendar dates only, so the time zone of the process has no effect.

const GENERATION_HORIZON_DAYS = 60;

type Recurrence = Pick<Schedule, 'start' | 'rule' | 'n' | 'until'>;

function getIntervalDays({ rule, n }: Recurrence): number {
  if (rule === 'weekly') return 7;
  return rule === 'every_n' && n !== null ? n : 1;
}

/** Counts from `startDate` rather than the previous occurrence: 31 Jan, 28 Feb, 31 Mar. */
function getOccurrenceDate(recurrence: Recurrence, startDate: string, index: number): string {
  return getLocalDate(
    recurrence.rule === 'monthly'
      ? addMonths(parseISO(startDate), index)
      : addDays(parseISO(startDate), index * getIntervalDays(recurrence)),
  );
}

/** Returns the index of an occurrence that is not after the first one on or after `today`. */
function getFirstCandidateIndex(recurrence: Recurrence, startDate: string, today: string): number {
  const elapsedIntervalCount =
    recurrence.rule === 'monthly'
      ? differenceInCalendarMonths(parseISO(today), parseISO(startDate))
      : differenceInCalendarDays(parseISO(today), parseISO(startDate)) /
        getIntervalDays(recurrence);
  return Math.max(0, Math.floor(elapsedIntervalCount));
}

/**
 * Returns the single occurrence of a one-off schedule, or those of a repeating one from today to
 * the horizon and `until`, both inclusive. The time of day stays fixed in `timeZone`.
 */
export function listOccurrences(
  recurrence: Recurrence,
  now: string,
  timeZone: string,
): Occurrence[] {
  const { start, rule, until } = recurrence;
  const { date: startDate, time } = convertToWallTime(start, timeZone);
  if (rule === 'none') return [{ date: startDate, due: start }];

  const today = convertToWallTime(now, timeZone).date;
  const horizonDate = getLocalDate(addDays(parseISO(today), GENERATION_HORIZON_DAYS));
  const lastDate = until !== null && until < horizonDate ? until : horizonDate;

  const occurrences: Occurrence[] = [];
  for (let index = getFirstCandidateIndex(recurrence, startDate, today); ; index += 1) {
    const date = getOccurrenceDate(recurrence, startDate, index);
    if (date > lastDate) return occurrences;
    const due = index === 0 ? start : convertToInstant({ date, time }, timeZone);
    if (date >= today) occurrences.push({ date, due });
  }
}

export function createCalendar(timeZone: string): Calendar {
  return {
    getDate: (instant) => convertToWallTime(instant, timeZone).date,
    listOccurrences: (schedule, now) => listOccurrences(schedule, now, timeZone),
  };
}
