import type { AuditAction } from '../api/audit';
import type {
  AssetCheck,
  Job,
  Photo,
  RemedialAction,
  Signature,
  StepAnswer,
} from '../schemas/jobRecords';
import type {
  Asset,
  AssetTemplate,
  RiskLevel,
  Schedule,
  Site,
  StepTemplate,
  TaskType,
  Team,
  User,
} from '../schemas/setupRecords';

/** A user with the fields that never leave the server. */
export interface StoredUser extends User {
  formerTeamIds: string[];
}

/** A job with the fields that never leave the server. */
export interface StoredJob extends Job {
  /** The occurrence date that the job was generated for, in the organisation's time zone. */
  scheduleDate: string | null;
  /** Ids of the users and teams that the job was assigned to earlier. */
  formerAssigneeIds: string[];
  /** Null unless the job is soft-deleted. */
  deletionCause: 'supervisor' | 'schedule' | null;
}

export interface StoredRecords {
  teams: Team;
  users: StoredUser;
  sites: Site;
  risk_levels: RiskLevel;
  task_types: TaskType;
  step_templates: StepTemplate;
  asset_templates: AssetTemplate;
  assets: Asset;
  schedules: Schedule;
  jobs: StoredJob;
  step_answers: StepAnswer;
  asset_checks: AssetCheck;
  photos: Photo;
  signatures: Signature;
  remedial_actions: RemedialAction;
}
export type StoredTable = keyof StoredRecords;

/** Records of one organisation, by table and id. */
export type RecordStore = { [Table in StoredTable]: Map<string, StoredRecords[Table]> };

export function createRecordStore(): RecordStore {
  return {
    teams: new Map(),
    users: new Map(),
    sites: new Map(),
    risk_levels: new Map(),
    task_types: new Map(),
    step_templates: new Map(),
    asset_templates: new Map(),
    assets: new Map(),
    schedules: new Map(),
    jobs: new Map(),
    step_answers: new Map(),
    asset_checks: new Map(),
    photos: new Map(),
    signatures: new Map(),
    remedial_actions: new Map(),
  };
}

/** `previous` is null on an insert, and `record` is null on a delete. */
export type RecordWrite<Table extends StoredTable = StoredTable> = {
  [Name in Table]: {
    table: Name;
    id: string;
    previous: StoredRecords[Name] | null;
    record: StoredRecords[Name] | null;
  };
}[Table];

export function createWrite<Table extends StoredTable>(
  store: RecordStore,
  table: Table,
  id: string,
  record: StoredRecords[Table] | null,
): RecordWrite<Table> {
  return { table, id, previous: store[table].get(id) ?? null, record };
}

export function applyWrite<Table extends StoredTable>(
  store: RecordStore,
  write: RecordWrite<Table>,
): void {
  if (write.record === null) store[write.table].delete(write.id);
  else store[write.table].set(write.id, write.record);
}

export interface Occurrence {
  /** Calendar date in the organisation's time zone. */
  date: string;
  due: string;
}

/** Time zone arithmetic for one organisation, supplied by the server. */
export interface Calendar {
  /** Returns the calendar date of `instant`. */
  getDate(instant: string): string;
  /** Returns the occurrences of `schedule` that must have a job at `now`. */
  listOccurrences(schedule: Schedule, now: string): Occurrence[];
}

export interface PushContext {
  /** Holds at least every record that the items refer to. */
  store: RecordStore;
  actor: StoredUser;
  /** Server time. */
  now: string;
  calendar: Calendar;
}

/** The effect of an accepted item. */
export interface Acceptance {
  action: AuditAction;
  writes: RecordWrite[];
}
