import { describe, expect, it } from 'vitest';
import { calculateActionDueDate, isActionOverdue, isJobOverdue } from '../src';

const NOW = new Date('2027-03-31T12:00:00.000Z');

it.each([
  [null, '2027-04-07'],
  [1, '2027-04-07'],
  [3, '2027-04-07'],
  [4, '2027-04-02'],
  [5, '2027-04-01'],
])(
  'makes an action with risk score %s, raised on 31 March, due on %s',
  (riskScore, expectedDueDate) => {
    expect(calculateActionDueDate(riskScore, NOW)).toBe(expectedDueDate);
  },
);

describe('isJobOverdue', () => {
  it.each([
    ['scheduled', true],
    ['in_progress', true],
    ['submitted', false],
    ['returned', false],
    ['approved', false],
    ['published', false],
  ])('for a %s job past its due time is %s', (status, expectedResult) => {
    expect(isJobOverdue({ status, due: '2027-03-31T11:59:59.000Z' }, NOW)).toBe(expectedResult);
  });

  it('is false at the due time itself', () => {
    expect(isJobOverdue({ status: 'scheduled', due: NOW.toISOString() }, NOW)).toBe(false);
  });
});

it.each([
  ['open', '2027-03-30', true],
  ['open', '2027-03-31', false],
  ['closed', '2027-03-30', false],
])(
  'isActionOverdue on 31 March for status %s and due date %s is %s',
  (status, due, expectedResult) => {
    expect(isActionOverdue({ status, due }, '2027-03-31')).toBe(expectedResult);
  },
);
