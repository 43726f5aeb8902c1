import { PassThrough } from 'node:stream';
import PDFDocument from 'pdfkit';
import { FONT_PATHS } from './fonts';
import { collapseWhitespace, drawText } from './text';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from './theme';

const BOTTOM_MARGIN = 62;
/** From the bottom edge of the page to the rule above the footer. */
const FOOTER_OFFSET = 48;
const PAGE_NUMBER_WIDTH = 80;

export interface PdfMetadata {
  title: string;
  author: string;
  createdAt: Date;
  /** Printed on every page beside the page number, and truncated to one line. */
  footerText: string;
  /**
   * "Page 2 of 9" keeps every page in memory until the end, at about 1 MB for a page of table. With
   * "Page 2", each page is written as the next starts, and `drawText` must not span two pages.
   */
  hasPageTotal: boolean;
}

function drawFooter(document: PDFKit.PDFDocument, footerText: string, pageLabel: string): void {
  const top = document.page.height - FOOTER_OFFSET;
  // Without `height`, text in the bottom margin starts a new page.
  const options = { y: top + 7, height: 12 };
  document.rect(PAGE_MARGIN, top, CONTENT_WIDTH, 0.5).fill(COLORS.border);
  drawText(document, collapseWhitespace(footerText), TEXT_STYLES.caption, {
    ...options,
    width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
    ellipsis: true,
  });
  drawText(document, pageLabel, TEXT_STYLES.caption, { ...options, align: 'right' });
}

function drawFootersOnBufferedPages(document: PDFKit.PDFDocument, footerText: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    drawFooter(document, footerText, `Page ${pageIndex + 1} of ${pageCount}`);
  }
}

function drawFootersOnNewPages(document: PDFKit.PDFDocument, footerText: string): void {
  let pageNumber = 0;
  document.on('pageAdded', () => {
    pageNumber += 1;
    drawFooter(document, footerText, `Page ${pageNumber}`);
    document.y = PAGE_MARGIN;
  });
}

/**
 * Yields the bytes of an A4 PDF with numbered pages while `drawContent` draws it, so that embedded
 * images do not accumulate in memory. Drawing starts at the first read, and its errors are thrown
 * to the reader.
 */
export async function* renderPdf(
  { title, author, createdAt, footerText, hasPageTotal }: PdfMetadata,
  drawContent: (document: PDFKit.PDFDocument) => Promise<void>,
): AsyncGenerator<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: BOTTOM_MARGIN, left: PAGE_MARGIN },
    font: FONT_PATHS.regular,
    autoFirstPage: false,
    bufferPages: hasPageTotal,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: title, Author: author, Creator: 'Fieldvouch', CreationDate: createdAt },
  });

  async function drawDocument(): Promise<void> {
    if (!hasPageTotal) drawFootersOnNewPages(document, footerText);
    document.addPage();
    await drawContent(document);
    if (hasPageTotal) drawFootersOnBufferedPages(document, footerText);
    document.end();
  }

  const output = document.pipe(new PassThrough());
  drawDocument().catch((error: Error) => output.destroy(error));
  yield* output;
}
