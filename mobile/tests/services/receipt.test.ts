import { createActionItem, createTestOrganisation, InMemoryServer } from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { findJobDetails } from '@/database/queries/jobs';
import { formatReceiptTitle, getReceipt } from '@/services/jobs/receipt';
import { recordChanges } from '@/services/sync/recordChanges';
import { completeJob, photographStep } from '../support/phoneOperations';
import { startTestJob } from '../support/startedJob';
import { createTestPhone } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;
let phone;
let job;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ phone, job } = await startTestJob(organisation, createTestPhone(server)));
});

function getJobReceipt() {
  return getReceipt(phone.database, findJobDetails(phone.database, job.id));
}

describe('the title of a job with three photos', () => {
  beforeEach(async () => {
    for (let photoIndex = 0; photoIndex < 3; photoIndex += 1) await photographStep(phone, job);
    await completeJob(phone, job);
  });

  it('reads "Saved on this phone" before the sync', () => {
    expect(formatReceiptTitle(getJobReceipt())).toBe('Saved on this phone');
  });

  it('does not count a photo whose upload failed', async () => {
    phone.network.selectFault = ({ url }) => (url === '/photos' ? 'timeout' : null);

    await phone.syncAll();

    expect(formatReceiptTitle(getJobReceipt())).toBe(
      'The office has all answers and 0 of 3 photos',
    );
  });

  it('counts the uploaded photos', async () => {
    await phone.syncAll();

    expect(formatReceiptTitle(getJobReceipt())).toBe(
      'The office has all answers and 3 of 3 photos',
    );
  });
});

describe('unsentUrgentActions', () => {
  function recordAction(riskScore) {
    const riskLevelId = organisation.riskLevels.find(({ score }) => score === riskScore).id;
    recordChanges(phone.context, [
      createActionItem(job, { ownerUserId: organisation.engineer.userId, riskLevelId }),
    ]);
  }

  it.each([
    [5, 1],
    [4, 0],
  ])('with an unsent action of score %i has length %i', (riskScore, expectedCount) => {
    recordAction(riskScore);

    expect(getJobReceipt().unsentUrgentActions).toHaveLength(expectedCount);
  });

  it('omits an action once it is sent', async () => {
    recordAction(5);

    await phone.syncAll();

    expect(getJobReceipt().unsentUrgentActions).toEqual([]);
  });
});
