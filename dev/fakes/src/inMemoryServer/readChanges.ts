import {
  getPulledJob,
  getPulledUser,
  getScopeCutoffs,
  hasRole,
  isActionInScope,
  isJobInScope,
} from '@fieldvouch/domain';
import type { PullResponse, StoredJob, StoredUser } from '@fieldvouch/domain';
import type { InMemoryOrganisation } from './InMemoryOrganisation';

/** Returns all changes since `cursor`, which is `<change number>/<role and teams>`, as one page. */
export function readChanges(
  organisation: InMemoryOrganisation,
  user: StoredUser,
  cursor: string,
  now: Date,
): PullResponse {
  const { store, changeCounter, changeNumbersById } = organisation;
  const cutoffs = getScopeCutoffs(now);
  const scopeKey = [user.role, ...user.teamIds].join();
  const historyPosition = cursor === '' ? changeCounter : parseInt(cursor, 10);
  const position = cursor.endsWith(`/${scopeKey}`) ? historyPosition : 0;

  const isChangedAfter = (id: string, changeNumber: number): boolean =>
    (changeNumbersById.get(id) ?? 0) > changeNumber;

  function listChanged<Row extends { id: string }>(records: Map<string, Row>): Row[] {
    return [...records.values()].filter((record) => isChangedAfter(record.id, position));
  }

  function isInScope(job: StoredJob): boolean {
    const ownsOpenAction = [...store.remedial_actions.values()].some(
      (action) =>
        action.jobId === job.id && action.ownerUserId === user.id && action.status === 'open',
    );
    return job.deletionCause === null && isJobInScope(user, job, ownsOpenAction, cutoffs);
  }

  const jobs = listChanged(store.jobs).filter(isInScope);
  const actions = listChanged(store.remedial_actions).filter(
    (action) => isActionInScope(action, cutoffs) || isChangedAfter(action.id, historyPosition),
  );
  const parentIds = new Set([...jobs, ...actions].map((record) => record.id));

  function listJobRows<Row extends { jobId: string; actionId?: string | null }>(
    records: Map<string, Row>,
  ): Row[] {
    return [...records.values()].filter(
      (row) => parentIds.has(row.jobId) || parentIds.has(row.actionId ?? ''),
    );
  }

  return {
    rows: {
      teams: listChanged(store.teams),
      users: listChanged(store.users).map((record) => getPulledUser(record, user)),
      sites: listChanged(store.sites),
      risk_levels: listChanged(store.risk_levels),
      task_types: listChanged(store.task_types),
      step_templates: listChanged(store.step_templates),
      asset_templates: listChanged(store.asset_templates),
      assets: listChanged(store.assets),
      schedules: hasRole(user, 'supervisor') ? listChanged(store.schedules) : [],
      jobs: jobs.map(getPulledJob),
      step_answers: listJobRows(store.step_answers),
      asset_checks: listJobRows(store.asset_checks),
      photos: listJobRows(store.photos),
      signatures: listJobRows(store.signatures),
      certificates: listJobRows(organisation.certificatesByJobId),
      remedial_actions: actions,
      push_messages: [],
    },
    removedJobIds: [...store.jobs.keys()].filter(
      (id) => isChangedAfter(id, historyPosition) && !parentIds.has(id),
    ),
    cursor: `${changeCounter}/${scopeKey}`,
    hasMore: false,
    serverTime: now.toISOString(),
  };
}
