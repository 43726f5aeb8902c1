import type { Schedule } from '@fieldvouch/domain';
import { format } from 'date-fns/format';
import { getDate } from 'date-fns/getDate';
import { parseISO } from 'date-fns/parseISO';
import { formatDate, formatTime } from '../dateFormats';

const SHORTEST_MONTH_DAY_COUNT = 28;

export type Recurrence = Pick<Schedule, 'start' | 'rule' | 'n' | 'until'>;

function describeDates({ start, rule, n }: Recurrence): string {
  const startDate = parseISO(start);
  switch (rule) {
    case 'none':
      return `Once, on ${formatDate(start)}`;
    case 'daily':
      return 'Every day';
    case 'every_n':
      return n === 1 ? 'Every day' : `Every ${n} days`;
    case 'weekly':
      return `Every ${format(startDate, 'EEEE')}`;
    case 'monthly':
      return getDate(startDate) > SHORTEST_MONTH_DAY_COUNT
        ? `Every month on the ${format(startDate, 'do')} (or its last day)`
        : `Every month on the ${format(startDate, 'do')}`;
  }
}

/** Returns "Every Monday at 08:00, from 22 Mar 2027 to 12 Apr 2027". */
export function describeRecurrence(recurrence: Recurrence): string {
  const { start, rule, until } = recurrence;
  const pattern = `${describeDates(recurrence)} at ${formatTime(start)}`;
  if (rule === 'none') return pattern;
  const end = until === null ? '' : ` to ${formatDate(until)}`;
  return `${pattern}, from ${formatDate(start)}${end}`;
}
