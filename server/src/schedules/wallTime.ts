import { tzOffset } from '@date-fns/tz';
import { addHours, addMinutes, subHours, subMinutes } from 'date-fns';

/** What the clocks of a time zone show. */
interface WallTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm:ss.SSS` */
  time: string;
}

export function convertToWallTime(instant: string, timeZone: string): WallTime {
  const shiftedInstant = addMinutes(instant, tzOffset(timeZone, new Date(instant))).toISOString();
  return { date: shiftedInstant.slice(0, 10), time: shiftedInstant.slice(11, -1) };
}

/**
 * A time that a daylight saving change repeats resolves to its first instant, and one that it skips
 * moves forward by the length of the gap. `TZDate` is unsuitable: it resolves both differently
 * depending on the time zone of the process.
 */
export function convertToInstant({ date, time }: WallTime, timeZone: string): string {
  const wallTimeAsUtc = new Date(`${date}T${time}Z`);
  const applyOffsetAt = (reference: Date): string =>
    subMinutes(wallTimeAsUtc, tzOffset(timeZone, reference)).toISOString();
  const hasWallTime = (instant: string): boolean =>
    convertToWallTime(instant, timeZone).time === time;

  const withOldOffset = applyOffsetAt(subHours(wallTimeAsUtc, 24));
  const withNewOffset = applyOffsetAt(addHours(wallTimeAsUtc, 24));
  return hasWallTime(withNewOffset) && !hasWallTime(withOldOffset) ? withNewOffset : withOldOffset;
}
