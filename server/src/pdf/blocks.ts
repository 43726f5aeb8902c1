import { collapseWhitespace, drawText, measureTextHeight, reserveHeight } from './text';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, PAGE_WIDTH, TEXT_STYLES } from './theme';

const LETTERHEAD_PADDING = 30;
const REFERENCE_WIDTH = 210;
const FIGURE_HEIGHT = 48;
const FIGURE_BASIS_HEIGHT = 12;
const FIGURE_GAP = 8;
const FIGURE_PADDING = 10;

export interface LabelledValue {
  label: string;
  value: string;
}

/** Draws the band at the top of a first page, with `reference` at its right, and then `title`. */
export function drawLetterhead(
  document: PDFKit.PDFDocument,
  letterhead: { organisationName: string; reference: LabelledValue; title: string },
): void {
  const name = collapseWhitespace(letterhead.organisationName);
  const { label, value } = letterhead.reference;
  const nameStyle = { ...TEXT_STYLES.figure, color: COLORS.onBrand };
  const labelStyle = { ...TEXT_STYLES.caption, color: COLORS.onBrand };
  const valueStyle = { ...TEXT_STYLES.heading, color: COLORS.onBrand };
  const nameWidth = CONTENT_WIDTH - REFERENCE_WIDTH - FIGURE_GAP;
  const nameHeight = measureTextHeight(document, name, nameStyle, nameWidth);
  const referenceHeight =
    measureTextHeight(document, label, labelStyle, REFERENCE_WIDTH) +
    measureTextHeight(document, value, valueStyle, REFERENCE_WIDTH);
  const height = Math.max(nameHeight, referenceHeight) + 2 * LETTERHEAD_PADDING;

  document.rect(0, 0, PAGE_WIDTH, height).fill(COLORS.brand);
  document.rect(0, height, PAGE_WIDTH, 4).fill(COLORS.accent);
  drawText(document, name, nameStyle, { y: (height - nameHeight) / 2, width: nameWidth });
  const referenceOptions = {
    x: PAGE_MARGIN + CONTENT_WIDTH - REFERENCE_WIDTH,
    width: REFERENCE_WIDTH,
    align: 'right' as const,
  };
  drawText(document, label, labelStyle, { ...referenceOptions, y: (height - referenceHeight) / 2 });
  drawText(document, value, valueStyle, referenceOptions);
  drawText(document, collapseWhitespace(letterhead.title), TEXT_STYLES.title, {
    y: height + LETTERHEAD_PADDING,
  });
}

/** Draws one row of equal tiles. Each label, value and basis must fit on one line. */
export function drawFigures(
  document: PDFKit.PDFDocument,
  figures: (LabelledValue & { basis?: string })[],
): void {
  const height = FIGURE_HEIGHT + (figures.some(({ basis }) => basis) ? FIGURE_BASIS_HEIGHT : 0);
  reserveHeight(document, height);
  const top = document.y;
  const width = (CONTENT_WIDTH + FIGURE_GAP) / figures.length - FIGURE_GAP;
  figures.forEach(({ label, value, basis }, index) => {
    const left = PAGE_MARGIN + index * (width + FIGURE_GAP);
    const options = { x: left + FIGURE_PADDING, width: width - FIGURE_PADDING };
    document.rect(left, top, width, height).fill(COLORS.panel);
    drawText(document, label, TEXT_STYLES.caption, { ...options, y: top + FIGURE_PADDING });
    drawText(document, value, TEXT_STYLES.figure, { ...options, y: document.y + 2 });
    if (basis) drawText(document, basis, TEXT_STYLES.caption, { ...options, y: document.y + 2 });
  });
  document.y = top + height;
}
