import { portalLinkSchema } from '@fieldvouch/domain';
import type { Certificate, PortalLink } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';
import { UserFacingError } from '../errorMessages';

export async function shareCertificatePdf(
  { adapters, apiClient }: ServiceContext,
  certificate: Certificate,
): Promise<void> {
  try {
    await adapters.sharing.shareDownloadedFile(
      { name: `${certificate.number}.pdf`, mimeType: 'application/pdf' },
      apiClient.getDownloadSource(certificate.pdfPath),
    );
  } catch (cause) {
    throw new UserFacingError(
      "The certificate didn't download. Check your connection and free storage, then try again.",
      { cause },
    );
  }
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
