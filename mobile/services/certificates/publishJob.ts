import { publishResponseSchema } from '@fieldvouch/domain';
import { TRANSFER_TIMEOUT_MS } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';
import type { SyncEngine } from '../sync/syncEngine';

/** Resolves the certificate number. Repeating the call resolves the same number. */
export async function publishJob(
  { apiClient }: ServiceContext,
  syncEngine: SyncEngine,
  jobId: string,
): Promise<string> {
  // The approval may still be in the outbox.
  await syncEngine.syncRecords();
  try {
    const { certificateNumber } = await apiClient.sendRequest(
      { method: 'POST', url: `/jobs/${jobId}/publish`, data: {}, timeout: TRANSFER_TIMEOUT_MS },
      publishResponseSchema,
    );
    await syncEngine.syncRecords();
    return certificateNumber;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'invalid_state') {
      throw new UserFacingError(
        'The server does not have the approval of this job. Check Sync status, then publish again.',
      );
    }
    throw error;
  }
}
