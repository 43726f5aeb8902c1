import fastifyMultipart from '@fastify/multipart';
import { idSchema, MAX_PHOTO_BYTES } from '@fieldvouch/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireRole } from '../auth/permissions';
import type { App, Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';
import { idParamsSchema } from '../http/params';
import { requireReadablePhoto } from './photoAccess';
import { getPhotoFileKey } from './photoFiles';
import { storePhoto } from './storePhoto';

const uploadFieldsSchema = z.object({ photoId: z.object({ value: idSchema }) });

async function readUpload(request: FastifyRequest): Promise<{ photoId: string; content: Buffer }> {
  const file = await request.file();
  const content = await file?.toBuffer();
  const fields = uploadFieldsSchema.safeParse(file?.fields);
  if (!content || !fields.success) {
    throw new HttpError('invalid_request', 'Expected multipart parts photoId (a UUID) and file');
  }
  return { photoId: fields.data.photoId.value, content };
}

export async function registerPhotoRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const { database, fileStore } = dependencies;
  await app.register(fastifyMultipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4 },
  });

  app.post('/photos', async (request) => {
    const session = requireRole(request, 'engineer');
    const { photoId, content } = await readUpload(request);
    return storePhoto(dependencies, session, photoId, content);
  });

  app.get('/photos/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const session = requireRole(request, 'engineer');
    const photo = await requireReadablePhoto(database, session, request.params.id);
    if (photo.remotePath === null) {
      throw new HttpError('not_found', `Photo file is not uploaded: photoId=${photo.id}`);
    }
    return reply
      .type('image/jpeg')
      .send(fileStore.streamFile(getPhotoFileKey(session.orgId, photo.id)));
  });
}
