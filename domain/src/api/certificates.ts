import { z } from 'zod';

/** Response of `POST /jobs/:id/publish`. */
export const publishResponseSchema = z.object({
  pdfPath: z.string(),
  certificateNumber: z.string(),
});
export type PublishResponse = z.infer<typeof publishResponseSchema>;

/** Response of `GET /certificates/:id/portal-link`, and of the `POST` that replaces the link. */
export const portalLinkSchema = z.object({
  /** The owner of the certificate and of `url`. */
  customerName: z.string(),
  /** The customer that the certificate's site has now. */
  siteCustomerName: z.string(),
  url: z.string(),
});
export type PortalLink = z.infer<typeof portalLinkSchema>;
