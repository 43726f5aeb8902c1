import { z } from 'zod';

/** Body of every error response, except the 409 of a push. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
