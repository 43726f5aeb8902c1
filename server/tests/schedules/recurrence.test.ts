import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { listOccurrences } from '../../src/schedules/recurrence';

/** `now` defaults to `start`. */
function listDueTimes({ start, now = start, timeZone = 'Europe/London', ...fields }) {
  const recurrence = { n: null, until: null, start: new Date(start).toISOString(), ...fields };
  return listOccurrences(recurrence, new Date(now).toISOString(), timeZone).map(({ due }) =>
    due.replace(':00.000Z', 'Z'),
  );
}

function listDueDates(options) {
  return listDueTimes(options).map((due) => due.slice(0, 10));
}

describe('rules', () => {
  it.each([
    ['none', null, ['2027-01-04']],
    ['weekly', null, ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25', '2027-02-01']],
    ['monthly', null, ['2027-01-04', '2027-02-04']],
    ['every_n', 10, ['2027-01-04', '2027-01-14', '2027-01-24', '2027-02-03']],
  ])('expands the rule %s', (rule, n, expectedDates) => {
    expect(listDueDates({ start: '2027-01-04T08:00Z', rule, n, until: '2027-02-05' })).toEqual(
      expectedDates,
    );
  });

  it('expands the rule daily across the end of a year', () => {
    expect(
      listDueDates({ start: '2026-12-31T08:00Z', rule: 'daily', until: '2027-01-02' }),
    ).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  });

  it('ignores n unless the rule is every_n', () => {
    expect(
      listDueDates({ start: '2027-01-04T08:00Z', rule: 'daily', n: 5, until: '2027-01-05' }),
    ).toEqual(['2027-01-04', '2027-01-05']);
  });
});

describe('month ends', () => {
  it.each([
    ['2027-01-29', '2027-02-28', '2027-03-29'],
    ['2027-01-30', '2027-02-28', '2027-03-30'],
    ['2027-01-31', '2027-02-28', '2027-03-31'],
    ['2028-01-29', '2028-02-29', '2028-03-29'],
    ['2028-01-30', '2028-02-29', '2028-03-30'],
    ['2028-01-31', '2028-02-29', '2028-03-31'],
  ])('follows a monthly job on %s with %s and then %s', (...expectedDates) => {
    expect(listDueDates({ start: `${expectedDates[0]}T08:00Z`, rule: 'monthly' })).toEqual(
      expectedDates,
    );
  });

  it('moves the 31st to the 30th in a month of 30 days', () => {
    expect(
      listDueDates({ start: '2027-01-31T08:00Z', rule: 'monthly', now: '2027-04-02T08:00Z' }),
    ).toEqual(['2027-04-30', '2027-05-31']);
  });

  it('moves a start on a leap day to 28 February a year later', () => {
    expect(
      listDueDates({ start: '2028-02-29T08:00Z', rule: 'monthly', now: '2029-02-01T08:00Z' }),
    ).toEqual(['2029-02-28', '2029-03-29']);
  });

  it('counts the leap day in an interval of days', () => {
    expect(
      listDueDates({ start: '2028-02-23T08:00Z', rule: 'weekly', until: '2028-03-02' }),
    ).toEqual(['2028-02-23', '2028-03-01']);
  });

  it("takes the day of the month from the organisation's time zone", () => {
    const firstOfMayAtHalfPastMidnight = '2027-04-30T23:30Z';

    expect(listDueTimes({ start: firstOfMayAtHalfPastMidnight, rule: 'monthly' })).toEqual([
      '2027-04-30T23:30Z',
      '2027-05-31T23:30Z',
    ]);
  });
});

describe('range', () => {
  it.each([
    ['2027-01-17', ['2027-01-04', '2027-01-11']],
    ['2027-01-18', ['2027-01-04', '2027-01-11', '2027-01-18']],
  ])('treats until=%s as inclusive', (until, expectedDates) => {
    expect(listDueDates({ start: '2027-01-04T23:59Z', rule: 'weekly', until })).toEqual(
      expectedDates,
    );
  });

  it("compares until with the date in the organisation's time zone", () => {
    const dueTimes = listDueTimes({
      start: '2027-01-04T22:00-05:00',
      rule: 'daily',
      until: '2027-01-05',
      timeZone: 'America/New_York',
    });

    expect(dueTimes).toEqual(['2027-01-05T03:00Z', '2027-01-06T03:00Z']);
  });

  it('stops 60 days ahead when until is later', () => {
    const dueDates = listDueDates({
      start: '2027-01-01T08:00Z',
      rule: 'daily',
      until: '2030-01-01',
    });

    expect(dueDates.at(-1)).toBe('2027-03-02');
  });

  it('generates from today on when the start has passed', () => {
    const dueDates = listDueDates({
      start: '2020-01-06T08:00Z',
      rule: 'weekly',
      now: '2027-01-04T17:00Z',
      until: '2027-01-11',
    });

    expect(dueDates).toEqual(['2027-01-04', '2027-01-11']);
  });

  it('generates nothing yet for a repeating schedule that starts beyond 60 days', () => {
    expect(
      listDueDates({ start: '2027-06-01T08:00Z', rule: 'daily', now: '2027-01-04T08:00Z' }),
    ).toEqual([]);
  });

  it('generates a one-off job however far ahead it is', () => {
    expect(
      listDueDates({ start: '2032-06-01T08:00Z', rule: 'none', now: '2027-01-04T08:00Z' }),
    ).toEqual(['2032-06-01']);
  });
});

describe.each(['UTC', 'Europe/London', 'Australia/Sydney'])(
  'daylight saving on a server in %s',
  (processTimeZone) => {
    beforeEach(() => vi.stubEnv('TZ', processTimeZone));
    afterEach(() => vi.unstubAllEnvs());

    it('keeps 08:00 when the clocks go forward', () => {
      expect(
        listDueTimes({ start: '2027-03-22T08:00Z', rule: 'weekly', until: '2027-03-29' }),
      ).toEqual(['2027-03-22T08:00Z', '2027-03-29T07:00Z']);
    });

    it('keeps 08:00 when the clocks go back', () => {
      expect(
        listDueTimes({ start: '2027-10-25T07:00Z', rule: 'weekly', until: '2027-11-01' }),
      ).toEqual(['2027-10-25T07:00Z', '2027-11-01T08:00Z']);
    });

    it('moves 01:30 to 02:30 only on the day that skips it', () => {
      expect(
        listDueTimes({ start: '2027-03-27T01:30Z', rule: 'daily', until: '2027-03-29' }),
      ).toEqual(['2027-03-27T01:30Z', '2027-03-28T01:30Z', '2027-03-29T00:30Z']);
    });

    it('moves a skipped time forward in a time zone east of UTC', () => {
      const dueTimes = listDueTimes({
        start: '2027-03-27T02:30+01:00',
        rule: 'daily',
        until: '2027-03-28',
        timeZone: 'Europe/Berlin',
      });

      expect(dueTimes).toEqual(['2027-03-27T01:30Z', '2027-03-28T01:30Z']);
    });

    it('generates one job, at the first 01:30, on the day that repeats it', () => {
      expect(
        listDueTimes({ start: '2027-10-30T00:30Z', rule: 'daily', until: '2027-11-01' }),
      ).toEqual(['2027-10-30T00:30Z', '2027-10-31T00:30Z', '2027-11-01T01:30Z']);
    });

    it('keeps a start at the second 01:30', () => {
      expect(
        listDueTimes({ start: '2027-10-31T01:30Z', rule: 'daily', until: '2027-10-31' }),
      ).toEqual(['2027-10-31T01:30Z']);
    });
  },
);
