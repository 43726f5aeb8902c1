import { describe, expect, it } from 'vitest';
import { describeRecurrence } from '@/services/schedules/describeRecurrence';
import { createScheduleFormSchema } from '@/services/schedules/scheduleForm';

const TODAY = '2027-03-10';

function parseForm(overrides) {
  return createScheduleFormSchema(TODAY).safeParse({
    id: 'schedule-1',
    siteId: 'site-1',
    taskTypeId: 'task-type-1',
    assignee: 'user:user-1',
    start: '2027-03-22T08:00:00.000Z',
    rule: 'weekly',
    intervalText: '',
    until: null,
    ...overrides,
  });
}

function listErrors(overrides) {
  return parseForm(overrides).error.issues.map(({ path, message }) => `${path}: ${message}`);
}

describe('schedule form', () => {
  it('assigns to a team instead of a user', () => {
    expect(parseForm({ assignee: 'team:team-1' }).data).toMatchObject({
      assigneeUserId: null,
      assigneeTeamId: 'team-1',
    });
  });

  it.each(['14', ' 14 ', '014', '14,0', '１４'])(
    'reads the interval "%s" as 14 days',
    (intervalText) => {
      expect(parseForm({ rule: 'every_n', intervalText }).data.n).toBe(14);
    },
  );

  it.each([
    ['', 'Enter the number of days between visits'],
    ['0', 'Enter 1 day or more'],
    ['1.5', 'Enter a whole number of days'],
    ['3661', 'Enter 3660 days or fewer'],
  ])('refuses the interval "%s"', (intervalText, expectedMessage) => {
    expect(listErrors({ rule: 'every_n', intervalText })).toEqual([
      `intervalText: ${expectedMessage}`,
    ]);
  });

  it('drops the hidden interval and end date of a one-off', () => {
    const { data } = parseForm({ rule: 'none', intervalText: 'x', until: '2020-01-01' });

    expect(data).toMatchObject({ rule: 'none', n: null, until: null });
  });

  it('refuses an end before the start', () => {
    expect(listErrors({ until: '2027-03-21' })).toEqual([
      'until: The end date is before the start date',
    ]);
  });

  it('refuses a repeating schedule that ends on its start date', () => {
    expect(listErrors({ until: '2027-03-22' })).toEqual([
      expect.stringContaining('Does not repeat'),
    ]);
  });

  it('refuses an end that has passed, which would generate no job', () => {
    expect(listErrors({ start: '2027-01-04T08:00:00.000Z', until: '2027-03-09' })).toEqual([
      'until: The end date has already passed',
    ]);
  });
});

describe('recurrence description', () => {
  it.each([
    [{ rule: 'none' }, 'Once, on 22 Mar 2027 at 08:00'],
    [{ rule: 'daily' }, 'Every day at 08:00, from 22 Mar 2027'],
    [
      { rule: 'weekly', until: '2027-04-12' },
      'Every Monday at 08:00, from 22 Mar 2027 to 12 Apr 2027',
    ],
    [{ rule: 'every_n', n: 10 }, 'Every 10 days at 08:00, from 22 Mar 2027'],
    [{ rule: 'monthly' }, 'Every month on the 22nd at 08:00, from 22 Mar 2027'],
    [
      { rule: 'monthly', start: '2027-01-29T08:00:00Z' },
      'Every month on the 29th (or its last day) at 08:00, from 29 Jan 2027',
    ],
  ])('describes %j', (fields, expectedText) => {
    const recurrence = { start: '2027-03-22T08:00:00Z', n: null, until: null, ...fields };

    expect(describeRecurrence(recurrence)).toBe(expectedText);
  });
});
