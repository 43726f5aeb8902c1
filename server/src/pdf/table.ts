import { setImmediate } from 'node:timers/promises';
import { BORDER_WIDTH, createCellOptions, estimateHeight, layOutRow } from './tableRows';
import type { Row } from './tableRows';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN } from './theme';
import type { TextStyle } from './theme';

const HEADER_STYLE: TextStyle = { font: 'bold', size: 8, color: COLORS.onBrand };
/** A row and its notes stay on one page unless they are taller than this. */
const MAX_UNBROKEN_HEIGHT = 135;

export interface Column {
  /** The table has a header row, repeated on each page, when any column has a label. */
  label?: string;
  /** Relative to the weights of the other columns. */
  widthWeight: number;
}

function startTable(
  document: PDFKit.PDFDocument,
  columns: Column[],
  columnWidths: number[],
): PDFKit.Mixins.PDFTableObject {
  const hasHeader = columns.some((column) => column.label !== undefined);
  const options: PDFKit.Mixins.TableOptions & { headerRows: number } = {
    position: { x: PAGE_MARGIN },
    columnStyles: columnWidths,
    defaultStyle: { border: 0, borderColor: COLORS.border },
    headerRows: hasHeader ? 1 : 0,
  };
  const table = document.table(options);
  if (hasHeader) {
    table.row(
      columns.map(({ label = '' }) => ({
        ...createCellOptions(label, HEADER_STYLE),
        backgroundColor: COLORS.brand,
      })),
    );
  }
  return table;
}

/** Draws a table across the page at `document.y`, over as many pages as it needs. */
export async function drawTable(
  document: PDFKit.PDFDocument,
  columns: Column[],
  rows: Iterable<Row>,
): Promise<void> {
  const totalWeight = columns.reduce((sum, column) => sum + column.widthWeight, 0);
  const columnWidths = columns.map((column) => (CONTENT_WIDTH * column.widthWeight) / totalWeight);

  let table = startTable(document, columns, columnWidths);
  for (const row of rows) {
    const cellRows = layOutRow(document, columnWidths, row);
    const unbrokenHeight = Math.min(estimateHeight(cellRows), MAX_UNBROKEN_HEIGHT);
    if (document.y + unbrokenHeight > document.page.maxY()) {
      table.end();
      document.addPage();
      table = startTable(document, columns, columnWidths);
    }
    for (const cells of cellRows) table.row(cells);
    // Layout is synchronous, so a long table would otherwise block other requests.
    await setImmediate();
  }
  table.end();
  document.rect(PAGE_MARGIN, document.y, CONTENT_WIDTH, BORDER_WIDTH).fill(COLORS.border);
}
