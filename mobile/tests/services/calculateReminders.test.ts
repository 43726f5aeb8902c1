import { afterEach, describe, expect, it, vi } from 'vitest';
import { calculateReminders } from '@/services/reminders/calculateReminders';

const NOW = new Date('2027-03-10T09:00:00Z');

function createJob(id, due, siteName = 'Riverside Court') {
  return { id, due, siteName, status: 'scheduled', taskTypeName: 'Water check' };
}

function createAction(id, due, description = 'Refit the tank lid') {
  return { id, due, description, siteName: 'Riverside Court' };
}

function calculateFor({ jobs = [], actions = [] }) {
  return calculateReminders({ jobs, actions }, NOW, new Set());
}

afterEach(() => vi.unstubAllEnvs());

describe('a job', () => {
  it('reminds 24 hours before it is due and when it is due', () => {
    expect(calculateFor({ jobs: [createJob('a', '2027-03-12T14:00:00Z')] })).toEqual([
      {
        identifier: 'reminder-2027-03-11T14:00:00.000Z',
        date: new Date('2027-03-11T14:00:00Z'),
        title: 'Due tomorrow, 14:00',
        body: 'Water check at Riverside Court',
        subject: 'Water check at Riverside Court',
        path: '/jobs/a',
      },
      {
        identifier: 'reminder-2027-03-12T14:00:00.000Z',
        date: new Date('2027-03-12T14:00:00Z'),
        title: 'Due now',
        body: 'Water check at Riverside Court',
        subject: 'Water check at Riverside Court',
        path: '/jobs/a',
      },
    ]);
  });

  it.each([
    ['2027-03-10T14:00:00Z', ['Due now']],
    ['2027-03-10T09:00:00Z', []],
    ['2027-03-09T14:00:00Z', []],
  ])('due at %s skips the past times', (due, expectedTitles) => {
    const reminders = calculateFor({ jobs: [createJob('a', due)] });

    expect(reminders.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('that repeats daily is named once in the subject, without "Due now"', () => {
    const jobs = [createJob('a', '2027-03-10T14:00:00Z'), createJob('b', '2027-03-11T14:00:00Z')];

    const [reminder] = calculateFor({ jobs });

    expect(reminder.subject).toBe('Water check at Riverside Court');
  });

  it('keeps 24 hours of notice across a clock change, and names the local due time', () => {
    vi.stubEnv('TZ', 'Europe/London');

    const [reminder] = calculateFor({ jobs: [createJob('a', '2027-03-28T07:00:00Z')] });

    expect(reminder).toMatchObject({
      date: new Date('2027-03-27T07:00:00Z'),
      title: 'Due tomorrow, 08:00',
    });
  });
});

describe('an action', () => {
  it.each([
    ['Europe/London', '2027-03-27', '2027-03-27T08:00:00Z'],
    ['Europe/London', '2027-03-28', '2027-03-28T07:00:00Z'],
    ['America/Los_Angeles', '2027-03-28', '2027-03-28T15:00:00Z'],
  ])('reminds at 08:00 in %s on %s', (timeZone, due, expectedInstant) => {
    vi.stubEnv('TZ', timeZone);

    expect(calculateFor({ actions: [createAction('a', due)] })).toMatchObject([
      {
        date: new Date(expectedInstant),
        title: 'Action due today',
        body: 'Refit the tank lid (Riverside Court)',
        path: '/actions/a',
      },
    ]);
  });

  it('shortens a long description to one line without splitting a character', () => {
    const action = createAction('a', '2027-03-12', `Leak\n\n${'💧'.repeat(200)}`);

    const [{ body }] = calculateFor({ actions: [action] });

    expect(body).toBe(`Leak ${'💧'.repeat(115)}… (Riverside Court)`);
  });
});

describe('reminders at the same moment', () => {
  it('become one that opens My Jobs', () => {
    const [reminder] = calculateFor({
      jobs: [
        createJob('a', '2027-03-12T08:00:00Z', 'Mill House'),
        createJob('b', '2027-03-11T08:00:00Z'),
      ],
      actions: [createAction('c', '2027-03-11')],
    });

    expect(reminder).toMatchObject({ title: '2 jobs and 1 action due', path: '/' });
    expect(reminder.body.split('\n')).toEqual([
      'Due now · Water check at Riverside Court',
      'Due tomorrow, 08:00 · Water check at Mill House',
      'Action due today · Refit the tank lid (Riverside Court)',
    ]);
  });

  it('open Actions when all are actions', () => {
    const actions = [createAction('a', '2027-03-11'), createAction('b', '2027-03-11')];

    expect(calculateFor({ actions })).toMatchObject([{ title: '2 actions due', path: '/actions' }]);
  });

  it('count the lines that do not fit', () => {
    const jobs = [...'abcdefg'].map((id) => createJob(id, '2027-03-10T14:00:00Z'));

    const [{ body }] = calculateFor({ jobs });

    expect(body.split('\n').slice(3)).toEqual(['and 4 more']);
  });
});

describe('the limit of 60', () => {
  /** Each job has one reminder left, and the latest comes first. */
  function createJobsMinutesApart(jobCount) {
    return Array.from({ length: jobCount }, (_, index) =>
      createJob(
        `job-${jobCount - index}`,
        new Date(NOW.getTime() + (jobCount - index) * 60_000).toISOString(),
      ),
    );
  }

  it('leaves exactly 60 reminders as they are', () => {
    expect(calculateFor({ jobs: createJobsMinutesApart(60) })[59].title).toBe('Due now');
  });

  it('makes the last one ask for the app to be opened, and still name its job', () => {
    const reminders = calculateFor({ jobs: createJobsMinutesApart(61) });

    expect(reminders).toHaveLength(60);
    expect(reminders[59]).toMatchObject({
      title: 'Open Fieldvouch to keep getting reminders',
      body: 'Due now · Water check at Riverside Court',
      path: '/jobs/job-60',
    });
  });
});
