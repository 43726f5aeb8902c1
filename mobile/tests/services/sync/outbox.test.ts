import { MAX_PUSH_BYTES, MAX_STEP_COUNT, MAX_TEXT_LENGTH } from '@fieldvouch/domain';
import {
  createTaskTypeRow,
  createTeamRow,
  createTestOrganisation,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { selectPendingEntries } from '@/database/queries/outbox';
import { selectRecords } from '@/database/records';
import { startJob } from '@/services/jobs/startJob';
import { recordChanges } from '@/services/sync/recordChanges';
import { answerStep, listRequests, recordUpsert } from '../../support/phoneOperations';
import { createTestPhone, signInOnPhone } from '../../support/testPhone';

const server = new InMemoryServer();
let organisation;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

function listPendingRows() {
  return selectPendingEntries(phone.database).map(({ item }) => item.row);
}

describe('recording an answer', () => {
  let job;

  beforeEach(async () => {
    job = await scheduleTestJob(organisation);
    phone = await signInOnPhone(createTestPhone(server), organisation.engineer);
    await startJob(phone.context, job.id);
    await phone.syncAll();
  });

  function typeNote(note) {
    answerStep(phone, job, { note }, { autosaveKey: 'note' });
  }

  it('writes no row when its outbox item cannot be written', () => {
    phone.database.run(
      sql`create trigger fail_insert before insert on outbox begin select raise(abort, 'full'); end`,
    );

    expect(() => answerStep(phone, job, { value: 'pass' })).toThrow();
    expect(selectRecords(phone.database, 'step_answers')).toEqual([]);
  });

  it('replaces an unsent autosave of the same field', () => {
    typeNote('Lid');
    typeNote('Lid is cracked');

    expect(listPendingRows()).toMatchObject([{ note: 'Lid is cracked' }]);
  });

  it('keeps an autosave that the server may have received', async () => {
    typeNote('Lid');
    phone.network.failNextRequest('/sync/push', 'lost_response');
    await phone.syncAll();

    typeNote('Lid is cracked');

    expect(listPendingRows()).toMatchObject([{ note: 'Lid' }, { note: 'Lid is cracked' }]);
  });

  it('sends an autosave made while the previous one is in flight', async () => {
    typeNote('Lid');
    phone.network.interceptNextRequest('/sync/push', () => typeNote('Lid is cracked'));

    await phone.syncAll();

    const rows = await organisation.supervisor.pullRows();
    expect(rows.step_answers).toMatchObject([{ note: 'Lid is cracked' }]);
  });

  it('keeps Fail and the Pass that follows it as separate items', () => {
    answerStep(phone, job, { value: 'fail' });
    answerStep(phone, job, { value: 'pass' });

    expect(listPendingRows()).toMatchObject([{ value: 'fail' }, { value: 'pass' }]);
  });

  it('does not replace an autosave across another change', () => {
    typeNote('Lid');
    answerStep(phone, job, { value: 'fail' });
    typeNote('Lid is cracked');

    expect(listPendingRows()).toHaveLength(3);
  });
});

describe('push batches', () => {
  beforeEach(async () => {
    phone = await signInOnPhone(createTestPhone(server), organisation.admin);
  });

  function recordTeams(teamCount) {
    const rows = Array.from({ length: teamCount }, () => createTeamRow());
    recordChanges(
      phone.context,
      rows.map((row) => ({ table: 'teams', op: 'upsert', row })),
    );
    return rows;
  }

  function listBatches() {
    return listRequests(phone, '/sync/push').map(({ body }) => body.items);
  }

  it('sends at most 500 items in a request, in order', async () => {
    const rows = recordTeams(501);

    await phone.syncAll();

    const sentRows = listBatches().map((items) => items.map((item) => item.row));
    expect(sentRows).toEqual([rows.slice(0, 500), rows.slice(500)]);
  });

  it('splits 12 MB of three-byte characters to fit the request limit', async () => {
    const steps = Array(MAX_STEP_COUNT).fill({ prompt: '≥'.repeat(MAX_TEXT_LENGTH) });
    recordUpsert(phone, 'task_types', createTaskTypeRow({ steps }));
    recordUpsert(phone, 'task_types', createTaskTypeRow({ steps }));

    await phone.syncAll();

    const byteCounts = listBatches().map((items) => Buffer.byteLength(JSON.stringify({ items })));
    expect(byteCounts).toHaveLength(2);
    expect(Math.max(...byteCounts)).toBeLessThan(MAX_PUSH_BYTES);
  });

  it('halves the batch after a timeout', async () => {
    recordTeams(40);
    phone.network.failNextRequest('/sync/push', 'timeout');

    await phone.syncAll();
    await phone.syncAll();

    expect(listBatches().map((items) => items.length)).toEqual([40, 20, 20]);
  });

  it('keeps the batch size after a failure to connect', async () => {
    recordTeams(40);
    phone.network.failNextRequest('/sync/push', 'lost_request');

    await phone.syncAll();
    await phone.syncAll();

    expect(listBatches().map((items) => items.length)).toEqual([40, 40]);
  });

  it('reports progress before each batch', async () => {
    recordTeams(501);
    const reports = [];
    phone.syncEngine.syncProgressed.subscribe((progress) => reports.push(progress));

    await phone.syncAll();

    expect(reports).toEqual([
      { phase: 'push', completedCount: 0, totalCount: 501 },
      { phase: 'push', completedCount: 500, totalCount: 501 },
      { phase: 'pull', jobCount: 0 },
    ]);
  });

  it('sends an item once when a second sync is requested during the first', async () => {
    recordTeams(1);
    let secondSync;
    phone.network.interceptNextRequest('/sync/push', () => {
      secondSync = phone.syncAll();
    });

    await phone.syncAll();
    await secondSync;

    expect(listBatches()).toHaveLength(1);
  });

  it('records the attempt and its error when a request fails', async () => {
    recordTeams(1);
    phone.network.failNextRequest('/sync/push', 'server_error');

    await phone.syncAll();

    expect(selectPendingEntries(phone.database)).toMatchObject([
      { attempts: 1, lastError: 'server_error' },
    ]);
  });

  it('keeps an item that a valid response does not list', async () => {
    const emptyResponse = { status: 200, body: { acceptedIds: [], conflicts: [] } };
    const handleRequest = (request) =>
      request.url === '/sync/push' ? emptyResponse : server.handleRequest(request);
    phone = await signInOnPhone(
      createTestPhone({ handleRequest }, server.clock),
      organisation.admin,
    );
    const rows = recordTeams(1);

    await phone.syncAll();

    expect(listPendingRows()).toEqual(rows);
  });
});
