import { describe, expect, it } from 'vitest';
import { calculateClockOffsetMs, describeClockOffset } from '@/services/sync/clockOffset';

const MINUTE_MS = 60_000;

describe('clock offset', () => {
  it('does not count the duration of a slow response', () => {
    const sentAt = new Date('2027-03-10T09:00:00Z');
    const serverTime = new Date('2027-03-10T09:00:01Z');
    const receivedAt = new Date('2027-03-10T09:40:00Z');

    expect(calculateClockOffsetMs(serverTime, sentAt, receivedAt)).toBe(0);
  });

  it.each([
    [5, null],
    [-5, null],
    [6, '6 minutes fast'],
    [-60, '1 hour slow'],
    [3 * 24 * 60, '3 days fast'],
  ])('describes %i minutes as %s', (minuteCount, expectedText) => {
    expect(describeClockOffset(minuteCount * MINUTE_MS)).toBe(expectedText);
  });
});
