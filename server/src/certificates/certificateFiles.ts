import type { FastifyReply } from 'fastify';
import { sendPdf } from '../http/sendPdf';
import type { FileStore } from '../storage/fileStore';

export function getCertificateFileKey(orgId: string, certificateId: string): string {
  return `${orgId}/certificates/${certificateId}.pdf`;
}

export function sendCertificateFile(
  reply: FastifyReply,
  fileStore: FileStore,
  { orgId, id, number }: { orgId: string; id: string; number: string },
): FastifyReply {
  return sendPdf(reply, number, fileStore.streamFile(getCertificateFileKey(orgId, id)));
}
