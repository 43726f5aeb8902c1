import { idSchema } from '@fieldvouch/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
