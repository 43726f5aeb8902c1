import { TZDate } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

const DATE_PATTERN = 'd MMM yyyy';

/** Returns "12 Dec 2026" for a `YYYY-MM-DD` date. */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), DATE_PATTERN);
}

/** Returns "12 Dec 2026". */
export function formatDate(instant: string, timeZone: string): string {
  return format(new TZDate(instant, timeZone), DATE_PATTERN);
}

/** Returns "12 Dec 2026, 14:00". */
export function formatDateTime(instant: string, timeZone: string): string {
  return format(new TZDate(instant, timeZone), `${DATE_PATTERN}, HH:mm`);
}
