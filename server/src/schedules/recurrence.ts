import { TZDate } from '@date-fns/tz';
import { getLocalDate } from '@fieldvouch/domain';
import type { Calendar, Occurrence, Schedule } from '@fieldvouch/domain';
import { addDays, addMonths, differenceInCalendarDays, differenceInCalendarMonths } from 'date-fns';

const GENERATION_HORIZON_DAYS = 60;

type Recurrence = Pick<Schedule, 'start' | 'rule' | 'n' | 'until'>;

function getIntervalDays({ rule, n }: Recurrence): number {
  if (rule === 'weekly') return 7;
  return rule === 'every_n' && n !== null ? n : 1;
}

/** Counts from `start` rather than the previous occurrence: 31 Jan, 28 Feb, 31 Mar. */
function getOccurrence(recurrence: Recurrence, start: TZDate, occurrenceIndex: number): Occurrence {
  const due =
    recurrence.rule === 'monthly'
      ? addMonths(start, occurrenceIndex)
      : addDays(start, occurrenceIndex * getIntervalDays(recurrence));
  return { date: getLocalDate(due), due: new Date(due.getTime()).toISOString() };
}

/** Returns the index of an occurrence that is not after the first one on or after `today`. */
function getFirstCandidateIndex(recurrence: Recurrence, start: TZDate, today: TZDate): number {
  const elapsedIntervalCount =
    recurrence.rule === 'monthly'
      ? differenceInCalendarMonths(today, start)
      : Math.floor(differenceInCalendarDays(today, start) / getIntervalDays(recurrence));
  return Math.max(0, elapsedIntervalCount);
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
  const start = new TZDate(recurrence.start, timeZone);
  if (recurrence.rule === 'none') return [{ date: getLocalDate(start), due: recurrence.start }];

  const today = new TZDate(now, timeZone);
  const firstDate = getLocalDate(today);
  const horizonDate = getLocalDate(addDays(today, GENERATION_HORIZON_DAYS));
  const lastDate =
    recurrence.until !== null && recurrence.until < horizonDate ? recurrence.until : horizonDate;

  const occurrences: Occurrence[] = [];
  for (let index = getFirstCandidateIndex(recurrence, start, today); ; index += 1) {
    const occurrence = getOccurrence(recurrence, start, index);
    if (occurrence.date > lastDate) return occurrences;
    if (occurrence.date >= firstDate) occurrences.push(occurrence);
  }
}

export function createCalendar(timeZone: string): Calendar {
  return {
    getDate: (instant) => getLocalDate(new TZDate(instant, timeZone)),
    listOccurrences: (schedule, now) => listOccurrences(schedule, now, timeZone),
  };
}
