import { v5 as uuidv5 } from 'uuid';

// Deterministic ids make two clients, or two servers, address the same row.

export function getStepAnswerId(jobId: string, stepId: string): string {
  return uuidv5(stepId, jobId);
}

export function getAssetCheckId(jobId: string, assetId: string): string {
  return uuidv5(assetId, jobId);
}

export function getScheduledJobId(scheduleId: string, scheduleDate: string): string {
  return uuidv5(scheduleDate, scheduleId);
}

/** Returns the id of an audit event that the event or item `causeId` causes. */
export function getDerivedEventId(causeId: string, discriminator: string): string {
  return uuidv5(discriminator, causeId);
}
