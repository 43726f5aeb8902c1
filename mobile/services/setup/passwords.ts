import { passwordResponseSchema } from '@fieldvouch/domain';
import type { ChangePasswordRequest, ResetPasswordRequest } from '@fieldvouch/domain';
import { ApiError } from '../api/apiError';
import type { ServiceContext } from '../context';
import { FieldError } from '../fieldError';

// These call the server directly, because a password never enters the outbox.

export async function resetPassword(
  { apiClient }: ServiceContext,
  userId: string,
  request: ResetPasswordRequest,
): Promise<void> {
  await apiClient.sendRequest(
    { method: 'POST', url: `/users/${userId}/password`, data: request },
    passwordResponseSchema,
  );
}

export async function changeOwnPassword(
  { apiClient }: ServiceContext,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  try {
    await apiClient.sendRequest(
      { method: 'POST', url: '/auth/password', data: { currentPassword, newPassword } },
      passwordResponseSchema,
    );
  } catch (error) {
    const code = error instanceof ApiError ? error.code : null;
    if (code === 'access_denied') {
      throw new FieldError('currentPassword', 'This is not your current password');
    }
    if (code === 'too_many_requests') {
      throw new FieldError('currentPassword', 'Too many wrong passwords. Try again in 15 minutes.');
    }
    throw error;
  }
}
