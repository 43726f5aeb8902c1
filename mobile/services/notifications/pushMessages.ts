import { isJobOverdue } from '@fieldvouch/domain';
import type { PushMessage } from '@fieldvouch/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { LocalNotification } from '@/adapters/types/notifications';
import type { SqliteDatabase } from '@/adapters/types/serviceAdapters';
import { findLocalValue, saveLocalValue } from '@/database/queries/localValues';
import { selectOpenWork } from '@/database/queries/openWork';
import type { OpenWork } from '@/database/queries/openWork';
import { matchAnyValue } from '@/database/records';
import { pushMessages } from '@/database/schema';
import type { ServiceContext } from '../context';
import { formatActionName, formatExcerpt, formatJobName, formatLines } from './notificationText';

const HISTORY_SKIPPED_KEY = 'pushMessageHistorySkipped';
/** More messages than this in one sync are shown as one notification. */
const MAX_SEPARATE_MESSAGE_COUNT = 3;

function createNotification({ id, kind, payload }: PushMessage): LocalNotification {
  const { jobId, jobCount = 1, returnReason = '', actionId, description = '', siteName } = payload;
  const identifier = `message-${id}`;
  const body = formatJobName(payload);
  const path = `/jobs/${jobId}` as const;
  switch (kind) {
    case 'job_assigned':
      return jobCount > 1
        ? { identifier, title: `${jobCount} new jobs`, body, path: '/' }
        : { identifier, title: 'New job', body, path };
    case 'job_returned':
      return {
        identifier,
        title: 'Job returned',
        body: `${body}\n${formatExcerpt(returnReason)}`,
        path,
      };
    case 'job_overdue':
      return { identifier, title: 'Job overdue', body, path };
    case 'action_assigned':
      return {
        identifier,
        title: 'New action',
        body: formatActionName(description, siteName),
        path: `/actions/${actionId}`,
      };
  }
}

function createSummary(messages: PushMessage[]): LocalNotification {
  return {
    identifier: `summary-${messages[0]?.id}`,
    title: `${messages.length} updates to your work`,
    body: formatLines(
      messages
        .map(createNotification)
        .map(({ title, body }) => `${title} · ${formatExcerpt(body)}`),
    ),
    path: messages.every(({ kind }) => kind === 'action_assigned') ? '/actions' : '/',
  };
}

/** A message can wait days for a sync, and its job or action may have been dealt with since. */
function isStillTrue({ kind, payload, createdAt }: PushMessage, work: OpenWork): boolean {
  const job = work.jobs.find(({ id }) => id === payload.jobId);
  switch (kind) {
    case 'job_assigned':
      // The message names only the earliest of several jobs, and the later ones may be open.
      return job !== undefined || (payload.jobCount ?? 1) > 1;
    case 'job_returned':
      return job?.status === 'returned';
    case 'job_overdue':
      return job !== undefined && isJobOverdue(job, new Date(createdAt));
    case 'action_assigned':
      return work.actions.some(({ id }) => id === payload.actionId);
  }
}

function markAsShown(database: SqliteDatabase, messages: PushMessage[]): void {
  const ids = messages.map(({ id }) => id);
  database
    .update(pushMessages)
    .set({ isShown: true })
    .where(matchAnyValue(pushMessages.id, ids))
    .run();
}

/**
 * Shows each pulled message once. Call it after a complete pull, when the jobs and actions that the
 * messages name have arrived too. The messages of a phone's first pull are history and are skipped.
 */
export async function showNewPushMessages({ database, adapters }: ServiceContext): Promise<void> {
  const newMessages = database
    .select()
    .from(pushMessages)
    .where(eq(pushMessages.isShown, false))
    .orderBy(pushMessages.createdAt)
    .all();
  if (!findLocalValue(database, HISTORY_SKIPPED_KEY, z.boolean())) {
    markAsShown(database, newMessages);
    saveLocalValue(database, { key: HISTORY_SKIPPED_KEY, value: true });
    return;
  }
  if (newMessages.length === 0) return;

  const { notifications } = adapters;
  const work = selectOpenWork(database);
  const isAllowed = (await notifications.getPermission()) === 'granted';
  const messages = isAllowed ? newMessages.filter((message) => isStillTrue(message, work)) : [];
  if (messages.length > MAX_SEPARATE_MESSAGE_COUNT) {
    await notifications.showNotification(createSummary(messages));
  } else {
    for (const message of messages) {
      await notifications.showNotification(createNotification(message));
      markAsShown(database, [message]);
    }
  }
  markAsShown(database, newMessages);
}
