import { FONT_PATHS, getPrintableText } from './fonts';
import { CONTENT_WIDTH, PAGE_MARGIN, SECTION_GAP, TEXT_STYLES } from './theme';
import type { TextStyle } from './theme';

const HEADING_HEIGHT = 22;
/** A table's header row and its tallest possible first row. */
const TABLE_START_HEIGHT = 155;

type TextOptions = PDFKit.Mixins.TextOptions & { x?: number; y?: number };

/** For a name in a layout of bounded height. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function measureTextWidth(
  document: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
): number {
  return document.font(FONT_PATHS[style.font], style.size).widthOfString(getPrintableText(line));
}

export function measureTextHeight(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): number {
  return document
    .font(FONT_PATHS[style.font], style.size)
    .heightOfString(getPrintableText(text), { width });
}

/** Draws wrapped text, by default across the page at `document.y`, and moves `document.y` below it. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  { x = PAGE_MARGIN, y = document.y, ...options }: TextOptions = {},
): void {
  document
    .font(FONT_PATHS[style.font], style.size)
    .fillColor(style.color)
    .text(getPrintableText(text), x, y, { width: CONTENT_WIDTH, ...options });
}

/** Starts a new page unless `height` fits below `document.y`. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): void {
  if (document.y + height > document.page.maxY()) document.addPage();
}

/** Draws a one-line heading on a page with room for `contentHeight` below, and adds a bookmark. */
export function drawHeading(
  document: PDFKit.PDFDocument,
  heading: string,
  contentHeight = TABLE_START_HEIGHT,
): void {
  if (document.y > document.page.margins.top) document.y += SECTION_GAP;
  reserveHeight(document, HEADING_HEIGHT + contentHeight);
  const top = document.y;
  document.outline.addItem(heading);
  drawText(document, heading, TEXT_STYLES.heading);
  document.y = top + HEADING_HEIGHT;
}
