import { formatCount } from '@fieldvouch/domain';
import { parseISO } from 'date-fns/parseISO';
import type { NotificationPath, Reminder } from '@/adapters/types/notifications';
import type { OpenAction, OpenJob, OpenWork } from '@/database/queries/openWork';
import { formatRelativeDateTime } from '../dateFormats';
import { formatActionName, formatJobName, formatLines } from '../notifications/notificationText';

/** iOS retains at most 64 pending notification requests. */
const MAX_PENDING_REMINDER_COUNT = 60;
const JOB_NOTICE_MS = 24 * 60 * 60_000;
const ACTION_REMINDER_TIME = '08:00';
/** An inexact Android alarm is up to an hour late, and more in Doze. A later one was dropped. */
export const MAX_DELIVERY_DELAY_MS = 6 * 60 * 60_000;
const REFILL_TITLE = 'Open Fieldvouch to keep getting reminders';

interface ReminderEntry {
  title: string;
  body: string;
  path: NotificationPath;
}

function getIdentifier(time: number): string {
  return `reminder-${new Date(time).toISOString()}`;
}

/** Returns the work to remind of at each time, in milliseconds since the epoch. */
function groupWorkByTime({ jobs, actions }: OpenWork): Map<number, OpenWork> {
  const workByTime = new Map<number, OpenWork>();
  function getGroup(time: number): OpenWork {
    const group = workByTime.get(time) ?? { jobs: [], actions: [] };
    workByTime.set(time, group);
    return group;
  }

  for (const job of jobs) getGroup(Date.parse(job.due)).jobs.push(job);
  // A second pass lists the jobs that are due tomorrow after those that are due now.
  for (const job of jobs) getGroup(Date.parse(job.due) - JOB_NOTICE_MS).jobs.push(job);
  for (const action of actions) {
    getGroup(parseISO(`${action.due}T${ACTION_REMINDER_TIME}`).getTime()).actions.push(action);
  }
  return workByTime;
}

function createJobEntry(job: OpenJob, date: Date): ReminderEntry {
  const isDue = Date.parse(job.due) === date.getTime();
  return {
    title: isDue ? 'Due now' : `Due ${formatRelativeDateTime(job.due, date)}`,
    body: formatJobName(job),
    path: `/jobs/${job.id}`,
  };
}

function createActionEntry({ id, description, siteName }: OpenAction): ReminderEntry {
  return {
    title: 'Action due today',
    body: formatActionName(description, siteName),
    path: `/actions/${id}`,
  };
}

/** Returns "2 jobs and 1 action due". */
function formatWorkCount({ jobs, actions }: OpenWork): string {
  const counts = [
    jobs.length > 0 && formatCount(jobs.length, 'job'),
    actions.length > 0 && formatCount(actions.length, 'action'),
  ];
  return `${counts.filter(Boolean).join(' and ')} due`;
}

function createReminder(time: number, work: OpenWork, needsRefill: boolean): Reminder {
  const date = new Date(time);
  const entries = [
    ...work.jobs.map((job) => createJobEntry(job, date)),
    ...work.actions.map(createActionEntry),
  ];
  const summary: ReminderEntry = {
    title: formatWorkCount(work),
    body: formatLines(entries.map(({ title, body }) => `${title} · ${body}`)),
    path: work.jobs.length > 0 ? '/' : '/actions',
  };
  const [firstEntry] = entries;
  const content = firstEntry && entries.length === 1 ? firstEntry : summary;
  const subject = formatLines([...new Set(entries.map(({ body }) => body))]);
  const reminder = { identifier: getIdentifier(time), date, subject, ...content };
  return needsRefill ? { ...reminder, title: REFILL_TITLE, body: summary.body } : reminder;
}

/**
 * Returns the reminders that should be pending, soonest first, one for each moment. A past time is
 * skipped, unless `pendingIdentifiers` shows that the system has yet to deliver its reminder.
 */
export function calculateReminders(
  work: OpenWork,
  now: Date,
  pendingIdentifiers: ReadonlySet<string>,
): Reminder[] {
  const isAwaitingDelivery = (time: number): boolean =>
    now.getTime() - time < MAX_DELIVERY_DELAY_MS && pendingIdentifiers.has(getIdentifier(time));
  const groups = [...groupWorkByTime(work)]
    .filter(([time]) => time > now.getTime() || isAwaitingDelivery(time))
    .sort(([leftTime], [rightTime]) => leftTime - rightTime);

  const isTruncated = groups.length > MAX_PENDING_REMINDER_COUNT;
  return groups
    .slice(0, MAX_PENDING_REMINDER_COUNT)
    .map(([time, group], index) =>
      createReminder(time, group, isTruncated && index === MAX_PENDING_REMINDER_COUNT - 1),
    );
}
