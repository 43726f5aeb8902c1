import { FAULTS } from './histories';
import { selectServerEvents } from './invariants/serverState';

// The invariants hold trivially in a history that does nothing, so a run must also reach these cases.

const REQUIRED_CHANGES = [
  'jobs.joined',
  'jobs.submitted',
  'jobs.returned',
  'jobs.reopened',
  'jobs.approved',
  'jobs.updated',
  'jobs.deleted',
  'jobs.conflict',
  'step_answers.updated',
  'step_answers.deleted',
  'step_answers.conflict',
  'asset_checks.created',
  'photos.uploaded',
  'remedial_actions.closed',
];

/** What the histories of one run have reached. A change is an audit event's `entity.action`. */
export function createCoverage() {
  return { pushFaults: new Set(), changes: new Set() };
}

export async function addAuditedChanges(world) {
  for (const { entity, action } of await selectServerEvents(world)) {
    world.coverage.changes.add(`${entity}.${action}`);
  }
}

export function findCoverageGaps({ pushFaults, changes }) {
  return [
    ...FAULTS.filter((fault) => !pushFaults.has(fault)),
    ...REQUIRED_CHANGES.filter((change) => !changes.has(change)),
  ];
}
