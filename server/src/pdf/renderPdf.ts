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
}

function drawFooters(document: PDFKit.PDFDocument, footerText: string): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    const top = document.page.height - FOOTER_OFFSET;
    // Without `height`, text in the bottom margin starts a new page.
    const options = { y: top + 7, height: 12 };
    document.rect(PAGE_MARGIN, top, CONTENT_WIDTH, 0.5).fill(COLORS.border);
    drawText(document, collapseWhitespace(footerText), TEXT_STYLES.caption, {
      ...options,
      width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
      ellipsis: true,
    });
    drawText(document, `Page ${pageIndex + 1} of ${pageCount}`, TEXT_STYLES.caption, {
      ...options,
      align: 'right',
    });
  }
}

/**
 * Yields the bytes of an A4 PDF with numbered pages while `drawContent` draws it, so that embedded
 * images do not accumulate in memory. Drawing starts at the first read, and its errors are thrown
 * to the reader.
 */
export async function* renderPdf(
  { title, author, createdAt, footerText }: PdfMetadata,
  drawContent: (document: PDFKit.PDFDocument) => Promise<void>,
): AsyncGenerator<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: BOTTOM_MARGIN, left: PAGE_MARGIN },
    font: FONT_PATHS.regular,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: title, Author: author, Creator: 'Fieldvouch', CreationDate: createdAt },
  });

  async function drawDocument(): Promise<void> {
    await drawContent(document);
    drawFooters(document, footerText);
    document.end();
  }

  const output = document.pipe(new PassThrough());
  drawDocument().catch((error: Error) => output.destroy(error));
  yield* output;
}
