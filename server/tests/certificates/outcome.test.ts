import { createTestOrganisation } from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addAction,
  addAsset,
  addClosedAction,
  createAnsweredJob,
  createApprovedJob,
  createCertificatePages,
  FAILED_STEP,
  HOT_WATER_STEP,
  publishAndReadPages,
  publishTestJob,
  readCertificatePages,
} from '../support/certificates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
});

describe('the outcome on the first page', () => {
  it('is a pass when every check passed', async () => {
    const [firstPage] = await createCertificatePages(organisation, { steps: [{}, {}, {}] });

    expect(firstPage).toContain('Passed 3 checks passed');
  });

  it('counts failed checks and open actions', async () => {
    const job = await createAnsweredJob(organisation, { steps: [{}, FAILED_STEP, FAILED_STEP] });
    await addAction(organisation, job);
    await addAction(organisation, job);

    const [firstPage] = await publishAndReadPages(organisation, job);

    expect(firstPage).toContain('Failed 2 checks failed, 2 actions open Score 33%');
  });

  it('stays a failure after its action is closed', async () => {
    const job = await createAnsweredJob(organisation, { steps: [FAILED_STEP] });
    await addClosedAction(organisation, job);

    const [firstPage] = await publishAndReadPages(organisation, job);

    expect(firstPage).toContain('Failed 1 check failed, 1 action closed');
  });

  it.each(['defective', 'missing'])('is a failure when an asset is %s', async (result) => {
    const job = await createAnsweredJob(organisation);
    await addAsset(organisation, job, result);

    const [firstPage] = await publishAndReadPages(organisation, job);

    expect(firstPage).toContain(`Failed 1 asset ${result}`);
  });

  it('needs attention when an asset was not checked', async () => {
    const job = await createAnsweredJob(organisation);
    await addAsset(organisation, job);

    const [firstPage] = await publishAndReadPages(organisation, job);

    expect(firstPage).toContain('Needs attention 1 asset not checked');
  });

  it('ignores an asset that was added after the job was submitted', async () => {
    const job = await createApprovedJob(organisation);
    await addAsset(organisation, job);

    const certificate = await publishTestJob(organisation, job);

    const [firstPage] = await readCertificatePages(organisation, certificate);
    expect(firstPage).toContain('Passed 1 check passed Score');
  });

  it('needs attention when a reading was not taken', async () => {
    const steps = [{}, { ...HOT_WATER_STEP, answer: { value: 'na', note: 'Room locked' } }];

    const [firstPage] = await createCertificatePages(organisation, { steps });

    expect(firstPage).toContain('Needs attention 1 reading not taken');
  });

  it('needs attention when a passed step has a high risk', async () => {
    const steps = [{ answer: { riskLevelId: organisation.riskLevels[4].id } }];

    const [firstPage] = await createCertificatePages(organisation, { steps });

    expect(firstPage).toContain('Needs attention 1 high risk found');
  });

  it('is not a pass when every check is N/A', async () => {
    const [firstPage] = await createCertificatePages(organisation, {
      steps: [{ answer: { value: 'na' } }],
    });

    expect(firstPage).toContain('Recorded No checks were scored');
  });

  it('stays on the first page when the title and address fill a page', async () => {
    const [firstPage] = await createCertificatePages(organisation, {
      steps: [FAILED_STEP],
      taskType: { certificateTitle: 'W\n'.repeat(100) },
      site: { address: 'Mill Lane\n'.repeat(400) },
    });

    expect(firstPage).toContain('Failed 1 check failed');
  });
});
