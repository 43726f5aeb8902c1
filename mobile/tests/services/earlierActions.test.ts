import { MAX_TEXT_LENGTH } from '@fieldvouch/domain';
import {
  createActionItem,
  createSiteRow,
  createTestOrganisation,
  createUpsertItem,
  InMemoryServer,
  scheduleTestJob,
} from '@fieldvouch/fakes';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAlreadyRaisedNote } from '@/services/actions/actionDecisions';
import { selectOpenSubjectActions } from '@/services/actions/actionQueries';
import { findActionSubject } from '@/services/actions/actionSubjects';
import { answerStep } from '../support/phoneOperations';
import { getStepReference, startTestJob } from '../support/startedJob';
import { createTestPhone } from '../support/testPhone';

const server = new InMemoryServer();
let organisation;
let job;
let phone;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ phone, job } = await startTestJob(organisation, createTestPhone(server), [{}, {}]));
  answerStep(phone, job, { value: 'fail' });
});

describe('open actions from an earlier visit', () => {
  async function raiseOnEarlierJob(scheduleOverrides, actionOverrides) {
    const earlierJob = await scheduleTestJob(organisation, {
      taskType: job.taskType,
      ...scheduleOverrides,
    });
    await organisation.engineer.pushAcceptedItems([
      createActionItem(earlierJob, {
        ownerUserId: organisation.engineer.userId,
        stepKey: job.steps[0].stepKey,
        ...actionOverrides,
      }),
    ]);
    await phone.syncAll();
  }

  function selectLidActions() {
    const subject = findActionSubject(phone.database, getStepReference(job));
    return selectOpenSubjectActions(phone.database, subject);
  }

  it('include one on the same step at the same site', async () => {
    await raiseOnEarlierJob({}, { description: 'Refit the lid' });

    expect(selectLidActions()).toMatchObject([{ description: 'Refit the lid' }]);
  });

  it('omit one on another step', async () => {
    await raiseOnEarlierJob({}, { stepKey: job.steps[1].stepKey });

    expect(selectLidActions()).toEqual([]);
  });

  it('omit one at another site', async () => {
    const otherSite = createSiteRow({ name: 'Harbour House' });
    await organisation.admin.pushAcceptedItems([createUpsertItem('sites', otherSite)]);

    await raiseOnEarlierJob({ siteId: otherSite.id }, {});

    expect(selectLidActions()).toEqual([]);
  });

  it('omit a closed one', async () => {
    await raiseOnEarlierJob({}, { status: 'closed', evidenceNote: 'Refitted' });

    expect(selectLidActions()).toEqual([]);
  });

  it('give an "Already raised" note within the length limit', async () => {
    await raiseOnEarlierJob({}, { description: 'x'.repeat(MAX_TEXT_LENGTH) });

    expect(createAlreadyRaisedNote(selectLidActions()[0])).toHaveLength(MAX_TEXT_LENGTH);
  });
});
