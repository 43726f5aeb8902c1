import { randomUUID } from 'node:crypto';
import { OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import { findJobDetails } from '@/database/queries/jobs';
import { findActionSubject } from '@/services/actions/actionSubjects';
import { raiseAction } from '@/services/actions/raiseAction';
import { closeAction } from '@/services/actions/updateAction';
import { addAssetPhoto, clearAssetCheck, markAsset } from '@/services/assets/assetChecks';
import { startJob } from '@/services/jobs/startJob';
import { clearStepAnswer, saveStepAnswer } from '@/services/jobs/stepAnswers';
import { addStepPhoto, deleteJobPhoto } from '@/services/jobs/jobPhotos';
import { discardFailedWork } from '@/services/sync/failedWork';
import { selectWorkGroups } from '@/services/sync/unsyncedWork';
import { capturePhoto, signOffJob } from '@/tests/support/phoneOperations';
import { getAnswerValues } from '../invariants/submissions';
import { chooseAnswer, chooseJob, chooseOpenAction, chooseValue } from './choices';

const VALUES_BY_ANSWER_KIND = { passfail: ['pass', 'na', 'fail'], number: ['52', '49.5', '-3'] };

/** Chooses an open job, and starts or reopens it unless it is in progress. */
async function openJob(phone, targetIndex) {
  const { job } = chooseJob(phone, OPEN_JOB_STATUSES, targetIndex);
  await startJob(phone.context, job.id);
  return findJobDetails(phone.database, job.id);
}

async function openStep(phone, { targetIndex, valueIndex }) {
  const { job, steps } = await openJob(phone, targetIndex);
  const { id, answerKind } = chooseValue(steps, valueIndex);
  return { jobId: job.id, stepId: id, answerKind };
}

/** Each operation takes `(phone, { targetIndex, valueIndex }, world)`. */
export const engineerOperations = {
  async answerStep(phone, choice) {
    const step = await openStep(phone, choice);
    const value = chooseValue(VALUES_BY_ANSWER_KIND[step.answerKind], choice.valueIndex);
    saveStepAnswer(phone.context, step, { value });
  },

  async typeNote(phone, choice) {
    const step = await openStep(phone, choice);
    for (const note of ['Scale', `Scale on outlet ${choice.valueIndex}`]) {
      saveStepAnswer(phone.context, step, { note }, { autosaveKey: 'note' });
    }
  },

  clearAnswer(phone, choice) {
    clearStepAnswer(phone.context, chooseAnswer(phone, choice.valueIndex));
  },

  clearAndRepeatAnswer(phone, choice) {
    const answer = chooseAnswer(phone, choice.valueIndex);
    clearStepAnswer(phone.context, answer);
    saveStepAnswer(phone.context, answer, { value: answer.value, note: 'Checked again' });
  },

  async photographStep(phone, choice) {
    addStepPhoto(phone.context, await openStep(phone, choice), await capturePhoto(phone));
  },

  async deletePhoto(phone, { targetIndex, valueIndex }) {
    const { photos } = await openJob(phone, targetIndex);
    deleteJobPhoto(phone.context, chooseValue(photos, valueIndex));
  },

  async checkAsset(phone, { targetIndex }, world) {
    const { job } = await openJob(phone, targetIndex);
    const asset = { jobId: job.id, assetId: world.asset.id };
    markAsset(phone.context, asset, 'checked');
    addAssetPhoto(phone.context, asset, await capturePhoto(phone));
  },

  async clearAssetCheck(phone, { targetIndex }, world) {
    const { job } = await openJob(phone, targetIndex);
    clearAssetCheck(phone.context, { jobId: job.id, assetId: world.asset.id });
  },

  async finishJob(phone, { targetIndex, valueIndex }, world) {
    const { job, outcomes } = await openJob(phone, targetIndex);
    const [{ step, result }] = outcomes;
    if (result === 'unanswered') {
      const value = chooseValue(['pass', 'na'], valueIndex);
      saveStepAnswer(phone.context, { jobId: job.id, stepId: step.id }, { value });
    }
    const signedValues = getAnswerValues(findJobDetails(phone.database, job.id).answers);
    await signOffJob(phone, job);
    world.signedValuesByItemId.set(phone.savedItems.at(-1).id, signedValues);
  },

  async raiseAction(phone, { targetIndex, valueIndex }, world) {
    const { job } = chooseJob(phone, ['in_progress', 'submitted', 'approved'], targetIndex);
    const action = {
      id: randomUUID(),
      description: 'Refit the tank lid',
      riskLevelId: null,
      ownerUserId: chooseValue(world.engineerIds, valueIndex),
      due: '2027-04-01',
      photos: [await capturePhoto(phone)],
    };
    raiseAction(phone.context, findActionSubject(phone.database, { jobId: job.id }), action);
  },

  async closeAction(phone, { targetIndex }) {
    const { id } = chooseOpenAction(phone, targetIndex);
    closeAction(phone.context, id, {
      evidenceNote: 'Refitted',
      photos: [await capturePhoto(phone)],
    });
  },

  discardFailedWork(phone, { targetIndex }) {
    const failedGroups = selectWorkGroups(phone.database).filter(({ state }) => state === 'failed');
    const group = chooseValue(failedGroups, targetIndex);
    discardFailedWork(phone.context, group);
    for (const { item } of group.entries) phone.discardedItemIds.add(item.id);
  },
};
