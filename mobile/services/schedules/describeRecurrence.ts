import type { Schedule } from '@fieldvouch/domain';
import { format, getDate, parseISO } from 'date-fns';
import { formatDate, formatTime } from '../dateFormats';

const SHORTEST_MONTH_DAY_COUNT = 28;

type Recurrence = Pick<Schedule, 'start' | 'rule' | 'n' | 'until'>;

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

/** Returns "Every Monday at 08:00, until 12 Apr 2027". */
export function describeRecurrence(recurrence: Recurrence): string {
  const { start, rule, until } = recurrence;
  const description = `${describeDates(recurrence)} at ${formatTime(start)}`;
  return rule === 'none' || until === null
    ? description
    : `${description}, until ${formatDate(until)}`;
}
