import { formatCount, formatPercentage } from '@fieldvouch/domain';
import { formatDateTime } from '../../dateFormats';
import { drawFigures, drawLetterhead } from '../../pdf/blocks';
import type { LabelledValue } from '../../pdf/blocks';
import { drawTable } from '../../pdf/table';
import type { Row } from '../../pdf/tableRows';
import { drawText, measureTextHeight, measureTextWidth } from '../../pdf/text';
import {
  COLORS,
  CONTENT_WIDTH,
  PAGE_MARGIN,
  SECTION_GAP,
  TEXT_STYLES,
  TONES,
} from '../../pdf/theme';
import { wrapText } from '../../pdf/wrapText';
import type { CertificateDraft } from '../certificateDraft';
import type { Inspection } from '../inspection';
import { VERDICT_APPEARANCES } from '../outcome';
import type { Outcome } from '../outcome';
import { drawSignatures } from './signatures';

const PANEL_PADDING = 16;
const SYMBOL_RADIUS = 18;

function drawOutcome(document: PDFKit.PDFDocument, { verdict, summary }: Outcome): void {
  const { label, symbol, tone } = VERDICT_APPEARANCES[verdict];
  const { foreground, background } = TONES[tone];
  const labelStyle = { ...TEXT_STYLES.title, size: 19, color: foreground };
  const summaryStyle = { ...TEXT_STYLES.body, size: 11.5 };
  const symbolLeft = PAGE_MARGIN + PANEL_PADDING;
  const x = symbolLeft + 2 * SYMBOL_RADIUS + PANEL_PADDING;
  const width = PAGE_MARGIN + CONTENT_WIDTH - PANEL_PADDING - x;
  const labelHeight = measureTextHeight(document, label, labelStyle, width);
  // Lines break only between findings, so that "not" stays beside "checked".
  const summaryText = wrapText(
    summary,
    (line) => measureTextWidth(document, line, summaryStyle) < width - PANEL_PADDING,
    /(?<=, )/,
  ).join('\n');
  const summaryHeight = measureTextHeight(document, summaryText, summaryStyle, width);
  const height = labelHeight + summaryHeight + 2 * PANEL_PADDING;
  const top = document.y;

  document.rect(PAGE_MARGIN, top, CONTENT_WIDTH, height).fill(background);
  document.circle(symbolLeft + SYMBOL_RADIUS, top + height / 2, SYMBOL_RADIUS).fill(foreground);
  drawText(
    document,
    symbol,
    { ...labelStyle, color: COLORS.onBrand },
    {
      x: symbolLeft,
      y: top + (height - labelHeight) / 2,
      width: 2 * SYMBOL_RADIUS,
      align: 'center',
    },
  );
  drawText(document, label, labelStyle, { x, y: top + PANEL_PADDING, width });
  drawText(document, summaryText, summaryStyle, { x, width });
  document.y = top + height;
}

function formatFraction(count: number, totalCount: number): string {
  return totalCount === 0 ? '–' : `${count} of ${totalCount}`;
}

function getFigures({ job, assets, outcome: { counts } }: Inspection): LabelledValue[] {
  const { passCount, failCount, openActionCount } = counts;
  const checkedAssetCount = assets.filter(({ check }) => check?.result === 'checked').length;
  return [
    { label: 'Score', value: job.score === null ? 'Not scored' : formatPercentage(job.score) },
    { label: 'Checks passed', value: formatFraction(passCount, passCount + failCount) },
    { label: 'Assets in order', value: formatFraction(checkedAssetCount, assets.length) },
    { label: 'Actions open', value: String(openActionCount) },
  ];
}

function getDetailRows({ inspection, publishedAt }: CertificateDraft): Row[] {
  const { job, organisation, site, taskType, engineerSignature } = inspection;
  const formatTime = (instant: string): string => formatDateTime(instant, organisation.timeZone);
  const details = {
    Customer: site.customerName,
    Site: site.name,
    Address: site.address,
    Inspection: `${taskType.name} (version ${taskType.version})`,
    Due: formatTime(job.due),
    Started: job.startedAt && formatTime(job.startedAt),
    Completed: formatTime(engineerSignature.signedAt),
    Issued: formatTime(publishedAt),
  };
  const style = { ...TEXT_STYLES.body, color: COLORS.secondaryText };
  return Object.entries(details).flatMap(([label, value]) =>
    value === null ? [] : { cells: [{ text: label, style }, value] },
  );
}

function formatStatement({ organisation, photos }: Inspection): string {
  const absentPhotoCount = photos.filter((photo) => photo.remotePath === null).length;
  const sentences = [
    'This certificate records what was found at the time of the inspection, and the state of its actions when it was issued.',
    'The full results on the following pages are part of it.',
    `Times are in the ${organisation.timeZone} time zone.`,
  ];
  if (absentPhotoCount > 0) {
    sentences.push(
      `${formatCount(absentPhotoCount, 'photo')} had not been received when it was issued.`,
    );
  }
  return sentences.join(' ');
}

/** The outcome precedes all text of unbounded height, so it is always on the first page. */
export async function drawFirstPage(
  document: PDFKit.PDFDocument,
  draft: CertificateDraft,
): Promise<void> {
  const { inspection } = draft;
  drawLetterhead(document, {
    organisationName: inspection.organisation.name,
    reference: { label: 'Certificate number', value: draft.number },
    title: inspection.taskType.certificateTitle,
  });
  document.y += SECTION_GAP;
  drawOutcome(document, inspection.outcome);
  document.y += 8;
  drawFigures(document, getFigures(inspection));
  document.y += SECTION_GAP;
  await drawTable(document, [{ widthWeight: 1 }, { widthWeight: 3 }], getDetailRows(draft));
  document.y += SECTION_GAP;
  drawSignatures(document, inspection);
  document.y += SECTION_GAP;
  drawText(document, formatStatement(inspection), TEXT_STYLES.caption, { lineGap: 2 });
}
