import { formatCount } from '@fieldvouch/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

// Each `value` is an ISO 8601 instant or a `YYYY-MM-DD` date. Output is in the phone's time zone.

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Returns "14:00". */
export function formatTime(value: string): string {
  return format(parseISO(value), 'HH:mm');
}

/** Returns "12 Dec 2026". */
export function formatDate(value: string): string {
  return format(parseISO(value), 'd MMM yyyy');
}

/** Returns "12 Dec", with the year when `value` is a year or more from `now`. */
export function formatShortDate(value: string, now: Date): string {
  const date = parseISO(value);
  return differenceInYears(now, date) === 0 ? format(date, 'd MMM') : formatDate(value);
}

/** Returns "12 Dec 2026, 14:00". */
export function formatDateTime(value: string): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** Returns "today", "tomorrow", "yesterday" or "Tue 12 Jan", with the year when it differs. */
export function formatRelativeDate(value: string, now: Date): string {
  const date = parseISO(value);
  return (
    RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ??
    format(date, isSameYear(date, now) ? 'EEE d MMM' : 'EEE d MMM yyyy')
  );
}

/** Returns "today, 14:00". */
export function formatRelativeDateTime(value: string, now: Date): string {
  return `${formatRelativeDate(value, now)}, ${formatTime(value)}`;
}

/** Returns "2 days overdue", or null when `due` is today or later. */
export function formatDaysOverdue(due: string, now: Date): string | null {
  const dayCount = differenceInCalendarDays(now, parseISO(due));
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} overdue` : null;
}
