import { z } from 'zod';

export const photoUploadResponseSchema = z.object({ remotePath: z.string() });
export type PhotoUploadResponse = z.infer<typeof photoUploadResponseSchema>;
