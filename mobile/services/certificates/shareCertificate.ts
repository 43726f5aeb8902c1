import { portalLinkSchema } from '@fieldvouch/domain';
import type { Certificate, PortalLink } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';
import { sharePdf } from '../sharePdf';

export function shareCertificatePdf(
  context: ServiceContext,
  certificate: Certificate,
): Promise<void> {
  return sharePdf(context, certificate.number, certificate.pdfPath);
}

export async function sharePortalLink(
  { adapters, apiClient }: ServiceContext,
  certificate: Certificate,
): Promise<void> {
  const { customerName, url } = await apiClient.sendRequest(
    { method: 'GET', url: `/certificates/${certificate.id}/portal-link` },
    portalLinkSchema,
  );
  await adapters.sharing.shareText(`Certificates for ${customerName}: ${url}`);
}

/** Revokes the link of the certificate's customer and resolves the new one. */
export function replacePortalLink(
  { apiClient }: ServiceContext,
  certificate: Certificate,
): Promise<PortalLink> {
  return apiClient.sendRequest(
    { method: 'POST', url: `/certificates/${certificate.id}/portal-link`, data: {} },
    portalLinkSchema,
  );
}
