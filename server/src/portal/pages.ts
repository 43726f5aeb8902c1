import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { formatCount } from '@fieldvouch/domain';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import { VERDICT_APPEARANCES } from '../certificates/outcome';
import { formatDate } from '../dateFormats';
import type { PortalCustomer, PortalSite } from './queries';

const VIEWS_DIRECTORY = fileURLToPath(new URL('views', import.meta.url));
const STYLES = readFileSync(path.join(VIEWS_DIRECTORY, 'styles.css'), 'utf8').replaceAll('\r', '');
/** A site's older certificates are collapsed, so that the next site stays within reach. */
const EXPANDED_CERTIFICATE_COUNT = 5;

/** Allows the inline stylesheet, by its hash, and nothing else. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const ERROR_TEXTS = {
  404: {
    title: 'This link does not work',
    message:
      'It may have been replaced, or copied only in part. Ask the company that carries out your inspections for your current link.',
  },
  500: {
    title: 'Something went wrong',
    message: 'We could not load this just now. Try again in a few minutes.',
  },
};

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

function sendPage(reply: FastifyReply, viewName: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .send(eta.render(viewName, { ...data, styles: STYLES }));
}

export function sendErrorPage(reply: FastifyReply, statusCode: 404 | 500): FastifyReply {
  // A failed download has already set this header, which would save the page as a PDF file.
  reply.removeHeader('content-disposition');
  return sendPage(reply.status(statusCode), 'error', ERROR_TEXTS[statusCode]);
}

export function sendCertificatesPage(
  reply: FastifyReply,
  {
    customer,
    sites,
    portalPath,
  }: { customer: PortalCustomer; sites: PortalSite[]; portalPath: string },
): FastifyReply {
  const siteSections = sites.map(({ name, certificates }) => {
    const items = certificates.map((certificate) => ({
      title: certificate.title,
      number: certificate.number,
      verdict: VERDICT_APPEARANCES[certificate.verdict],
      summary: certificate.outcomeSummary,
      inspectionDate: formatDate(certificate.inspectedAt, customer.timeZone),
      issueDate: formatDate(certificate.publishedAt, customer.timeZone),
      downloadPath: `${portalPath}/certificates/${certificate.id}`,
    }));
    const olderItems = items.slice(EXPANDED_CERTIFICATE_COUNT);
    return {
      name,
      countLabel: formatCount(items.length, 'certificate'),
      recentItems: items.slice(0, EXPANDED_CERTIFICATE_COUNT),
      olderItems,
      olderLabel: formatCount(olderItems.length, 'older certificate'),
    };
  });
  return sendPage(reply, 'certificates', {
    title: `Certificates for ${customer.name}`,
    organisationName: customer.organisationName,
    sites: siteSections,
  });
}
