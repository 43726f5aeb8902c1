import type { PulledRows } from '../api/pull';
import { hasRole } from '../rules/roles';
import type { Job } from '../schemas/jobRecords';
import type { User } from '../schemas/setupRecords';
import type { StoredJob, StoredUser } from './state';

export function getPulledJob(storedJob: StoredJob): Job {
  const { scheduleDate, formerAssigneeIds, deletionCause, ...job } = storedJob;
  return job;
}

/** Emails go to administrators only. */
export function getPulledUser(storedUser: StoredUser, reader: Pick<User, 'role'>): User {
  const { formerTeamIds, email, ...user } = storedUser;
  return { ...user, email: hasRole(reader, 'admin') ? email : null };
}

export function createEmptyPulledRows(): PulledRows {
  return {
    teams: [],
    users: [],
    sites: [],
    risk_levels: [],
    task_types: [],
    step_templates: [],
    asset_templates: [],
    assets: [],
    schedules: [],
    jobs: [],
    step_answers: [],
    asset_checks: [],
    photos: [],
    signatures: [],
    remedial_actions: [],
    certificates: [],
    push_messages: [],
  };
}
