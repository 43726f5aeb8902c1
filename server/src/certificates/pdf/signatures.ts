import { formatCoordinates, SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@fieldvouch/domain';
import { formatDateTime } from '../../dateFormats';
import { collapseWhitespace, drawText, measureTextHeight, reserveHeight } from '../../pdf/text';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN, TEXT_STYLES } from '../../pdf/theme';
import type { Inspection } from '../inspection';

const BOX_GAP = 8;
const BOX_WIDTH = (CONTENT_WIDTH - BOX_GAP) / 2;
const BOX_PADDING = 10;
const TEXT_WIDTH = BOX_WIDTH - 2 * BOX_PADDING;
const CAPTION_HEIGHT = 12;
const STROKES_HEIGHT = 76;

function drawStrokes(document: PDFKit.PDFDocument, svgPath: string, x: number, y: number): void {
  document
    .save()
    .translate(x, y)
    .scale(STROKES_HEIGHT / SIGNATURE_HEIGHT);
  document.rect(0, 0, SIGNATURE_WIDTH, SIGNATURE_HEIGHT).clip();
  document.lineWidth(5).lineCap('round').lineJoin('round').strokeColor(COLORS.text);
  try {
    document.path(svgPath).stroke().restore();
  } catch {
    // A push checks only the characters of `svgPath`, and an approved job cannot be signed again.
    document.stroke().restore();
    drawText(document, 'This signature could not be drawn in full.', TEXT_STYLES.caption, {
      x,
      y,
      width: TEXT_WIDTH,
    });
  }
}

export function drawSignatures(
  document: PDFKit.PDFDocument,
  { engineerSignature, approverSignature, organisation }: Inspection,
): void {
  const boxes = [
    { label: 'Inspected by', ...engineerSignature },
    { label: 'Approved by', ...approverSignature },
  ].map((box) => ({ ...box, signerName: collapseWhitespace(box.signerName) }));
  const nameHeights = boxes.map(({ signerName }) =>
    measureTextHeight(document, signerName, TEXT_STYLES.strong, TEXT_WIDTH),
  );
  const height = STROKES_HEIGHT + Math.max(...nameHeights) + 2 * (CAPTION_HEIGHT + BOX_PADDING);
  reserveHeight(document, height);

  const top = document.y;
  const strokesTop = top + BOX_PADDING + CAPTION_HEIGHT;
  boxes.forEach((box, index) => {
    const left = PAGE_MARGIN + index * (BOX_WIDTH + BOX_GAP);
    const options = { x: left + BOX_PADDING, width: TEXT_WIDTH };
    const caption = `${formatDateTime(box.signedAt, organisation.timeZone)} · ${formatCoordinates(box)}`;
    document.lineWidth(0.5).rect(left, top, BOX_WIDTH, height).stroke(COLORS.border);
    drawText(document, box.label, TEXT_STYLES.caption, { ...options, y: top + BOX_PADDING });
    drawStrokes(document, box.svgPath, options.x, strokesTop);
    drawText(document, box.signerName, TEXT_STYLES.strong, {
      ...options,
      y: strokesTop + STROKES_HEIGHT,
    });
    drawText(document, caption, TEXT_STYLES.caption, { ...options, y: document.y + 2 });
  });
  document.y = top + height;
}
