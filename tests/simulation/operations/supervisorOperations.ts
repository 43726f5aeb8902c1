import { OPEN_JOB_STATUSES } from '@fieldvouch/domain';
import { createScheduleRow, SIGNATURE_PATH_FIXTURE } from '@fieldvouch/fakes';
import { addDays } from 'date-fns';
import { reassignAction } from '@/services/actions/updateAction';
import { approveJob, returnJob } from '@/services/review/reviewDecisions';
import { deleteJob, editJob } from '@/services/schedules/jobEdits';
import { deleteSchedule, saveSchedule } from '@/services/schedules/scheduleChanges';
import { chooseJob, chooseOpenAction, chooseValue } from './choices';

function chooseAssignment({ organisation, engineerIds }, index) {
  const assignments = [
    { assigneeUserId: null, assigneeTeamId: organisation.team.id },
    ...engineerIds.map((assigneeUserId) => ({ assigneeUserId, assigneeTeamId: null })),
  ];
  return chooseValue(assignments, index);
}

/** The clock advances before each operation, so no two jobs have the same due time. */
function getFutureInstant({ context }) {
  return addDays(context.clock.now(), 3).toISOString();
}

/** Each operation takes `(phone, { targetIndex, valueIndex }, world)`. */
export const supervisorOperations = {
  returnJob(phone, { targetIndex }) {
    returnJob(
      phone.context,
      chooseJob(phone, ['submitted'], targetIndex).job,
      'Check the lid again',
    );
  },

  approveJob(phone, { targetIndex }) {
    const signature = { signerName: 'Sam Whitfield', svgPath: SIGNATURE_PATH_FIXTURE };
    return approveJob(phone.context, chooseJob(phone, ['submitted'], targetIndex).job, signature);
  },

  reassignJob(phone, { targetIndex, valueIndex }, world) {
    const { job } = chooseJob(phone, OPEN_JOB_STATUSES, targetIndex);
    const assignment = chooseAssignment(world, valueIndex);
    editJob(phone.context, job.id, { due: getFutureInstant(phone), assignment });
  },

  deleteJob(phone, { targetIndex }) {
    deleteJob(phone.context, chooseJob(phone, ['scheduled'], targetIndex).job.id);
  },

  addSchedule(phone, { valueIndex }, world) {
    const schedule = createScheduleRow({
      siteId: world.organisation.site.id,
      taskTypeId: world.taskType.id,
      start: getFutureInstant(phone),
      ...chooseAssignment(world, valueIndex),
    });
    saveSchedule(phone.context, schedule);
  },

  deleteSchedule(phone, { targetIndex }) {
    deleteSchedule(phone.context, chooseJob(phone, OPEN_JOB_STATUSES, targetIndex).job.scheduleId);
  },

  reassignAction(phone, { targetIndex, valueIndex }, world) {
    const { id, due } = chooseOpenAction(phone, targetIndex);
    reassignAction(phone.context, id, {
      due,
      ownerUserId: chooseValue(world.engineerIds, valueIndex),
    });
  },
};
