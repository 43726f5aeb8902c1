import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Sends `content` as a download. `baseName` is reduced to characters that are safe in a header. */
export function sendPdf(reply: FastifyReply, baseName: string, content: Readable): FastifyReply {
  const fileName = `${baseName.replace(/[^\w-]+/g, '-')}.pdf`;
  return reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}
