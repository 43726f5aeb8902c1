import { renderPdf } from '../../pdf/renderPdf';
import type { FileStore } from '../../storage/fileStore';
import type { CertificateDraft } from '../certificateDraft';
import { VERDICT_APPEARANCES } from '../outcome';
import { drawFirstPage } from './firstPage';
import { drawPhotos } from './photos';
import { drawResultTables } from './resultTables';

export function renderCertificate(
  draft: CertificateDraft,
  fileStore: FileStore,
): AsyncIterable<Buffer> {
  const { inspection, number, publishedAt } = draft;
  const { organisation, site, taskType, outcome } = inspection;
  const metadata = {
    title: `${taskType.certificateTitle} ${number}`,
    author: organisation.name,
    createdAt: new Date(publishedAt),
    footerText: `${number} · ${VERDICT_APPEARANCES[outcome.verdict].label} · ${site.name}`,
    hasPageTotal: true,
  };
  return renderPdf(metadata, async (document) => {
    await drawFirstPage(document, draft);
    document.addPage();
    await drawResultTables(document, inspection);
    await drawPhotos(document, inspection, fileStore);
  });
}
