import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../limits';
import { userSchema } from '../schemas/setupRecords';
import { userRowSchema } from '../schemas/setupRows';

/** Outputs the `auth_subject` of an account: the trimmed, lower-cased email. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`)
  .regex(z.regexes.html5Email, 'Enter an email address, like name@example.com');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    `This password is too long. Use up to ${MAX_PASSWORD_BYTES} plain letters, digits and symbols`,
  );

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionUserSchema = userSchema.pick({
  id: true,
  displayName: true,
  role: true,
  teamIds: true,
});
export type SessionUser = z.infer<typeof sessionUserSchema>;

export const signInResponseSchema = z.object({
  token: z.string(),
  user: sessionUserSchema,
  organisation: z.object({ id: z.string(), name: z.string(), timeZone: z.string() }),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type Organisation = SignInResponse['organisation'];

export const createUserRequestSchema = userRowSchema
  .pick({ displayName: true, role: true, teamIds: true })
  .extend({ email: emailSchema, password: newPasswordSchema });
export type CreateUserRequest = z.infer<typeof createUserRequestSchema>;

export const createUserResponseSchema = z.object({ id: z.string() });

export const resetPasswordRequestSchema = z.object({ newPassword: newPasswordSchema });
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

/** `id` is the user whose password was set. */
export const passwordResponseSchema = z.object({ id: z.string() });
