import { isSameName, portalLinkSchema } from '@fieldvouch/domain';
import type { Certificate, PortalLink } from '@fieldvouch/domain';
import type { ServiceContext } from '../context';
import { sharePdf } from '../sharePdf';

export function shareCertificatePdf(
  context: ServiceContext,
  certificate: Certificate,
): Promise<void> {
  return sharePdf(context, certificate.number, certificate.pdfPath);
}

/**
 * The job's screen names the site's current customer, who must not be sent a former customer's
 * link. Such a link is shared only if `confirmFormerCustomer` resolves true.
 */
export async function sharePortalLink(
  { adapters, apiClient }: ServiceContext,
  certificate: Certificate,
  confirmFormerCustomer: (link: PortalLink) => Promise<boolean>,
): Promise<void> {
  const link = await apiClient.sendRequest(
    { method: 'GET', url: `/certificates/${certificate.id}/portal-link` },
    portalLinkSchema,
  );
  if (isSameName(link.customerName, link.siteCustomerName) || (await confirmFormerCustomer(link))) {
    await adapters.sharing.shareText(`Certificates for ${link.customerName}: ${link.url}`);
  }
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
