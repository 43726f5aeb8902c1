import { clamp } from 'date-fns/clamp';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const CLOCK_TOLERANCE_MS = 5 * 60_000;

/**
 * Returns device time minus server time. The server read its clock at some point between `sentAt`
 * and `receivedAt`, so a slow response adds nothing to the offset.
 */
export function calculateClockOffsetMs(serverTime: Date, sentAt: Date, receivedAt: Date): number {
  return clamp(serverTime, { start: sentAt, end: receivedAt }).getTime() - serverTime.getTime();
}

/** Returns "3 days fast" or "20 minutes slow", or null when the offset is within tolerance. */
export function describeClockOffset(clockOffsetMs: number): string | null {
  if (Math.abs(clockOffsetMs) <= CLOCK_TOLERANCE_MS) return null;
  return `${formatDistanceStrict(clockOffsetMs, 0)} ${clockOffsetMs > 0 ? 'fast' : 'slow'}`;
}
