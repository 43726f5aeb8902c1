import {
  dateSchema,
  getLocalDate,
  instantSchema,
  scheduleRowSchema,
  scheduleRuleSchema,
} from '@fieldvouch/domain';
import type { Schedule, ScheduleRow } from '@fieldvouch/domain';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import { typedNumberSchema } from '../setup/typedNumbers';
import { assigneeValueSchema, getAssigneeValue } from './assignees';
import type { AssigneeOption } from './assignees';
import type { Recurrence } from './describeRecurrence';

const DEFAULT_START_HOUR = 9;

const fieldsSchema = z.object({
  id: z.string(),
  siteId: z.string().min(1, 'Choose a site'),
  taskTypeId: z.string().min(1, 'Choose a task type'),
  assignee: assigneeValueSchema.in,
  start: instantSchema,
  rule: scheduleRuleSchema,
  /** Ignored unless `rule` is `every_n`. */
  intervalText: z.string(),
  /** Ignored when `rule` is `none`. */
  until: z.string().nullable(),
});
export type ScheduleFormValues = z.input<typeof fieldsSchema>;

const intervalSchema = typedNumberSchema
  .pipe(z.number('Enter the number of days between visits'))
  .pipe(scheduleRowSchema.shape.n.unwrap().unwrap());

/**
 * `until` must be after the start date, not merely on it: the server compares the two in the
 * organisation's time zone, where the start can fall a day later than on the phone.
 */
function createUntilSchema(startDate: string, today: string): z.ZodType<string | null> {
  return dateSchema
    .refine((until) => until >= startDate, 'The end date is before the start date')
    .refine(
      (until) => until !== startDate,
      'The end date is the same as the start date. For one visit, choose "Does not repeat"',
    )
    .refine((until) => until >= today, 'The end date has already passed')
    .nullable();
}

/** Drops the values that `rule` does not use. `n` is null while `intervalText` is invalid. */
export function parseRecurrence({
  start,
  rule,
  intervalText,
  until,
}: Pick<ScheduleFormValues, 'start' | 'rule' | 'intervalText' | 'until'>): Recurrence {
  return {
    start,
    rule,
    n: rule === 'every_n' ? (intervalSchema.safeParse(intervalText).data ?? null) : null,
    until: rule === 'none' ? null : until,
  };
}

export function createScheduleFormSchema(
  today: string,
): z.ZodType<ScheduleRow, ScheduleFormValues> {
  return fieldsSchema
    .superRefine((values, context) => {
      function validateField(name: 'intervalText' | 'until', schema: z.ZodType): void {
        const message = schema.safeParse(values[name]).error?.issues[0]?.message;
        if (message) context.addIssue({ code: 'custom', path: [name], message });
      }

      const startDate = getLocalDate(parseISO(values.start));
      if (values.rule === 'every_n') validateField('intervalText', intervalSchema);
      if (values.rule !== 'none') validateField('until', createUntilSchema(startDate, today));
    })
    .transform(({ id, siteId, taskTypeId, assignee, ...recurrenceValues }) => ({
      id,
      siteId,
      taskTypeId,
      ...assigneeValueSchema.parse(assignee),
      ...parseRecurrence(recurrenceValues),
    }));
}

/** A new schedule is a one-off job tomorrow morning. */
export function createScheduleFormValues(id: string, now: Date): ScheduleFormValues {
  return {
    id,
    siteId: '',
    taskTypeId: '',
    assignee: '',
    start: setHours(startOfDay(addDays(now, 1)), DEFAULT_START_HOUR).toISOString(),
    rule: 'none',
    intervalText: '',
    until: null,
  };
}

export function getScheduleFormValues(
  schedule: Schedule,
  assigneeOptions: AssigneeOption[],
): ScheduleFormValues {
  const { id, siteId, taskTypeId, start, rule, n, until } = schedule;
  const assignee = getAssigneeValue(schedule, assigneeOptions);
  return {
    id,
    siteId,
    taskTypeId,
    assignee,
    start,
    rule,
    intervalText: n?.toString() ?? '',
    until,
  };
}

export function getDefaultUntil(start: string, now: Date): string {
  return getLocalDate(addMonths(max([start, now]), 1));
}
